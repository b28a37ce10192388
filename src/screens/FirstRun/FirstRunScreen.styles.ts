import { createStylesHook } from '../../theme/createStylesHook';
import { RADII, SHADOWS, SPACING } from '../../theme/metrics';

export const useStyles = createStylesHook(colors => ({
  hero: { gap: SPACING.xs, paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
  centeredText: { textAlign: 'center' },
  notification: {
    marginHorizontal: SPACING.margin,
    marginBottom: SPACING.lg,
    borderRadius: RADII.group,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  notificationContent: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  notificationTexts: { flex: 1 },
  notificationAction: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));
