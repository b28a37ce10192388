import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';

export const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    // The touch target may overlap the padding around it.
    marginVertical: -SPACING.sm,
  },
  label: { fontSize: 14 },
});
