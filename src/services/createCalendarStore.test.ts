import { createFakePhone } from '../../test/fakes/createFakePhone';

const START_MS = Date.parse('2027-01-13T20:00Z');
const END_MS = Date.parse('2027-01-13T20:15Z');

function createStore(phoneOptions) {
  const phone = createFakePhone(phoneOptions);
  const calendarId = phone.addCalendar({ title: 'Home' }).id;
  const options = {
    todoId: 'todo-1',
    lastStartMs: START_MS,
    calendarId,
    title: 'Buy milk',
  };
  const store = phone.startProcess().calendarStore;
  const createEvent = () =>
    store.createEvent('Buy milk', START_MS, END_MS, options);
  return { phone, store, options, createEvent };
}

test('without access, every call returns "denied"', async () => {
  const { store, options, createEvent } = createStore({
    permissions: { calendar: 'denied' },
  });

  const results = await Promise.all([
    store.listWritable(),
    store.ensureAppCalendar(),
    createEvent(),
    store.moveEvent('event-1', START_MS, END_MS, options),
    store.deleteEvent('event-1', options),
  ]);

  expect(results).toEqual(Array(5).fill('denied'));
});

test('moving or deleting a missing event returns "gone"', async () => {
  const { store, options } = createStore();

  expect(await store.moveEvent('event-1', START_MS, END_MS, options)).toBe(
    'gone',
  );
  expect(await store.deleteEvent('event-1', options)).toBe('gone');
});

test('concurrent calls for one to-do create one event', async () => {
  const { phone, createEvent } = createStore();

  await Promise.all([createEvent(), createEvent()]);

  expect(phone.state.events).toHaveLength(1);
});

test('an event is found after its id, date and notes changed', async () => {
  const { phone, store, options, createEvent } = createStore();
  const { eventId } = await createEvent();
  phone.editEvent(eventId, {
    eventId: 'resynced-1',
    startMs: Date.parse('2028-01-13T20:00Z'),
    endMs: Date.parse('2028-01-13T20:15Z'),
    notes: `Two litres\n${phone.state.events[0].notes}`,
  });

  expect(await store.deleteEvent(eventId, options)).toBe('deleted');
});
