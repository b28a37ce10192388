import type { Repeat } from './repeat';
import type { RealertInterval } from './settings';

/** What sync last wrote, or tried to write, to the calendar. */
export interface SyncedEvent {
  title: string;
  startAt: string;
  /** False from before a calendar call until its result is stored. */
  isConfirmed: boolean;
}

/** Times are ISO instants in UTC with milliseconds, which sort in time order. */
export interface Todo {
  id: string;
  text: string;
  dueAt: string;
  status: 'open' | 'done';
  snoozeCount: number;
  repeat: Repeat | null;
  realertIntervalMinutes: RealertInterval | null;
  /** The id under which the first reminder is scheduled. Null once done. */
  notificationId: string | null;
  writeToCalendar: boolean;
  calendarEventId: string | null;
  calendarId: string | null;
  /** Null only when no event can exist. */
  syncedEvent: SyncedEvent | null;
  createdAt: string;
  updatedAt: string;
  doneAt: string | null;
}

/** What remains of a deleted to-do until its calendar event is removed. */
export interface Tombstone {
  id: string;
  status: 'deleted';
  calendarEventId: string | null;
  /** Where to search for the event. Null when no event can exist. */
  eventStartAt: string | null;
}

export type TodoRecord = Todo | Tombstone;

export function isTodo(record: TodoRecord | undefined): record is Todo {
  return record !== undefined && record.status !== 'deleted';
}
