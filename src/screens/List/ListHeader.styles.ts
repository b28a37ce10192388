import { createStylesHook } from '../../theme/createStylesHook';
import { RADII, SPACING } from '../../theme/metrics';

export const useStyles = createStylesHook(colors => ({
  card: {
    minHeight: 80,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: SPACING.xs },
}));
