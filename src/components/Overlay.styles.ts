import { createStylesHook } from '../theme/createStylesHook';
import { SPACING } from '../theme/metrics';

const FILL = {
  position: 'absolute',
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
} as const;

export const useStyles = createStylesHook(colors => ({
  overlay: FILL,
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', padding: SPACING.xl },
  backdrop: { ...FILL, backgroundColor: colors.backdrop },
  dismissArea: { flex: 1 },
  panel: { flexShrink: 1, backgroundColor: colors.surface },
}));
