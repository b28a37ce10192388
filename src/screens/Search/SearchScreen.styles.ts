import { createStylesHook } from '../../theme/createStylesHook';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { FONTS } from '../../theme/typography';

export const useStyles = createStylesHook(colors => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: FONTS.medium,
    fontSize: 16,
    color: colors.text,
  },
  results: { flex: 1, paddingTop: SPACING.xs },
  message: { flexGrow: 1, paddingHorizontal: SPACING.margin },
}));
