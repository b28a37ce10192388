import { updateSettings } from '../../src/store/settingsThunks';
import { completeTodo, deleteTodo, editTodo } from '../../src/store/todoThunks';
import { buildTodo } from '../support/buildTodo';
import { parseLocalTime } from '../support/newYorkTime';
import { flushPromises, silenceWarnings, startRuntime } from './startRuntime';

const moveTo1800 = editTodo('todo-1', { dueAtMs: parseLocalTime('18:00') });

const createSpan = (start, end) => ({
  startMs: parseLocalTime(start),
  endMs: parseLocalTime(end),
});

/** Starts with `todo-1`, due at 15:00, and its event. */
async function startWithEvent() {
  const { app, phone } = await startRuntime({
    todos: [buildTodo({ writeToCalendar: true })],
  });
  return { app, phone, event: { ...phone.state.events[0] } };
}

describe('mirroring', () => {
  test('the event has the text, the due time, 15 minutes and the to-do id', async () => {
    const { phone } = await startWithEvent();

    expect(phone.state.events).toMatchObject([
      {
        title: 'Buy milk',
        notes: expect.stringContaining('todo-1'),
        ...createSpan('15:00', '15:15'),
      },
    ]);
  });

  test('storing the event id does not change updatedAt', async () => {
    const { app, event } = await startWithEvent();

    expect(app.readRecord('todo-1')).toMatchObject({
      calendarEventId: event.eventId,
      calendarId: event.calendarId,
      updatedAt: buildTodo().updatedAt,
    });
  });

  test('the title follows the text', async () => {
    const { app, phone, event } = await startWithEvent();

    await app.dispatch(editTodo('todo-1', { text: 'Buy oat milk' }));

    expect(phone.state.events).toEqual([{ ...event, title: 'Buy oat milk' }]);
  });

  test('a snooze moves the event', async () => {
    const { app, phone, event } = await startWithEvent();
    app.advanceClockTo('15:00');

    await phone.tapNotificationAction('todo-1', 'snooze-10');

    expect(phone.state.events).toEqual([
      { ...event, ...createSpan('15:10', '15:25') },
    ]);
  });

  test('Done and a launch make no calendar call', async () => {
    const { app, phone } = await startWithEvent();
    phone.calls.clearLog();

    await app.dispatch(completeTodo('todo-1'));
    await app.restart();

    expect(phone.calls.list('calendarProvider')).toEqual([]);
  });

  test('turning the toggle off deletes the event', async () => {
    const { app, phone } = await startWithEvent();

    await app.dispatch(editTodo('todo-1', { writeToCalendar: false }));

    expect(phone.state.events).toEqual([]);
    expect(app.readRecord('todo-1').calendarEventId).toBeNull();
  });

  test('Delete removes the event and the record', async () => {
    const { app, phone } = await startWithEvent();

    await app.dispatch(deleteTodo('todo-1'));

    expect(phone.state.events).toEqual([]);
    expect(app.listRecordKeys()).toEqual([]);
  });

  test('an existing event takes a new length when it is next moved', async () => {
    const { app, phone, event } = await startWithEvent();
    await app.dispatch(updateSettings({ eventMinutes: 60 }));
    expect(phone.state.events).toEqual([event]);

    await app.dispatch(moveTo1800);

    expect(phone.state.events).toMatchObject([createSpan('18:00', '19:00')]);
  });
});

describe('changes outside the app', () => {
  test('after its id changed, an edit moves the same event', async () => {
    const { app, phone, event } = await startWithEvent();
    const eventId = phone.reassignEventId(event.eventId);

    await app.dispatch(moveTo1800);

    expect(phone.state.events).toMatchObject([
      { eventId, ...createSpan('18:00', '18:15') },
    ]);
  });

  test.each([
    ['an edit', moveTo1800],
    ['Delete', deleteTodo('todo-1')],
  ])(
    '%s leaves alone another event that has the stored id',
    async (_name, thunk) => {
      const { app, phone, event } = await startWithEvent();
      const { eventId, calendarId } = event;
      phone.deleteEvent(eventId);
      const foreignEvent = {
        ...phone.addEvent({ eventId, calendarId, title: 'Dentist' }),
      };

      await app.dispatch(thunk);

      expect(phone.state.events).toEqual([foreignEvent]);
    },
  );

  test('a deleted event turns mirroring off and is not recreated', async () => {
    const { app, phone, event } = await startWithEvent();
    phone.deleteEvent(event.eventId);

    await app.dispatch(moveTo1800);
    await app.restart();

    expect(phone.state.events).toEqual([]);
    expect(app.readRecord('todo-1')).toMatchObject({
      writeToCalendar: false,
      calendarEventId: null,
      calendarId: null,
    });
  });
});

describe('failures', () => {
  beforeEach(silenceWarnings);

  test('with access denied the to-do is saved, and its event follows the grant', async () => {
    const { app, phone } = await startRuntime({
      permissions: { calendar: 'denied' },
    });
    const id = await app.addTodo('15:00', { writeToCalendar: true });
    expect(app.readRecord(id).writeToCalendar).toBe(true);

    phone.setPermission('calendar', 'granted');
    await app.foreground();

    expect(phone.state.events).toHaveLength(1);
  });

  test.each([
    ['stopProcessAt', 'beforeEffect'],
    ['stopProcessAt', 'afterEffect'],
    ['fail', 'beforeEffect'],
    ['fail', 'afterEffect'],
  ])(
    '%s with timing %s on the insert leaves one event after the next launch',
    async (fault, timing) => {
      const { app, phone } = await startRuntime();
      phone.calls[fault]('calendarProvider.insertEvent', { timing, count: 1 });
      const id = await app.addTodo('15:00', { writeToCalendar: true });

      await app.restart();

      expect(phone.state.events).toMatchObject([
        { eventId: app.readRecord(id).calendarEventId },
      ]);
    },
  );

  test('an insert that completes after its to-do was deleted leaves no event', async () => {
    const { app, phone } = await startRuntime();
    const resumeInsert = phone.calls.hold('calendarProvider.insertEvent');
    const id = await app.addTodo('15:00', { writeToCalendar: true });
    await app.dispatch(deleteTodo(id));
    await jest.advanceTimersByTimeAsync(60_000);

    resumeInsert();
    await flushPromises();

    expect(phone.state.events).toEqual([]);
  });

  test('a deleted to-do keeps no text in storage while its event remains', async () => {
    const { app, phone } = await startWithEvent();
    phone.calls.fail('calendarProvider.removeEvent');

    await app.dispatch(deleteTodo('todo-1'));

    expect(phone.state.storage['todo:todo-1']).not.toContain('Buy milk');
  });

  test('a failed deletion is retried at the next launch', async () => {
    const { app, phone } = await startWithEvent();
    phone.calls.fail('calendarProvider.removeEvent', { count: 1 });
    await app.dispatch(deleteTodo('todo-1'));
    expect(phone.state.events).toHaveLength(1);

    await app.restart();

    expect(phone.state.events).toEqual([]);
  });
});
