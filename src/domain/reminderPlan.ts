import { planExtraSlots } from './extraReminders';
import { formatDueTime } from './formatTime';
import type { TimeContext } from './localTime';
import type { Reminder } from './reminder';
import { takeSoonest, type ReminderSlot } from './reminderSlot';
import type { Todo } from './todo';
import { countDueBy } from './todoLists';

/** iOS keeps 64 pending notifications. The rest is headroom for native snoozes. */
export const MAX_PENDING_COUNT = 60;

function createFirstSlot(todo: Todo): ReminderSlot {
  const dueAtMs = Date.parse(todo.dueAt);
  return { kind: 'first', todo, firesAtMs: dueAtMs, scheduledDueAt: dueAtMs };
}

function formatBody(
  slot: ReminderSlot,
  isLast: boolean,
  time: TimeContext,
): string {
  const dueTime = formatDueTime(slot.scheduledDueAt, {
    ...time,
    nowMs: slot.firesAtMs,
  });
  if (slot.kind !== 'followUp') {
    return `Due ${dueTime}`;
  }
  return `Due ${dueTime} · ${isLast ? 'Last alert' : 'Still open'}`;
}

function createReminders(slots: ReminderSlot[], time: TimeContext): Reminder[] {
  const lastFollowUps = new Map(
    slots
      .filter(slot => slot.kind === 'followUp')
      .map(slot => [slot.todo, slot]),
  );
  return slots.map(slot => {
    const { kind, todo, firesAtMs, scheduledDueAt } = slot;
    return {
      id: kind === 'first' ? todo.id : `${todo.id}:${firesAtMs}`,
      todoId: todo.id,
      title: todo.text,
      body: formatBody(slot, lastFollowUps.get(todo) === slot, time),
      dueAt: firesAtMs,
      scheduledDueAt,
    };
  });
}

/**
 * Plans the reminders that should be pending, soonest first.
 * `openTodos` is sorted by due time.
 */
export function planReminders(
  openTodos: readonly Todo[],
  time: TimeContext,
  slotCount = MAX_PENDING_COUNT,
): Reminder[] {
  const upcomingIndex = countDueBy(openTodos, time.nowMs);
  const endIndex = upcomingIndex + slotCount;
  const firstSlots = openTodos
    .slice(upcomingIndex, endIndex)
    .map(createFirstSlot);
  const extraSlots = planExtraSlots(openTodos.slice(0, endIndex), time);
  return createReminders(
    takeSoonest([...firstSlots, ...extraSlots], slotCount),
    time,
  );
}
