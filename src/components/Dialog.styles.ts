import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../theme/metrics';

export const styles = StyleSheet.create({
  dialog: { borderRadius: RADII.sheet, overflow: 'hidden' },
  content: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.xl },
  title: { marginTop: SPACING.sm, textAlign: 'center' },
  message: { maxWidth: '100%', textAlign: 'center' },
  buttons: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.md },
});
