import { createStylesHook } from '../../theme/createStylesHook';
import { RADII, SHADOWS, SPACING } from '../../theme/metrics';

const NUMBER_SIZE = 28;

export const useStyles = createStylesHook(colors => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.group,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  heading: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.sm },
  number: {
    width: NUMBER_SIZE,
    height: NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentStrong,
  },
  numberText: { fontSize: 14 },
  texts: { flex: 1, gap: 2, paddingTop: 3 },
  instruction: { fontSize: 16 },
  switchRow: { paddingHorizontal: SPACING.sm },
}));
