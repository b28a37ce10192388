import { createStylesHook } from '../theme/createStylesHook';
import { RADII, SHADOWS, SPACING } from '../theme/metrics';

export const useStyles = createStylesHook(colors => ({
  label: { marginHorizontal: SPACING.xs, marginBottom: SPACING.sm },
  card: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.group,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  separator: { height: 1, backgroundColor: colors.border },
  footnote: { marginHorizontal: SPACING.xs, marginTop: SPACING.sm },
}));
