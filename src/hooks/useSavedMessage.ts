import { formatDayAndTime } from '../domain/formatTime';
import type { Todo } from '../domain/todo';
import { readTime } from '../store/clockThunks';
import { NOTIFICATIONS_OFF_MESSAGE } from '../store/quickAddThunks';
import { usePermission } from './usePermission';
import { usePhone } from './usePhone';

/** Returns a function that says whether, and when, a saved to-do will remind. */
export function useSavedMessage(): (todo: Todo) => string {
  const { clock } = usePhone();
  const notifications = usePermission('notifications');

  return todo => {
    const time = readTime(clock);
    const dueAtMs = Date.parse(todo.dueAt);
    if (todo.status === 'done' || dueAtMs <= time.nowMs) {
      return 'Saved';
    }
    return notifications.status === 'denied'
      ? NOTIFICATIONS_OFF_MESSAGE
      : `Saved for ${formatDayAndTime(dueAtMs, time)}`;
  };
}
