import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/metrics';

export const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  row: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 7,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
});
