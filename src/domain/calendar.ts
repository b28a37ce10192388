import type { Settings } from './settings';
import type { TodoRecord } from './todo';

export const APP_CALENDAR_TITLE = 'Jotbell';
export const APP_CALENDAR_COLOR = '#10B981';

export interface Calendar {
  id: string;
  title: string;
  /** `#RRGGBB`. */
  color: string;
  accountName: string;
  accountKind: 'google' | 'local' | 'other';
}

const ACCOUNT_PREFERENCE = ['google', 'other', 'local'] as const;

/** Finds the calendar named after the app, preferring one that reaches the desktop. */
export function findAppCalendar(calendars: Calendar[]): Calendar | undefined {
  const namedCalendars = calendars.filter(
    ({ title }) =>
      title.trim().toLowerCase() === APP_CALENDAR_TITLE.toLowerCase(),
  );
  return ACCOUNT_PREFERENCE.flatMap(accountKind =>
    namedCalendars.filter(calendar => calendar.accountKind === accountKind),
  )[0];
}

/** The text in an event's notes that ties it to one to-do. */
export function getEventMarker(todoId: string): string {
  return `Added by Jotbell [${todoId}]`;
}

/** Why new events have no calendar to go to. */
export type CalendarProblem = 'chosenCalendarMissing' | 'noLocalCalendar';

/** Finds the calendar that receives new events. */
export function findTargetCalendar(
  calendars: Calendar[],
  settings: Settings,
): Calendar | undefined {
  if (settings.calendarTarget === 'chosen') {
    return calendars.find(
      ({ id, accountName }) =>
        id === settings.chosenCalendarId &&
        accountName === settings.chosenCalendarAccount,
    );
  }
  // The stored id finds the app's local calendar after the user renamed it.
  return (
    findAppCalendar(calendars) ??
    calendars.find(
      ({ id, accountKind }) =>
        id === settings.appCalendarId && accountKind === 'local',
    )
  );
}

/** True when the calendar may differ from what `record` asks for. */
export function needsCalendarSync(record: TodoRecord): boolean {
  if (record.status === 'deleted') {
    return true;
  }
  const { writeToCalendar, syncedEvent, text, dueAt } = record;
  if (!writeToCalendar) {
    return syncedEvent !== null;
  }
  return (
    !syncedEvent?.isConfirmed ||
    syncedEvent.title !== text ||
    syncedEvent.startAt !== dueAt
  );
}

export const LOCAL_ACCOUNT_LABEL = 'This phone only';

export function formatAccount({ accountKind, accountName }: Calendar): string {
  return accountKind === 'local' ? LOCAL_ACCOUNT_LABEL : accountName;
}
