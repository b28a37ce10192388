import { createStylesHook } from '../../../theme/createStylesHook';
import { RADII } from '../../../theme/metrics';

export const useStyles = createStylesHook(colors => ({
  stage: {
    alignItems: 'center',
    borderRadius: RADII.button,
    overflow: 'hidden',
    backgroundColor: `${colors.accentTint}80`,
  },
}));
