import { createStylesHook } from '../theme/createStylesHook';
import { RADII, SHADOWS, SPACING, TAB_BAR_HEIGHT } from '../theme/metrics';

export const useStyles = createStylesHook(colors => ({
  bar: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    gap: SPACING.md,
  },
  tabs: {
    flex: 1,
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
