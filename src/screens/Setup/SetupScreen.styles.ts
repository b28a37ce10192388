import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';

export const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
