import { useLayoutEffect, useState } from 'react';
import { AppState, type LayoutChangeEvent } from 'react-native';
import {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import type { Todo } from '../../domain/todo';
import { ANIMATION_MS } from '../../theme/metrics';

export type ExitCause = 'toggle' | 'delete';

/** Lets the check fill and the row collapse before a change removes it from its section. */
export function useRowExit({ status, dueAt }: Todo) {
  const isMotionReduced = useReducedMotion();
  // A row that moves to another section keeps its state, so the exit names the position that it leaves.
  const position = `${status} ${dueAt}`;
  const [exit, setExit] = useState<{
    cause: ExitCause;
    position: string;
  } | null>(null);
  const exitCause = exit?.position === position ? exit.cause : null;
  const swipeOffset = useSharedValue(0);
  const collapseProgress = useSharedValue(0);
  const height = useSharedValue(0);

  useLayoutEffect(() => {
    if (exitCause === null) {
      swipeOffset.set(0);
      collapseProgress.set(0);
    }
  }, [exitCause, swipeOffset, collapseProgress]);

  const collapseStyle = useAnimatedStyle(() => ({
    opacity: 1 - collapseProgress.get(),
    marginBottom: -collapseProgress.get() * height.get(),
  }));

  function exitRow(cause: ExitCause, applyChange: () => Promise<void>): void {
    if (exitCause !== null) {
      return;
    }
    setExit({ cause, position });
    const { short } = ANIMATION_MS;
    collapseProgress.set(withDelay(short, withTiming(1, { duration: short })));
    const finishExit = () => {
      clearTimeout(timer);
      subscription.remove();
      // The reset brings the row back if the change failed.
      void applyChange().then(() => setExit(null));
    };
    const timer = setTimeout(finishExit, isMotionReduced ? 0 : 2 * short);
    // Android pauses timers in the background, and the reminder would still ring.
    const subscription = AppState.addEventListener('change', finishExit);
  }

  return {
    exitCause,
    exitRow,
    swipeOffset,
    collapseStyle,
    handleLayout: (event: LayoutChangeEvent) =>
      height.set(event.nativeEvent.layout.height),
  };
}
