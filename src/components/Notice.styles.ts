import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../theme/metrics';

export const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.tile,
  },
  text: { flex: 1 },
});
