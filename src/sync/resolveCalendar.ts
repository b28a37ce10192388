import { findTargetCalendar, type CalendarProblem } from '../domain/calendar';
import type { Todo } from '../domain/todo';
import type { CalendarStore } from '../services/CalendarStore';
import type { AwaitCall } from './createSyncRunner';
import type { SyncSource } from './SyncSource';

export interface CalendarSyncOptions {
  calendarStore: CalendarStore;
  source: SyncSource;
  awaitCall: AwaitCall;
}

/** Resolves the calendar that a new event for `todo` goes to. */
export async function resolveCalendar(
  todo: Todo,
  { calendarStore, source, awaitCall }: CalendarSyncOptions,
): Promise<{ id: string } | 'denied' | CalendarProblem> {
  const calendars = await awaitCall(calendarStore.listWritable());
  if (calendars === 'denied') {
    return 'denied';
  }
  const settings = source.getSettings();
  // After Undo, a to-do still names the calendar that held its event.
  const calendar =
    calendars.find(({ id }) => id === todo.calendarId) ??
    findTargetCalendar(calendars, settings);
  if (calendar) {
    return calendar;
  }
  if (settings.calendarTarget === 'chosen') {
    return 'chosenCalendarMissing';
  }
  const appCalendar = await awaitCall(calendarStore.ensureAppCalendar());
  if (typeof appCalendar === 'string') {
    return appCalendar === 'denied' ? 'denied' : 'noLocalCalendar';
  }
  await source.setAppCalendarId(appCalendar.id);
  return appCalendar;
}
