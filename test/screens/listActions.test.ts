import { screen } from '@testing-library/react-native';
import { buildTodo } from '../support/buildTodo';
import { buildDailyTodo, buildTodoDueAt } from '../support/buildTodos';
import { allowConsoleOutput } from '../support/failOnConsoleOutput';
import {
  advanceMinutes,
  listReminderTimes,
  listStoredTodos,
  renderApp,
} from '../support/renderApp';
import {
  getButton,
  getRow,
  getSections,
  queryButton,
} from '../support/screenQueries';
import {
  doubleTapButton,
  pressButton,
  pressControl,
  runRowAction,
} from '../support/userActions';

describe('completing and deleting', () => {
  test('the check completes the to-do, with a toast that names it', async () => {
    const phone = await renderApp({ todos: [buildTodo()] });
    await pressControl('checkbox', 'Buy milk');

    expect(getSections()).toEqual({ Done: [] });
    expect(screen.getByText('Marked done')).toBeOnTheScreen();
    expect(screen.getByText('Buy milk')).toBeOnTheScreen();
    expect(listReminderTimes(phone)).toEqual([]);
  });

  test.each(['toggle', 'delete'] as const)(
    'Undo after %s restores the id, the reminder and the event',
    async actionName => {
      const todo = buildTodo({ writeToCalendar: true });
      const phone = await renderApp({ todos: [todo] });
      await runRowAction('Buy milk', actionName);
      await pressButton('Undo');

      expect(getRow('Buy milk')).toHaveAccessibleName(/in calendar/);
      expect(listStoredTodos(phone)).toMatchObject([
        { id: todo.id, status: 'open', writeToCalendar: true },
      ]);
      expect(listReminderTimes(phone)).toEqual([todo.dueAt]);
      expect(phone.state.events).toMatchObject([{ title: 'Buy milk' }]);
    },
  );

  test('Undo after completing a repeat reverses all of it', async () => {
    const phone = await renderApp({ todos: [buildDailyTodo('15:00')] });
    await pressControl('checkbox', 'Buy milk');
    expect(getSections()).toEqual({ Upcoming: ['Buy milk'], Done: [] });

    await pressButton('Undo');
    expect(getSections()).toEqual({ Today: ['Buy milk'] });
    expect(listReminderTimes(phone)[0]).toBe('2027-01-13T20:00:00.000Z');
  });

  test('Undo is gone once the toast has expired', async () => {
    const phone = await renderApp({ todos: [buildTodo()] });
    await runRowAction('Buy milk', 'delete');
    await advanceMinutes(phone, 1);

    expect(queryButton('Undo')).toBeNull();
  });

  test('a failed write says so and leaves the row open', async () => {
    allowConsoleOutput(/Injected failure/);
    const phone = await renderApp({ todos: [buildTodo()] });
    phone.calls.fail('storage.setMany');
    await pressControl('checkbox', 'Buy milk');

    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });
});

describe('postponing', () => {
  test('Undo restores the time of a postponed to-do', async () => {
    const phone = await renderApp({ todos: [buildTodo()] });
    await runRowAction('Buy milk', 'postpone');
    await pressButton(/^Tomorrow 9:00/);
    expect(getSections()).toEqual({ Upcoming: ['Buy milk'] });

    await pressButton('Undo');
    expect(listReminderTimes(phone)).toEqual(['2027-01-13T20:00:00.000Z']);
  });

  test('a double tap postpones once', async () => {
    await renderApp({ todos: [buildTodo()] });
    await runRowAction('Buy milk', 'postpone');
    await doubleTapButton(/^Tomorrow 9:00/);
    await pressButton('Undo');

    expect(getSections()).toEqual({ Today: ['Buy milk'] });
  });

  test('Undo after "Move all" restores every overdue to-do', async () => {
    await renderApp({
      todos: [
        buildTodoDueAt('09:00', { text: 'Call mum', id: 'todo-2' }),
        buildTodoDueAt('10:00'),
      ],
    });
    await pressButton('Move all');
    await pressButton(/^This evening/);
    expect(getSections().Today).toHaveLength(2);

    await pressButton('Undo');
    expect(getSections()).toEqual({ Overdue: ['Call mum', 'Buy milk'] });
  });

  test('"Another time" opens Edit', async () => {
    await renderApp({ todos: [buildTodo()] });
    await runRowAction('Buy milk', 'postpone');
    await pressButton('Another time');

    expect(screen.getByText('Edit to-do')).toBeOnTheScreen();
  });

  test('"This evening" is not offered in the evening', async () => {
    await renderApp({
      nowMs: Date.parse('2027-01-13T21:00-05:00'),
      todos: [buildTodo()],
    });
    await runRowAction('Buy milk', 'postpone');

    expect(queryButton(/^Tomorrow 9:00/)).toBeOnTheScreen();
    expect(queryButton(/^This evening/)).toBeNull();
  });
});

describe('"Clear done"', () => {
  async function openConfirmation() {
    await renderApp({ todos: [buildTodo({ status: 'done' })] });
    await pressButton('Done, 1');
    await pressButton('Clear done');
  }

  test('removes nothing when it is cancelled', async () => {
    await openConfirmation();
    await pressButton('Cancel');

    expect(getSections()).toEqual({ Done: ['Buy milk'] });
  });

  test('can be undone', async () => {
    await openConfirmation();
    await pressButton('Clear');
    await pressButton('Undo');

    expect(getButton('Done, 1')).toBeVisible();
  });
});
