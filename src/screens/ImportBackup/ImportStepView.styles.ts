import { createStylesHook } from '../../theme/createStylesHook';
import { RADII } from '../../theme/metrics';

export const useStyles = createStylesHook(colors => ({
  track: {
    width: 220,
    height: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentTint,
  },
  fill: { flex: 1, borderRadius: RADII.pill, backgroundColor: colors.accent },
}));
