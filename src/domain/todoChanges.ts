import { SNOOZE_MS } from './dueTimes';
import { toIsoString, type TimeContext } from './localTime';
import {
  getNextOccurrence,
  getOccurrenceDueAtMs,
  startRepeat,
  type Occurrence,
  type RepeatRule,
} from './repeat';
import type { RealertInterval } from './settings';
import type { Todo, Tombstone } from './todo';
import { toTodoText } from './todoText';

/** The fields that the user sets in the form. */
export interface TodoFields {
  text: string;
  dueAtMs: number;
  repeatRule: RepeatRule | null;
  realertIntervalMinutes: RealertInterval | null;
  writeToCalendar: boolean;
}

export const NO_EVENT = {
  calendarEventId: null,
  calendarId: null,
  syncedEvent: null,
} as const;

export function createTodo(
  id: string,
  fields: TodoFields,
  { nowMs, zone }: TimeContext,
): Todo {
  const { dueAtMs, repeatRule } = fields;
  return {
    id,
    text: toTodoText(fields.text),
    dueAt: toIsoString(dueAtMs),
    status: 'open',
    snoozeCount: 0,
    repeat: repeatRule && startRepeat(repeatRule, dueAtMs, zone),
    realertIntervalMinutes: fields.realertIntervalMinutes,
    notificationId: id,
    writeToCalendar: fields.writeToCalendar,
    ...NO_EVENT,
    createdAt: toIsoString(nowMs),
    updatedAt: toIsoString(nowMs),
    doneAt: null,
  };
}

export function getTodoFields(todo: Todo): TodoFields {
  return {
    text: todo.text,
    dueAtMs: Date.parse(todo.dueAt),
    repeatRule: todo.repeat,
    realertIntervalMinutes: todo.realertIntervalMinutes,
    writeToCalendar: todo.writeToCalendar,
  };
}

export interface TodoChanges extends Partial<TodoFields> {
  /** `dueAtMs` moves only the current occurrence of a repeat. */
  isPostponement?: boolean;
}

/** A new rule restarts the series, and so does a new time that is not a postponement. */
function getEditedRepeat(
  todo: Todo,
  changes: TodoChanges,
  { zone }: TimeContext,
): Todo['repeat'] {
  const seriesDueAtMs =
    changes.isPostponement && todo.repeat ? undefined : changes.dueAtMs;
  if (seriesDueAtMs === undefined && changes.repeatRule === undefined) {
    return todo.repeat;
  }
  const { repeatRule = todo.repeat } = changes;
  const unsnoozedDueAtMs = todo.repeat
    ? getOccurrenceDueAtMs(todo.repeat, zone)
    : Date.parse(todo.dueAt);
  return (
    repeatRule &&
    startRepeat(repeatRule, seriesDueAtMs ?? unsnoozedDueAtMs, zone)
  );
}

export function editTodo(
  todo: Todo,
  changes: TodoChanges,
  time: TimeContext,
): Todo {
  const fields = { ...getTodoFields(todo), ...changes };
  return {
    ...todo,
    text: toTodoText(fields.text),
    dueAt: toIsoString(fields.dueAtMs),
    repeat: getEditedRepeat(todo, changes, time),
    realertIntervalMinutes: fields.realertIntervalMinutes,
    writeToCalendar: fields.writeToCalendar,
    updatedAt: toIsoString(time.nowMs),
  };
}

/** Moves the current due time. Later occurrences keep their times. */
export function postponeTodo(todo: Todo, dueAtMs: number, nowMs: number): Todo {
  return {
    ...todo,
    dueAt: toIsoString(dueAtMs),
    updatedAt: toIsoString(nowMs),
  };
}

/** For "Move all", which must not silence an occurrence that comes before `dueAtMs`. */
export function postponeOverdueTodo(
  todo: Todo,
  dueAtMs: number,
  { nowMs, zone }: TimeContext,
): Todo {
  const next = todo.repeat && getNextOccurrence(todo.repeat, nowMs, zone);
  return next && next.dueAtMs <= dueAtMs
    ? { ...postponeTodo(todo, next.dueAtMs, nowMs), repeat: next.repeat }
    : postponeTodo(todo, dueAtMs, nowMs);
}

export function snoozeTodo(
  todo: Todo,
  tappedAtMs: number,
  nowMs: number,
): Todo {
  return {
    ...postponeTodo(todo, tappedAtMs + SNOOZE_MS, nowMs),
    snoozeCount: todo.snoozeCount + 1,
  };
}

export function markDone(todo: Todo, doneAtMs: number, nowMs: number): Todo {
  return {
    ...todo,
    status: 'done',
    notificationId: null,
    doneAt: toIsoString(doneAtMs),
    updatedAt: toIsoString(nowMs),
  };
}

/** Returns the series moved to `next`, and a done to-do that records the completed occurrence. */
export function advanceSeries(
  doneTodo: Todo,
  next: Occurrence,
  recordId: string,
): [series: Todo, record: Todo] {
  const series: Todo = {
    ...doneTodo,
    status: 'open',
    dueAt: toIsoString(next.dueAtMs),
    repeat: next.repeat,
    snoozeCount: 0,
    notificationId: doneTodo.id,
    doneAt: null,
  };
  const record: Todo = {
    ...doneTodo,
    ...NO_EVENT,
    id: recordId,
    repeat: null,
    writeToCalendar: false,
  };
  return [series, record];
}

/** Returns the to-dos to store. `recordId` is used only when `todo` repeats. */
export function completeTodo(
  todo: Todo,
  recordId: string,
  { nowMs, zone }: TimeContext,
): Todo[] {
  const doneTodo = markDone(todo, nowMs, nowMs);
  if (!todo.repeat) {
    return [doneTodo];
  }
  const next = getNextOccurrence(todo.repeat, nowMs, zone);
  return advanceSeries(doneTodo, next, recordId);
}

export function reopenTodo(todo: Todo, nowMs: number): Todo {
  return {
    ...todo,
    status: 'open',
    notificationId: todo.id,
    doneAt: null,
    updatedAt: toIsoString(nowMs),
  };
}

export function createTombstone(todo: Todo): Tombstone {
  return {
    id: todo.id,
    status: 'deleted',
    calendarEventId: todo.calendarEventId,
    eventStartAt: todo.syncedEvent?.startAt ?? null,
  };
}
