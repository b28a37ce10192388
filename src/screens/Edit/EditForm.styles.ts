import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';

export const styles = StyleSheet.create({
  textField: { paddingVertical: SPACING.md },
  panel: { paddingBottom: SPACING.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    marginTop: 'auto',
    marginBottom: -SPACING.margin,
  },
  action: { flexGrow: 1, minWidth: '45%' },
});
