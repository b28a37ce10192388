import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  editBar: { flexDirection: 'row', justifyContent: 'space-between' },
  menu: {
    width: 156,
    borderRadius: 11,
    boxShadow: '0 6px 16px rgba(0, 0, 0, 0.3)',
  },
  edit: { marginLeft: 2 },
  app: { marginLeft: 40 },
  wallpaper: { alignSelf: 'center' },
});
