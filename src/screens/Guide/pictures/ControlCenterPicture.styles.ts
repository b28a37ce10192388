import { StyleSheet } from 'react-native';
import { GLASS, WHITE } from './systemLook';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, paddingHorizontal: 9 },
  connectivity: {
    width: 90,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    padding: 9,
    borderRadius: 22,
    backgroundColor: GLASS,
  },
  slider: {
    width: 40,
    justifyContent: 'flex-end',
    borderRadius: 20,
    overflow: 'hidden',
    backgroundColor: GLASS,
  },
  sliderLevel: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 11,
    backgroundColor: WHITE,
  },
  brightness: { height: 62 },
  volume: { height: 42 },
  addButton: { marginVertical: 8 },
});
