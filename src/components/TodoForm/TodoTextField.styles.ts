import { createStylesHook } from '../../theme/createStylesHook';
import { SPACING } from '../../theme/metrics';
import { TEXT_VARIANTS } from '../../theme/typography';

export const useStyles = createStylesHook(colors => ({
  input: {
    ...TEXT_VARIANTS.input,
    minHeight: 58,
    padding: 0,
    color: colors.text,
    textAlignVertical: 'top',
  },
  counter: { marginTop: SPACING.xs, textAlign: 'right' },
}));
