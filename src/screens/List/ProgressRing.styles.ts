import { StyleSheet } from 'react-native';

export const RING_SIZE = 54;

export const styles = StyleSheet.create({
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The arc starts at the top.
  graphic: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  count: { letterSpacing: 0 },
});
