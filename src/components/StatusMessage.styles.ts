import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/metrics';

export const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  title: { marginTop: SPACING.md, textAlign: 'center' },
  message: { maxWidth: 280, textAlign: 'center' },
  actions: { minWidth: 150, gap: SPACING.sm, marginTop: SPACING.md },
});
