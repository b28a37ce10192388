import { MINUTE_MS } from './durations';
import { formatDueTime } from './formatTime';
import type { TimeContext } from './localTime';
import type { Reminder } from './reminder';
import { findLatestOccurrence, getNextOccurrence } from './repeat';
import type { Todo } from './todo';
import { countDueBy } from './todoLists';

/** iOS keeps 64 pending notifications. The rest is headroom for native snoozes. */
export const MAX_PENDING_COUNT = 60;

/** The slots that next occurrences and follow-up alerts may take. */
const MAX_EXTRA_COUNT = 20;

/** Few to-dos share the follow-up slots, so that each gets a useful series. */
const MAX_FOLLOWED_TODO_COUNT = 5;

interface Slot {
  kind: 'first' | 'nextOccurrence' | 'followUp';
  todo: Todo;
  firesAtMs: number;
  scheduledDueAt: number;
}

function takeSoonest(slots: Slot[], count: number): Slot[] {
  return slots
    .sort((left, right) => left.firesAtMs - right.firesAtMs)
    .slice(0, count);
}

function createFirstSlot(todo: Todo): Slot {
  const dueAtMs = Date.parse(todo.dueAt);
  return { kind: 'first', todo, firesAtMs: dueAtMs, scheduledDueAt: dueAtMs };
}

function findNextOccurrenceSlot(
  todo: Todo,
  { nowMs, zone }: TimeContext,
): Slot | null {
  if (!todo.repeat) {
    return null;
  }
  const afterMs = Math.max(nowMs, Date.parse(todo.dueAt));
  const { dueAtMs } = getNextOccurrence(todo.repeat, afterMs, zone);
  return {
    kind: 'nextOccurrence',
    todo,
    firesAtMs: dueAtMs,
    scheduledDueAt: dueAtMs,
  };
}

/** The due time that follow-up alerts count from. An ignored repeat's is its latest occurrence. */
function getAlertedDueAtMs(todo: Todo, { nowMs, zone }: TimeContext): number {
  const latest = todo.repeat && findLatestOccurrence(todo.repeat, nowMs, zone);
  return Math.max(Date.parse(todo.dueAt), latest?.dueAtMs ?? -Infinity);
}

/** Lists a to-do's coming follow-up alerts. They end at its next occurrence. */
function listFollowUpSlots(todo: Todo, time: TimeContext): Slot[] {
  if (todo.realertIntervalMinutes === null) {
    return [];
  }
  const intervalMs = todo.realertIntervalMinutes * MINUTE_MS;
  const scheduledDueAt = getAlertedDueAtMs(todo, time);
  const endMs = findNextOccurrenceSlot(todo, time)?.firesAtMs ?? Infinity;
  const elapsedCount = Math.max(
    0,
    Math.floor((time.nowMs - scheduledDueAt) / intervalMs),
  );
  return Array.from({ length: MAX_EXTRA_COUNT }, (_, index): Slot => {
    const firesAtMs = scheduledDueAt + (elapsedCount + index + 1) * intervalMs;
    return { kind: 'followUp', todo, firesAtMs, scheduledDueAt };
  }).filter(slot => slot.firesAtMs < endMs);
}

/** Gives each to-do one follow-up per round until `count` slots are taken. */
function shareFollowUpSlots(
  todos: Todo[],
  count: number,
  time: TimeContext,
): Slot[] {
  const seriesList = todos.map(todo => listFollowUpSlots(todo, time));
  return Array.from({ length: count }, (_, round) =>
    seriesList.flatMap(series => series[round] ?? []),
  )
    .flat()
    .slice(0, count);
}

/** Picks the to-dos that are due nearest to now, on either side of it. */
function pickFollowedTodos(todos: Todo[], time: TimeContext): Todo[] {
  const alertingTodos = todos.filter(
    todo => todo.realertIntervalMinutes !== null,
  );
  const upcomingIndex = countDueBy(alertingTodos, time.nowMs);
  const startIndex = Math.max(0, upcomingIndex - MAX_FOLLOWED_TODO_COUNT);
  const candidates = [
    // However old a repeat's `dueAt` is, its latest occurrence can be near.
    ...alertingTodos.slice(0, startIndex).filter(todo => todo.repeat),
    ...alertingTodos.slice(startIndex, upcomingIndex + MAX_FOLLOWED_TODO_COUNT),
  ];
  return candidates
    .map(todo => ({
      todo,
      distanceMs: Math.abs(getAlertedDueAtMs(todo, time) - time.nowMs),
    }))
    .sort((left, right) => left.distanceMs - right.distanceMs)
    .slice(0, MAX_FOLLOWED_TODO_COUNT)
    .map(({ todo }) => todo);
}

function formatBody(slot: Slot, isLast: boolean, time: TimeContext): string {
  const dueTime = formatDueTime(slot.scheduledDueAt, {
    ...time,
    nowMs: slot.firesAtMs,
  });
  if (slot.kind !== 'followUp') {
    return `Due ${dueTime}`;
  }
  return `Due ${dueTime} · ${isLast ? 'Last alert' : 'Still open'}`;
}

function createReminders(slots: Slot[], time: TimeContext): Reminder[] {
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
  const todosWithExtras = openTodos
    .slice(0, endIndex)
    .filter(todo => todo.repeat || todo.realertIntervalMinutes);

  const firstSlots = openTodos
    .slice(upcomingIndex, endIndex)
    .map(createFirstSlot);
  const occurrenceSlots = takeSoonest(
    todosWithExtras.flatMap(todo => findNextOccurrenceSlot(todo, time) ?? []),
    MAX_EXTRA_COUNT,
  );
  const followUpSlots = shareFollowUpSlots(
    pickFollowedTodos(todosWithExtras, time),
    MAX_EXTRA_COUNT - occurrenceSlots.length,
    time,
  );
  return createReminders(
    takeSoonest(
      [...firstSlots, ...occurrenceSlots, ...followUpSlots],
      slotCount,
    ),
    time,
  );
}
