import { StyleSheet } from 'react-native';
import { RADII } from '../theme/metrics';

export const styles = StyleSheet.create({
  tile: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
  },
  large: { width: 72, height: 72, borderRadius: RADII.pill },
});
