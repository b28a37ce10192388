import type { Calendar } from '../domain/calendar';

export interface ProviderEvent {
  eventId: string;
  calendarId: string;
  notes: string;
}

/** EventKit or Android's calendar provider, without any Jotbell rule. */
export interface CalendarProvider {
  hasAccess(): Promise<boolean>;
  listWritableCalendars(): Promise<Calendar[]>;
  /** Resolves to null when the phone accepts no local calendar. */
  createLocalCalendar(title: string, color: string): Promise<Calendar | null>;
  getEvent(eventId: string): Promise<ProviderEvent | null>;
  /** Lists the events from `fromMs` to `toMs` whose notes contain `marker`. */
  findEvents(
    marker: string,
    fromMs: number,
    toMs: number,
  ): Promise<ProviderEvent[]>;
  /** Resolves to the event id. */
  insertEvent(
    calendarId: string,
    title: string,
    notes: string,
    startMs: number,
    endMs: number,
  ): Promise<string>;
  updateEvent(
    eventId: string,
    title: string,
    startMs: number,
    endMs: number,
  ): Promise<void>;
  removeEvent(eventId: string): Promise<void>;
}
