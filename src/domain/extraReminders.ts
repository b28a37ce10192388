/** The reminders beyond each to-do's first: later occurrences and follow-up alerts. */
import { MINUTE_MS } from './durations';
import type { TimeContext } from './localTime';
import { takeSoonest, type ReminderSlot } from './reminderSlot';
import { findLatestOccurrence, getNextOccurrence } from './repeat';
import type { Todo } from './todo';
import { countDueBy } from './todoLists';

const MAX_EXTRA_COUNT = 20;

/** With its first reminder and its next occurrence, a daily repeat then rings for a week. */
const MAX_SPARE_OCCURRENCE_COUNT = 5;

/** Few to-dos share the follow-up slots, so that each gets a useful series. */
const MAX_FOLLOWED_TODO_COUNT = 5;

export function hasExtraReminders(todo: Todo): boolean {
  return todo.repeat !== null || todo.realertIntervalMinutes !== null;
}

/** Lists the `count` occurrences that follow both the current one and now. */
function listOccurrenceSlots(
  todo: Todo,
  count: number,
  { nowMs, zone }: TimeContext,
): ReminderSlot[] {
  if (!todo.repeat) {
    return [];
  }
  const slots: ReminderSlot[] = [];
  let occurrence = {
    repeat: todo.repeat,
    dueAtMs: Math.max(nowMs, Date.parse(todo.dueAt)),
  };
  while (slots.length < count) {
    occurrence = getNextOccurrence(occurrence.repeat, occurrence.dueAtMs, zone);
    const { dueAtMs } = occurrence;
    slots.push({
      kind: 'laterOccurrence',
      todo,
      firesAtMs: dueAtMs,
      scheduledDueAt: dueAtMs,
    });
  }
  return slots;
}

/** The due time that follow-up alerts count from. An ignored repeat's is its latest occurrence. */
function getAlertedDueAtMs(todo: Todo, { nowMs, zone }: TimeContext): number {
  const latest = todo.repeat && findLatestOccurrence(todo.repeat, nowMs, zone);
  return Math.max(Date.parse(todo.dueAt), latest?.dueAtMs ?? -Infinity);
}

/** Lists a to-do's coming follow-up alerts. They end at its next occurrence. */
function listFollowUpSlots(todo: Todo, time: TimeContext): ReminderSlot[] {
  if (todo.realertIntervalMinutes === null) {
    return [];
  }
  const intervalMs = todo.realertIntervalMinutes * MINUTE_MS;
  const scheduledDueAt = getAlertedDueAtMs(todo, time);
  const endMs = listOccurrenceSlots(todo, 1, time)[0]?.firesAtMs ?? Infinity;
  const elapsedCount = Math.max(
    0,
    Math.floor((time.nowMs - scheduledDueAt) / intervalMs),
  );
  return Array.from({ length: MAX_EXTRA_COUNT }, (_, index): ReminderSlot => {
    const firesAtMs = scheduledDueAt + (elapsedCount + index + 1) * intervalMs;
    return { kind: 'followUp', todo, firesAtMs, scheduledDueAt };
  }).filter(slot => slot.firesAtMs < endMs);
}

/** Gives each to-do one follow-up per round until `count` slots are taken. */
function shareFollowUpSlots(
  todos: Todo[],
  count: number,
  time: TimeContext,
): ReminderSlot[] {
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

/** Keeps repeats ringing through several ignored occurrences, since iOS may not run the app in between. */
function listSpareOccurrenceSlots(
  nextSlots: ReminderSlot[],
  count: number,
  time: TimeContext,
): ReminderSlot[] {
  const countPerTodo = Math.min(MAX_SPARE_OCCURRENCE_COUNT, count);
  return takeSoonest(
    nextSlots.flatMap(({ todo, firesAtMs }) =>
      listOccurrenceSlots(todo, countPerTodo, { ...time, nowMs: firesAtMs }),
    ),
    count,
  );
}

/**
 * Each repeat's next occurrence comes first, then follow-up alerts, then
 * further occurrences. `openTodos` is sorted by due time.
 */
export function planExtraSlots(
  openTodos: Todo[],
  time: TimeContext,
): ReminderSlot[] {
  const todos = openTodos.filter(hasExtraReminders);
  const nextSlots = takeSoonest(
    todos.flatMap(todo => listOccurrenceSlots(todo, 1, time)),
    MAX_EXTRA_COUNT,
  );
  const freeCount = MAX_EXTRA_COUNT - nextSlots.length;
  const followUpSlots = shareFollowUpSlots(
    pickFollowedTodos(todos, time),
    freeCount,
    time,
  );
  const spareSlots = listSpareOccurrenceSlots(
    nextSlots,
    freeCount - followUpSlots.length,
    time,
  );
  return [...nextSlots, ...followUpSlots, ...spareSlots];
}
