import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../theme/metrics';

export const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    overflow: 'hidden',
  },
  scroll: { flexGrow: 0 },
  content: { paddingHorizontal: SPACING.margin, paddingTop: SPACING.xl },
  heading: { gap: 2, marginBottom: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.margin,
    paddingTop: SPACING.sm,
  },
});
