import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';

export const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: -SPACING.xs,
  },
  time: { flex: 1 },
});
