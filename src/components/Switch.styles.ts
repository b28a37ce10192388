import { createStylesHook } from '../theme/createStylesHook';
import { MIN_TOUCH_SIZE, RADII } from '../theme/metrics';

const THUMB_SIZE = 26;
const TRACK_PADDING = 2;

export const THUMB_TRAVEL = 20;

export const useStyles = createStylesHook(colors => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.pill,
    backgroundColor: colors.controlOutline,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.switchThumb,
  },
}));
