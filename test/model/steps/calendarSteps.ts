/** Changes made in the calendar app, or by an account sync. */
import fc from 'fast-check';
import { HOUR_MS } from '../../../src/domain/durations';
import type { FakeEvent } from '../../fakes/phoneState';
import type { Simulation } from '../createSimulation';
import { defineStep, indexArbitrary, pickItem } from './defineStep';

export const FOREIGN_NOTES = 'Bring the insurance card';

function defineEventStep(
  name: string,
  changeEvent: (simulation: Simulation, event: FakeEvent) => void,
) {
  return defineStep(name, 1, { index: indexArbitrary }, (simulation, args) => {
    const appEvents = simulation.phone.state.events.filter(
      ({ notes }) => notes !== FOREIGN_NOTES,
    );
    const event = pickItem(appEvents, args.index);
    if (event) {
      changeEvent(simulation, { ...event });
      // A running update of the event fails, and waits for the next sync.
      simulation.needsForeground = true;
    }
  });
}

export const calendarSteps = [
  defineEventStep('editEvent', ({ phone, editedEventNotes }, event) => {
    editedEventNotes.add(event.notes);
    phone.editEvent(event.eventId, {
      title: 'Renamed in the calendar',
      startMs: event.startMs + HOUR_MS,
      endMs: event.endMs + HOUR_MS,
    });
  }),
  defineEventStep('deleteEvent', ({ phone, deletedEventNotes }, event) => {
    deletedEventNotes.add(event.notes);
    phone.deleteEvent(event.eventId);
  }),
  defineEventStep('reassignEventId', ({ phone }, { eventId }) => {
    phone.reassignEventId(eventId);
  }),
  // The marker check and the write are two native calls, so an id that is reused
  // between them cannot be detected.
  defineEventStep('reuseEventIdWhileStopped', (simulation, event) => {
    const { phone, foreignEvents } = simulation;
    simulation.stopProcess();
    phone.reassignEventId(event.eventId);
    foreignEvents.push({
      ...phone.addEvent({ ...event, notes: FOREIGN_NOTES }),
    });
  }),
  defineStep(
    'addGoogleCalendar',
    1,
    { title: fc.constantFrom('Jotbell', 'Work') },
    ({ phone, foreignEvents }, { title }) => {
      const calendar = phone.addCalendar({ title, accountKind: 'google' });
      const event = phone.addEvent({
        calendarId: calendar.id,
        title: 'Buy milk',
        notes: FOREIGN_NOTES,
      });
      foreignEvents.push({ ...event });
    },
  ),
];
