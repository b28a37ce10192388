import type { Calendar } from '../../../src/domain/calendar';
import type {
  CalendarProvider,
  ProviderEvent,
} from '../../../src/services/CalendarProvider';
import { addCalendar, addEvent } from '../calendarDatabase';
import type { FakeProcess } from '../createFakeProcess';
import type { FakeEvent } from '../phoneState';

function toCalendar(calendar: Calendar): Calendar {
  const { id, title, color, accountName, accountKind } = calendar;
  return { id, title, color, accountName, accountKind };
}

function toProviderEvent(event: FakeEvent): ProviderEvent {
  const { eventId, calendarId, notes } = event;
  return { eventId, calendarId, notes };
}

export function createFakeCalendarProvider({
  state,
  defineCall,
}: FakeProcess): CalendarProvider {
  const hasAccess = () => state.permissions.calendar === 'granted';

  const defineGuardedCall: FakeProcess['defineCall'] = (name, effect) =>
    defineCall(name, (...args) => {
      if (!hasAccess()) {
        throw new Error(`${name} requires calendar access`);
      }
      return effect(...args);
    });

  const isWritable = (calendarId: string) =>
    state.calendars.some(
      calendar => calendar.id === calendarId && calendar.isWritable,
    );

  const listWritableEvents = () =>
    state.events.filter(event => isWritable(event.calendarId));

  const findEvent = (eventId: string) =>
    listWritableEvents().find(event => event.eventId === eventId);

  function requireEvent(eventId: string): FakeEvent {
    const event = findEvent(eventId);
    if (!event) {
      throw new Error(`No writable event has eventId "${eventId}"`);
    }
    return event;
  }

  return {
    hasAccess: defineCall('calendarProvider.hasAccess', hasAccess),
    listWritableCalendars: defineGuardedCall(
      'calendarProvider.listWritableCalendars',
      () =>
        state.calendars.filter(calendar => calendar.isWritable).map(toCalendar),
    ),
    createLocalCalendar: defineGuardedCall(
      'calendarProvider.createLocalCalendar',
      (title, color) =>
        state.acceptsLocalCalendar
          ? toCalendar(addCalendar(state, { title, color }))
          : null,
    ),
    getEvent: defineGuardedCall('calendarProvider.getEvent', eventId => {
      const event = findEvent(eventId);
      return event ? toProviderEvent(event) : null;
    }),
    findEvents: defineGuardedCall(
      'calendarProvider.findEvents',
      (marker, fromMs, toMs) =>
        listWritableEvents()
          .filter(
            ({ notes, startMs, endMs }) =>
              endMs >= fromMs && startMs <= toMs && notes.includes(marker),
          )
          .map(toProviderEvent),
    ),
    insertEvent: defineGuardedCall(
      'calendarProvider.insertEvent',
      (calendarId, title, notes, startMs, endMs) => {
        if (!isWritable(calendarId)) {
          throw new Error(`No writable calendar has id "${calendarId}"`);
        }
        return addEvent(state, { calendarId, title, notes, startMs, endMs })
          .eventId;
      },
    ),
    updateEvent: defineGuardedCall(
      'calendarProvider.updateEvent',
      (eventId, title, startMs, endMs) => {
        Object.assign(requireEvent(eventId), { title, startMs, endMs });
      },
    ),
    removeEvent: defineGuardedCall('calendarProvider.removeEvent', eventId => {
      state.events = state.events.filter(event => event.eventId !== eventId);
    }),
  };
}
