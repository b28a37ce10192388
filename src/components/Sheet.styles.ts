import { createStylesHook } from '../theme/createStylesHook';
import { RADII, SPACING } from '../theme/metrics';

export const useStyles = createStylesHook(colors => ({
  sheet: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  // The screen behind would otherwise show through the translucent iOS keyboard.
  keyboardFill: {
    position: 'absolute',
    bottom: -600,
    left: 0,
    right: 0,
    height: 600,
    backgroundColor: colors.surface,
  },
  handleArea: { height: 26, alignItems: 'center', paddingTop: 10 },
  handle: {
    width: 36,
    height: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  scroll: { flexGrow: 0 },
  content: { paddingHorizontal: SPACING.margin },
  heading: { gap: 2, marginBottom: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.margin,
    paddingTop: SPACING.sm,
  },
}));
