import { createStylesHook } from '../theme/createStylesHook';
import { RADII, SHADOWS, SPACING, TAB_BAR_HEIGHT } from '../theme/metrics';

export const useStyles = createStylesHook(colors => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACING.lg,
    flexDirection: 'row',
    gap: SPACING.md,
  },
  fade: {
    position: 'absolute',
    inset: 0,
    top: -SPACING.md,
    pointerEvents: 'none',
  },
  tabs: {
    flex: 1,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    padding: 5,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  activeTab: { backgroundColor: colors.accentTint },
  addButton: {
    width: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentStrong,
    boxShadow: SHADOWS.floating,
  },
}));
