import { createStylesHook } from '../theme/createStylesHook';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics';

export const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  textChip: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  selected: {
    borderColor: colors.accentStrong,
    backgroundColor: colors.accentTint,
  },
}));
