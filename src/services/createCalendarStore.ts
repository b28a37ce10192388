import {
  APP_CALENDAR_COLOR,
  APP_CALENDAR_TITLE,
  findAppCalendar,
  getEventMarker,
} from '../domain/calendar';
import { DAY_MS } from '../domain/durations';
import { createSerialQueue } from '../utils/createSerialQueue';
import type { CalendarProvider, ProviderEvent } from './CalendarProvider';
import type {
  CalendarStore,
  EventLocation,
  EventSearchOptions,
} from './CalendarStore';

/** EventKit searches four years at most. */
const SEARCH_RADIUS_MS = 2 * 365 * DAY_MS;

export function createCalendarStore(provider: CalendarProvider): CalendarStore {
  const enqueue = createSerialQueue();

  // Calls run one at a time. Otherwise a retry could search while a call that
  // timed out is still about to insert, and both would create an event.
  function runWithAccess<T>(job: () => Promise<T>): Promise<T | 'denied'> {
    return enqueue(async () =>
      (await provider.hasAccess()) ? job() : 'denied',
    );
  }

  function searchEvents({
    todoId,
    lastStartMs,
  }: EventSearchOptions): Promise<ProviderEvent[]> {
    return provider.findEvents(
      getEventMarker(todoId),
      lastStartMs - SEARCH_RADIUS_MS,
      lastStartMs + SEARCH_RADIUS_MS,
    );
  }

  async function findOwnEvent(
    eventId: string | null,
    options: EventSearchOptions,
  ): Promise<ProviderEvent | undefined> {
    const event = eventId === null ? null : await provider.getEvent(eventId);
    return event?.notes.includes(getEventMarker(options.todoId))
      ? event
      : (await searchEvents(options))[0];
  }

  async function updateEvent(
    { eventId, calendarId }: ProviderEvent,
    title: string,
    start: number,
    end: number,
  ): Promise<EventLocation> {
    await provider.updateEvent(eventId, title, start, end);
    return { eventId, calendarId };
  }

  // Removing an id that an account sync has just replaced does nothing, and
  // reports no error, so a search checks the result. A copy that the user made
  // has the marker too, and must not be mistaken for the surviving event.
  async function removeEvent(
    { eventId }: ProviderEvent,
    options: EventSearchOptions,
  ): Promise<void> {
    const hasCopy = (await searchEvents(options)).length > 1;
    await provider.removeEvent(eventId);
    const [remainingEvent] = hasCopy ? [] : await searchEvents(options);
    if (remainingEvent && remainingEvent.eventId !== eventId) {
      await removeEvent(remainingEvent, options);
    }
  }

  return {
    listWritable: () => runWithAccess(() => provider.listWritableCalendars()),

    ensureAppCalendar: () =>
      runWithAccess(
        async () =>
          findAppCalendar(await provider.listWritableCalendars()) ??
          (await provider.createLocalCalendar(
            APP_CALENDAR_TITLE,
            APP_CALENDAR_COLOR,
          )) ??
          'unavailable',
      ),

    createEvent: (title, start, end, options) =>
      runWithAccess(async () => {
        const event = await findOwnEvent(null, options);
        if (event) {
          return updateEvent(event, title, start, end);
        }
        const { calendarId, todoId } = options;
        const eventId = await provider.insertEvent(
          calendarId,
          title,
          getEventMarker(todoId),
          start,
          end,
        );
        return { eventId, calendarId };
      }),

    moveEvent: (id, start, end, options) =>
      runWithAccess(async () => {
        const event = await findOwnEvent(id, options);
        return event ? updateEvent(event, options.title, start, end) : 'gone';
      }),

    deleteEvent: (id, options) =>
      runWithAccess(async () => {
        const event = await findOwnEvent(id, options);
        if (!event) {
          return 'gone';
        }
        await removeEvent(event, options);
        return 'deleted';
      }),
  };
}
