import type { Calendar } from '../domain/calendar';

export interface EventLocation {
  eventId: string;
  calendarId: string;
}

export interface EventSearchOptions {
  todoId: string;
  /** The start last written. A search for the event is centered on it. */
  lastStartMs: number;
}

/**
 * The system calendar. Times are epoch milliseconds. An event belongs to a
 * to-do only if its notes hold that to-do's id, because event ids change and
 * are reused when an account syncs again.
 */
export interface CalendarStore {
  listWritable(): Promise<Calendar[] | 'denied'>;
  /** "unavailable" means that the phone accepts no local calendar. */
  ensureAppCalendar(): Promise<Calendar | 'denied' | 'unavailable'>;
  /** Updates the to-do's event instead if it already has one. */
  createEvent(
    title: string,
    start: number,
    end: number,
    options: EventSearchOptions & { calendarId: string },
  ): Promise<EventLocation | 'denied'>;
  moveEvent(
    id: string,
    start: number,
    end: number,
    options: EventSearchOptions & { title: string },
  ): Promise<EventLocation | 'denied' | 'gone'>;
  /** `id` is null when the event may exist but its id was never stored. */
  deleteEvent(
    id: string | null,
    options: EventSearchOptions,
  ): Promise<'deleted' | 'denied' | 'gone'>;
}
