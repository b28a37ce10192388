import { chooseCalendar } from '../../src/store/settingsThunks';
import { editTodo } from '../../src/store/todoThunks';
import { startRuntime } from './startRuntime';

const addMirroredTodo = app => app.addTodo('15:00', { writeToCalendar: true });

const listCalendarIds = phone =>
  phone.state.events.map(event => event.calendarId);

describe("the app's calendar", () => {
  test('is created once, on the phone and not in a synced account', async () => {
    const { app, phone } = await startRuntime();
    phone.addCalendar({ title: 'Personal', accountKind: 'google' });

    await addMirroredTodo(app);
    await addMirroredTodo(app);

    const [, ...created] = phone.state.calendars;
    expect(created).toMatchObject([{ title: 'Jotbell', accountKind: 'local' }]);
    expect(listCalendarIds(phone)).toEqual([created[0].id, created[0].id]);
  });

  test('gives way to a Google calendar named Jotbell for new events', async () => {
    const { app, phone } = await startRuntime();
    await addMirroredTodo(app);
    const [local] = phone.state.calendars;
    const google = phone.addCalendar({
      title: 'Jotbell',
      accountKind: 'google',
    });

    await addMirroredTodo(app);

    expect(listCalendarIds(phone)).toEqual([local.id, google.id]);
  });

  test('is created again after the user deleted it', async () => {
    const { app, phone } = await startRuntime();
    await addMirroredTodo(app);
    phone.deleteCalendar(phone.state.calendars[0].id);

    await addMirroredTodo(app);

    expect(phone.state.calendars).toMatchObject([{ title: 'Jotbell' }]);
    expect(phone.state.events).toHaveLength(1);
  });

  test('waits for a choice on a phone that accepts no local calendar', async () => {
    const { app, phone } = await startRuntime({ acceptsLocalCalendar: false });
    const home = phone.addCalendar({ title: 'Home', accountKind: 'other' });
    await addMirroredTodo(app);
    expect(phone.state.events).toEqual([]);
    expect(app.getState().system.calendarProblem).toBe('noLocalCalendar');

    await app.dispatch(chooseCalendar(home));

    expect(listCalendarIds(phone)).toEqual([home.id]);
    expect(app.getState().system.calendarProblem).toBeNull();
  });
});

describe('a chosen calendar', () => {
  test('receives new events, while an edited one stays in its calendar', async () => {
    const { app, phone } = await startRuntime();
    const id = await addMirroredTodo(app);
    const [local] = phone.state.calendars;
    const work = phone.addCalendar({ title: 'Work', accountKind: 'google' });

    await app.dispatch(chooseCalendar(work));
    await app.dispatch(editTodo(id, { text: 'Buy oat milk' }));
    await addMirroredTodo(app);

    expect(listCalendarIds(phone)).toEqual([local.id, work.id]);
  });

  test('that disappears is reported, and no other is used', async () => {
    const { app, phone } = await startRuntime();
    phone.addCalendar({ title: 'Jotbell' });
    const work = phone.addCalendar({ title: 'Work', accountKind: 'google' });
    await app.dispatch(chooseCalendar(work));
    phone.deleteCalendar(work.id);

    await addMirroredTodo(app);

    expect(phone.state.events).toEqual([]);
    expect(app.getState().system.calendarProblem).toBe('chosenCalendarMissing');
  });
});
