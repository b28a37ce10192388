import { createStylesHook } from '../../theme/createStylesHook';
import { RADII, SHADOWS, SPACING } from '../../theme/metrics';

export const useStyles = createStylesHook(colors => ({
  container: { paddingHorizontal: SPACING.margin, paddingBottom: SPACING.sm },
  card: {
    flexDirection: 'row',
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  checkTarget: {
    justifyContent: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  check: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.controlOutline,
  },
  overdueCheck: { borderColor: colors.danger },
  filledCheck: { borderColor: colors.accent, backgroundColor: colors.accent },
  content: {
    flex: 1,
    gap: 2,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.lg,
  },
  doneText: { textDecorationLine: 'line-through' },
  metadata: {
    minHeight: 20,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  time: { flexShrink: 1 },
}));
