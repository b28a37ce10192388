import { createStylesHook } from '../theme/createStylesHook';
import { RADII, SPACING } from '../theme/metrics';

export const useStyles = createStylesHook(colors => ({
  surface: {
    gap: SPACING.lg,
    padding: SPACING.margin,
    paddingTop: SPACING.md,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
    backgroundColor: colors.accentTint,
  },
  // Pulling the content down on iOS would otherwise reveal the background.
  overscrollFill: {
    position: 'absolute',
    top: -1000,
    left: 0,
    right: 0,
    height: 1000,
    backgroundColor: colors.accentTint,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
}));
