import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginTop: 4 },
  app: { width: '25%', alignItems: 'center', gap: 6 },
  label: { width: 64, textAlign: 'center' },
});
