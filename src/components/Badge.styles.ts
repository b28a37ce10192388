import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../theme/metrics';

export const styles = StyleSheet.create({
  badge: {
    minHeight: 20,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
  },
  text: { flexShrink: 1 },
});
