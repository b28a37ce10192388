import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type CalendarRecord = {
  calendarId: string;
  title: string;
  /** `#RRGGBB`. */
  color: string;
  accountName: string;
  /** "google", "local" or "other". */
  accountKind: string;
};

export type EventRecord = {
  eventId: string;
  calendarId: string;
  notes: string;
};

export interface Spec extends TurboModule {
  hasAccess(): Promise<boolean>;
  listWritableCalendars(): Promise<CalendarRecord[]>;
  /** Resolves to null when the phone accepts no local calendar. */
  createLocalCalendar(
    title: string,
    color: string,
  ): Promise<CalendarRecord | null>;
  getEvent(eventId: string): Promise<EventRecord | null>;
  findEvents(
    marker: string,
    fromMs: number,
    toMs: number,
  ): Promise<EventRecord[]>;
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

export default TurboModuleRegistry.getEnforcing<Spec>('JotbellCalendar');
