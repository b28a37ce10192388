import { createStylesHook } from '../../theme/createStylesHook';
import { RADII, SHADOWS, SPACING } from '../../theme/metrics';

export const useStyles = createStylesHook(colors => ({
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  fullRow: { flexBasis: '100%', flexDirection: 'row', alignItems: 'center' },
  texts: { flexShrink: 1 },
}));
