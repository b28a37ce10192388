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
