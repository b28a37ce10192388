import { createStylesHook } from '../../theme/createStylesHook';
import { RADII, SPACING } from '../../theme/metrics';

export const useStyles = createStylesHook(colors => ({
  action: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
  },
  mainAction: { backgroundColor: colors.accentStrong },
  deleteAction: { justifyContent: 'flex-end', backgroundColor: colors.danger },
}));
