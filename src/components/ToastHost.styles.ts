import { createStylesHook } from '../theme/createStylesHook';
import { RADII, SHADOWS, SPACING } from '../theme/metrics';

export const useStyles = createStylesHook(colors => ({
  toast: {
    alignSelf: 'stretch',
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.text,
    boxShadow: SHADOWS.floating,
  },
  texts: { flex: 1 },
}));
