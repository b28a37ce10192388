import { useEffect, type ReactNode } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast } from './toast';
import { ANIMATION_MS, SPACING } from '../theme/metrics';
import { useStyles } from './Overlay.styles';

const ENTRY_DISTANCE = 48;

interface OverlayProps {
  /** The accessibility label. */
  label: string;
  position: 'bottom' | 'center';
  onDismiss: () => void;
  panelStyle: StyleProp<ViewStyle>;
  /** How far the user has dragged the panel down. */
  dragOffset?: SharedValue<number>;
  children: ReactNode;
}

/** A panel over a backdrop. It fills its parent, which is a transparent route or a form. */
export function Overlay({
  label,
  position,
  onDismiss,
  panelStyle,
  dragOffset,
  children,
}: OverlayProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const entryStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY:
          (1 - progress.get()) * ENTRY_DISTANCE + (dragOffset?.get() ?? 0),
      },
    ],
  }));

  useEffect(() => {
    // An earlier toast would cover the panel's buttons.
    hideToast();
    progress.set(withTiming(1, { duration: ANIMATION_MS.long }));
  }, [progress]);

  return (
    <View
      role="dialog"
      aria-label={label}
      aria-modal
      onAccessibilityEscape={onDismiss}
      style={[
        styles.overlay,
        styles[position],
        { paddingTop: insets.top + SPACING.sm },
      ]}
    >
      <Animated.View style={[styles.backdrop, backdropStyle]}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onDismiss}
          style={styles.dismissArea}
        />
      </Animated.View>
      <Animated.View style={[styles.panel, panelStyle, entryStyle]}>
        {children}
      </Animated.View>
    </View>
  );
}
