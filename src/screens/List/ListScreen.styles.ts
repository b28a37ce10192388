import { createStylesHook } from '../../theme/createStylesHook';
import { RADII, SPACING } from '../../theme/metrics';

export const useStyles = createStylesHook(colors => ({
  header: { paddingBottom: SPACING.sm },
  banner: { marginHorizontal: SPACING.margin, marginTop: SPACING.md },
  allDone: { paddingHorizontal: SPACING.margin, paddingVertical: SPACING.xl },
  placeholders: { gap: SPACING.sm },
  placeholder: {
    height: 68,
    borderRadius: RADII.card,
    backgroundColor: colors.border,
  },
}));
