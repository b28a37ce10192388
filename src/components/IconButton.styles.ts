import { createStylesHook } from '../theme/createStylesHook';
import { MIN_TOUCH_SIZE, RADII } from '../theme/metrics';

export const useStyles = createStylesHook(colors => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
