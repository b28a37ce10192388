import { createStylesHook } from '../../theme/createStylesHook';
import { RADII, SPACING } from '../../theme/metrics';

export const useStyles = createStylesHook(colors => ({
  options: { gap: SPACING.md },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentTint,
  },
  interval: { flex: 1, textAlign: 'center' },
  weekdays: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.xs,
  },
  weekday: { flexGrow: 0, paddingHorizontal: SPACING.xs },
}));
