import { StyleSheet } from 'react-native';
import { ROW } from './systemLook';

export const styles = StyleSheet.create({
  appName: { ...ROW, gap: 6 },
  item: { alignItems: 'center', gap: 10 },
});
