import { createStylesHook } from '../../../../theme/createStylesHook';
import { createCircleStyle, GLASS } from '../systemLook';

export const RING_OFFSET = 3.5;

export const useStyles = createStylesHook(colors => ({
  ring: {
    position: 'absolute',
    inset: -RING_OFFSET,
    borderWidth: 2.5,
    borderColor: colors.accent,
    boxShadow: `0 0 0 2.5px ${colors.accent}4D, inset 0 0 0 1px ${colors.surface}`,
  },
  touchArea: { ...createCircleStyle(58, GLASS), alignSelf: 'center' },
  touchPoint: createCircleStyle(26, 'rgba(255, 255, 255, 0.9)'),
}));
