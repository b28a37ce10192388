import { toIsoString } from './localTime';
import { isTodo, type Todo, type TodoRecord } from './todo';
import { createTombstone } from './todoChanges';

export interface RecordChange {
  /** Undefined when the change created the record. */
  before: TodoRecord | undefined;
  after: TodoRecord;
}

function isUnchangedSince(latest: Todo, after: Todo): boolean {
  return (
    latest.updatedAt === after.updatedAt &&
    latest.status === after.status &&
    latest.dueAt === after.dueAt
  );
}

/** Sync may have removed the event by now, so it must find or create it again. */
function restoreDeletedTodo(todo: Todo, updatedAt: string): Todo {
  return {
    ...todo,
    calendarEventId: null,
    syncedEvent: todo.syncedEvent && {
      ...todo.syncedEvent,
      isConfirmed: false,
    },
    updatedAt,
  };
}

/** Returns the record that reverses a change, or null if a later change has replaced it. */
export function revertChange(
  { before, after }: RecordChange,
  latest: TodoRecord | undefined,
  nowMs: number,
): TodoRecord | null {
  const updatedAt = toIsoString(nowMs);
  if (!isTodo(after)) {
    return isTodo(before) && !isTodo(latest)
      ? restoreDeletedTodo(before, updatedAt)
      : null;
  }
  if (!isTodo(latest) || !isUnchangedSince(latest, after)) {
    return null;
  }
  if (!isTodo(before)) {
    return createTombstone(latest);
  }
  const { writeToCalendar, calendarEventId, calendarId, syncedEvent } = latest;
  return {
    ...before,
    writeToCalendar,
    calendarEventId,
    calendarId,
    syncedEvent,
    updatedAt,
  };
}
