import { StyleSheet } from 'react-native';
import { RADII } from '../../theme/metrics';

export const styles = StyleSheet.create({
  dot: { width: 16, height: 16, borderRadius: RADII.pill },
});
