import { toIsoString, type TimeContext, type TimeZone } from './localTime';
import type { ReminderActionEvent } from './reminder';
import {
  findLatestOccurrence,
  getNearestOccurrence,
  getNextOccurrence,
} from './repeat';
import { isTodo, type Todo, type TodoRecord } from './todo';
import { advanceSeries, markDone, snoozeTodo } from './todoChanges';

/**
 * Returns the to-do at the occurrence that a notification stands for, or null
 * when it was deleted, completed or moved since. This makes a replayed action
 * harmless.
 */
export function findRemindedTodo(
  record: TodoRecord | undefined,
  scheduledDueAt: number,
  zone: TimeZone,
): Todo | null {
  if (!isTodo(record) || record.status === 'done') {
    return null;
  }
  const dueAtMs = Date.parse(record.dueAt);
  if (scheduledDueAt === dueAtMs) {
    return record;
  }
  if (!record.repeat || scheduledDueAt < dueAtMs) {
    return null;
  }
  const occurrence = findLatestOccurrence(record.repeat, scheduledDueAt, zone);
  // A zone change moves the occurrences, but cannot have been an edit if the
  // notification was due after the last one.
  const isLaterOccurrence =
    occurrence?.dueAtMs === scheduledDueAt ||
    scheduledDueAt > Date.parse(record.updatedAt);
  if (!isLaterOccurrence) {
    return null;
  }
  return {
    ...record,
    dueAt: toIsoString(scheduledDueAt),
    // After travel west, the notification precedes its own occurrence.
    repeat: getNearestOccurrence(record.repeat, scheduledDueAt, zone).repeat,
    snoozeCount: 0,
  };
}

/** Returns the to-dos to store. `recordId` is used only when a repeat is completed. */
export function applyReminderAction(
  record: TodoRecord | undefined,
  { action, tappedAt, scheduledDueAt }: ReminderActionEvent,
  recordId: string,
  { nowMs, zone }: TimeContext,
): Todo[] {
  const todo = findRemindedTodo(record, scheduledDueAt, zone);
  if (!todo) {
    return [];
  }
  if (action === 'snooze-10') {
    return [snoozeTodo(todo, tappedAt, nowMs)];
  }
  const doneTodo = markDone(todo, tappedAt, nowMs);
  if (!todo.repeat) {
    return [doneTodo];
  }
  // A notification completes only its own occurrence, so a later one that is
  // already due stays open.
  const next = getNextOccurrence(todo.repeat, scheduledDueAt, zone);
  const latestDue = findLatestOccurrence(next.repeat, tappedAt, zone);
  return advanceSeries(doneTodo, latestDue ?? next, recordId);
}
