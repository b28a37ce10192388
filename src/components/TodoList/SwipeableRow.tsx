import type { LucideIcon } from 'lucide-react-native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { usePhone } from '../../hooks/usePhone';
import { ANIMATION_MS } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useStyles } from './SwipeableRow.styles';

const ACTIVATION_DISTANCE = 12;
const THRESHOLD_DISTANCE = 104;

/** Wider than any phone, so that the row leaves the screen. */
const EXIT_DISTANCE = 600;

interface SwipeableRowProps {
  /** The row's horizontal offset. The parent component resets it after a swipe. */
  offset: SharedValue<number>;
  rightSwipe: { icon: LucideIcon; label: string };
  onSwipeRight: () => void;
  onSwipeLeft: () => void;
  children: ReactNode;
}

/** A swipe to the right runs the row's main action. A swipe to the left deletes. */
export function SwipeableRow({
  offset,
  rightSwipe,
  onSwipeRight,
  onSwipeLeft,
  children,
}: SwipeableRowProps) {
  const styles = useStyles();
  const { device } = usePhone();
  const playHaptic = () => device.playHaptic('selection');

  const gesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      const wasPastThreshold = Math.abs(offset.get()) >= THRESHOLD_DISTANCE;
      if (wasPastThreshold !== Math.abs(translationX) >= THRESHOLD_DISTANCE) {
        scheduleOnRN(playHaptic);
      }
      offset.set(translationX);
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      const isComplete =
        !canceled && Math.abs(translationX) >= THRESHOLD_DISTANCE;
      const target = isComplete ? Math.sign(translationX) * EXIT_DISTANCE : 0;
      offset.set(withTiming(target, { duration: ANIMATION_MS.long }));
      if (isComplete) {
        scheduleOnRN(translationX > 0 ? onSwipeRight : onSwipeLeft);
      }
    },
  });

  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  const rightSwipeStyle = useAnimatedStyle(() => ({
    opacity: offset.get() > 0 ? 1 : 0,
  }));
  const leftSwipeStyle = useAnimatedStyle(() => ({
    opacity: offset.get() < 0 ? 1 : 0,
  }));

  return (
    <View>
      <Animated.View
        aria-hidden
        style={[styles.action, styles.mainAction, rightSwipeStyle]}
      >
        <Icon
          icon={rightSwipe.icon}
          color="onAccentStrong"
          strokeWidth={3}
          size={18}
        />
        <AppText variant="button" color="onAccentStrong">
          {rightSwipe.label}
        </AppText>
      </Animated.View>
      <Animated.View
        aria-hidden
        style={[styles.action, styles.deleteAction, leftSwipeStyle]}
      >
        <Icon icon={Trash} color="onDanger" strokeWidth={2.5} size={18} />
        <AppText variant="button" color="onDanger">
          Delete
        </AppText>
      </Animated.View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}
