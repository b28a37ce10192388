import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';

const SWATCH_SIZE = 30;

export const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    // The outer swatches, not their touch targets, line up with the row.
    marginHorizontal: (SWATCH_SIZE - MIN_TOUCH_SIZE) / 2,
  },
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
