import { createStylesHook } from '../theme/createStylesHook';
import { RADII, SPACING } from '../theme/metrics';

export const useStyles = createStylesHook(colors => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.accentStrong },
  tinted: { backgroundColor: colors.accentTint },
  plain: {},
  danger: { backgroundColor: colors.danger },
  dangerOutline: { borderWidth: 1.5, borderColor: colors.danger },
}));
