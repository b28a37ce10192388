import { createStylesHook } from '../theme/createStylesHook';
import { SPACING } from '../theme/metrics';

export const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBarFill: { backgroundColor: colors.accentTint },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.margin, padding: SPACING.margin },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.margin,
    paddingTop: SPACING.sm,
  },
}));
