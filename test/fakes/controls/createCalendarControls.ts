import {
  addCalendar,
  addEvent,
  createEventId,
  type CalendarFields,
  type EventFields,
} from '../calendarDatabase';
import { updateState, type FakeSystem } from '../FakeSystem';
import type { FakeCalendar, FakeEvent } from '../phoneState';

/** Changes made in the calendar app, or by an account sync. */
export function createCalendarControls(system: FakeSystem) {
  const { state, events } = system;

  function editEvent(eventId: string, changes: Partial<FakeEvent>): void {
    const event = state.events.find(candidate => candidate.eventId === eventId);
    if (!event) {
      throw new Error(`No event has eventId "${eventId}"`);
    }
    Object.assign(event, changes);
    events.emit('stateChanged');
  }

  return {
    addCalendar(fields: CalendarFields): FakeCalendar {
      const calendar = addCalendar(state, fields);
      events.emit('stateChanged');
      return calendar;
    },
    /** Also deletes the calendar's events. */
    deleteCalendar: (calendarId: string) =>
      updateState(system, {
        calendars: state.calendars.filter(({ id }) => id !== calendarId),
        events: state.events.filter(event => event.calendarId !== calendarId),
      }),
    /** Pass `eventId` to reuse the former id of another event. */
    addEvent(fields: EventFields): FakeEvent {
      const event = addEvent(state, fields);
      events.emit('stateChanged');
      return event;
    },
    editEvent,
    deleteEvent: (eventId: string) =>
      updateState(system, {
        events: state.events.filter(event => event.eventId !== eventId),
      }),
    /** Returns the new id. */
    reassignEventId(eventId: string): string {
      const newEventId = createEventId(state);
      editEvent(eventId, { eventId: newEventId });
      return newEventId;
    },
  };
}
