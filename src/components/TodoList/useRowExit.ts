import { useRecyclingState } from '@shopify/flash-list';
import { useLayoutEffect } from 'react';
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
export function useRowExit(todo: Todo) {
  const isMotionReduced = useReducedMotion();
  // The list reuses a row for another to-do, and a repeat stays listed once done.
  const [exitCause, setExitCause] = useRecyclingState<ExitCause | null>(null, [
    todo.id,
    todo.dueAt,
    todo.status,
  ]);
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
    setExitCause(cause);
    const { short } = ANIMATION_MS;
    collapseProgress.set(withDelay(short, withTiming(1, { duration: short })));
    const finishExit = () => {
      clearTimeout(timer);
      subscription.remove();
      // The reset brings the row back if the change failed.
      void applyChange().then(() => setExitCause(null));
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
