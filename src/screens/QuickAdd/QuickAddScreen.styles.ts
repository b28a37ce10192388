import { createStylesHook } from '../../theme/createStylesHook';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';

export const useStyles = createStylesHook(colors => ({
  phraseChip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: colors.accentTint,
  },
  phraseText: { flexShrink: 1 },
  options: {
    gap: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  buttons: { flexDirection: 'row', gap: SPACING.md },
  cancelButton: { flexGrow: 1 },
  saveButton: { flexGrow: 6 },
}));
