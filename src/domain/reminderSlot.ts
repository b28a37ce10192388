import type { Todo } from './todo';

/** One notification that the plan may schedule. Times are epoch milliseconds. */
export interface ReminderSlot {
  kind: 'first' | 'laterOccurrence' | 'followUp';
  todo: Todo;
  firesAtMs: number;
  scheduledDueAt: number;
}

export function takeSoonest(
  slots: ReminderSlot[],
  count: number,
): ReminderSlot[] {
  return slots
    .sort((left, right) => left.firesAtMs - right.firesAtMs)
    .slice(0, count);
}
