import { screen } from '@testing-library/react-native';
import { buildTodo } from '../support/buildTodo';
import { buildDailyTodo } from '../support/buildTodos';
import { allowConsoleOutput } from '../support/failOnConsoleOutput';
import {
  advanceMinutes,
  listReminderTimes,
  listStoredTodos,
  performAction,
  renderApp,
} from '../support/renderApp';
import { getButton, getSections } from '../support/screenQueries';
import {
  enterText,
  openEdit,
  pressButton,
  pressControl,
} from '../support/userActions';

const DUE_IN_ONE_MINUTE = { dueAt: '2027-01-13T19:01:00.000Z' };

async function renderEdit(todoOverrides?) {
  const todo = buildTodo(todoOverrides);
  const phone = await renderApp({ todos: [todo] });
  if (todo.status === 'done') {
    await pressButton('Done, 1');
  }
  await openEdit(todo.text);
  return phone;
}

describe('Save', () => {
  test('updates the reminder and the calendar event', async () => {
    const phone = await renderEdit({ writeToCalendar: true });
    await enterText('Buy oat milk');
    await pressButton('Tomorrow 9:00');
    await pressButton('Save');

    const dueAt = Date.parse('2027-01-14T14:00Z');
    expect(getSections()).toEqual({ Upcoming: ['Buy oat milk'] });
    expect(phone.state.pendingReminders).toMatchObject([
      { title: 'Buy oat milk', dueAt },
    ]);
    expect(phone.state.events).toMatchObject([
      { title: 'Buy oat milk', startMs: dueAt },
    ]);
  });

  test('writes nothing when nothing changed', async () => {
    const phone = await renderEdit();
    phone.calls.clearLog();
    await pressButton('Save');

    expect(getSections()).toEqual({ Today: ['Buy milk'] });
    expect(phone.calls.list('storage.setMany')).toEqual([]);
  });

  test('keeps a snooze that arrived while the text was edited', async () => {
    const phone = await renderEdit(DUE_IN_ONE_MINUTE);
    await enterText('Buy oat milk');
    await advanceMinutes(phone, 1);
    await performAction(() =>
      phone.tapNotificationAction('todo-1', 'snooze-10'),
    );
    await pressButton('Save');

    expect(listStoredTodos(phone)).toMatchObject([
      {
        text: 'Buy oat milk',
        dueAt: '2027-01-13T19:11:00.000Z',
        snoozeCount: 1,
      },
    ]);
  });

  test('keeps a "Got it" that arrived while the text was edited', async () => {
    const phone = await renderEdit(DUE_IN_ONE_MINUTE);
    await enterText('Buy oat milk');
    await advanceMinutes(phone, 1);
    await performAction(() => phone.tapNotificationAction('todo-1', 'got-it'));
    await pressButton('Save');

    expect(listStoredTodos(phone)).toMatchObject([
      { text: 'Buy oat milk', status: 'done' },
    ]);
  });

  test('a new time removes the delivered notification', async () => {
    const phone = await renderEdit(DUE_IN_ONE_MINUTE);
    await advanceMinutes(phone, 1);
    expect(phone.state.deliveredReminders).toHaveLength(1);

    await pressButton('+1 h');
    await pressButton('Save');
    expect(phone.state.deliveredReminders).toEqual([]);
  });

  test('turning "Write to calendar" off deletes the event', async () => {
    const phone = await renderEdit({ writeToCalendar: true });
    expect(phone.state.events).toHaveLength(1);

    await pressControl('switch', 'Write to calendar');
    await pressButton('Save');
    expect(phone.state.events).toEqual([]);
  });

  test('stores a custom repeat on chosen days', async () => {
    const phone = await renderEdit();
    await pressButton(/^Repeat/);
    await pressControl('radio', 'Custom');
    await pressControl('radio', 'weeks');
    await pressButton('Longer interval');
    await pressControl('checkbox', 'Friday');
    await pressButton('Save');

    expect(listStoredTodos(phone)).toMatchObject([
      { repeat: { unit: 'week', interval: 2, weekdays: [3, 5] } },
    ]);
  });

  test('is disabled when the text is cleared', async () => {
    await renderEdit();
    await enterText('');

    expect(getButton('Save')).toBeDisabled();
  });

  test('a failed write says so and keeps the text for another try', async () => {
    allowConsoleOutput(/Injected failure/);
    const phone = await renderEdit();
    await enterText('Buy oat milk');
    phone.calls.fail('storage.setMany', { count: 1 });

    await pressButton('Save');
    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();

    await pressButton('Save');
    expect(getSections()).toEqual({ Today: ['Buy oat milk'] });
  });
});

describe('Back', () => {
  test('leaves without asking when nothing has changed', async () => {
    await renderEdit();
    await pressButton('Back');

    expect(getSections()).toEqual({ Today: ['Buy milk'] });
  });

  test('asks before it discards a changed time', async () => {
    await renderEdit();
    await pressButton('Tomorrow 9:00');
    await pressButton('Back');

    expect(getButton('Keep editing')).toBeOnTheScreen();
  });

  test('asks before it discards changed text', async () => {
    await renderEdit();
    await enterText('Buy oat milk');
    await pressButton('Back');
    await pressButton('Discard');

    expect(getSections()).toEqual({ Today: ['Buy milk'] });
  });
});

describe('status', () => {
  test('"Mark done" also saves the changed text', async () => {
    const phone = await renderEdit();
    await enterText('Buy oat milk');
    await pressButton('Mark done');

    expect(listStoredTodos(phone)).toMatchObject([
      { text: 'Buy oat milk', status: 'done' },
    ]);
    expect(listReminderTimes(phone)).toEqual([]);
  });

  test('"Reopen" schedules the reminder of a future time', async () => {
    const phone = await renderEdit({ status: 'done' });
    await pressButton('Reopen');

    expect(getSections()).toEqual({ Today: ['Buy milk'] });
    expect(listReminderTimes(phone)).toEqual(['2027-01-13T20:00:00.000Z']);
  });

  test('"Reopen" schedules nothing for a past time', async () => {
    const phone = await renderEdit({
      status: 'done',
      dueAt: '2027-01-13T17:00:00.000Z',
    });
    await pressButton('Reopen');

    expect(getSections()).toEqual({ Overdue: ['Buy milk'] });
    expect(phone.state.pendingReminders).toEqual([]);
    expect(phone.state.alerts).toEqual([]);
  });

  test('"Delete" returns to the list and offers Undo', async () => {
    await renderEdit();
    await enterText('Buy oat milk');
    await pressButton('Delete');
    expect(screen.getByText('No to-dos yet')).toBeVisible();

    await pressButton('Undo');
    expect(getSections()).toEqual({ Today: ['Buy milk'] });
  });
});

test('a preset moves only the current occurrence of a repeat', async () => {
  const phone = await renderEdit(buildDailyTodo('13:00'));
  await pressButton('+1 h');
  await pressButton('Save');

  expect(listReminderTimes(phone).slice(0, 2)).toEqual([
    '2027-01-13T20:00:00.000Z',
    '2027-01-14T18:00:00.000Z',
  ]);
});
