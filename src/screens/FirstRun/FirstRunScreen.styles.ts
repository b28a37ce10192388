import { createStylesHook } from '../../theme/createStylesHook';
import { RADII, SPACING } from '../../theme/metrics';

export const useStyles = createStylesHook(colors => ({
  hero: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.lg },
  logo: {
    marginBottom: SPACING.lg,
    padding: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  centeredText: { textAlign: 'center' },
}));
