import { screen } from '@testing-library/react-native';
import * as rowExit from '../../src/components/TodoList/useRowExit';
import { buildTodoDueAt } from '../support/buildTodos';
import { advanceMinutes, performAction, renderApp } from '../support/renderApp';
import { getRow, getSections } from '../support/screenQueries';
import {
  enterText,
  openQuickAdd,
  pressButton,
  pressControl,
} from '../support/userActions';

function buildTodoAt(text, localTime, overrides?) {
  return buildTodoDueAt(localTime, { id: text, text, ...overrides });
}

describe('sections', () => {
  test('open to-dos are grouped by due time, soonest first', async () => {
    await renderApp({
      todos: [
        buildTodoAt('Bins', '2027-01-14 09:00'),
        buildTodoAt('Pills', '23:59'),
        buildTodoAt('Milk', '15:00'),
        buildTodoAt('Lease', '13:59'),
      ],
    });

    expect(getSections()).toEqual({
      Overdue: ['Lease'],
      Today: ['Milk', 'Pills'],
      Upcoming: ['Bins'],
    });
  });

  test('Done starts collapsed, and lists the newest first', async () => {
    const buildDoneFields = hour => ({
      status: 'done',
      doneAt: `2027-01-13T${hour}:00:00.000Z`,
    });
    await renderApp({
      todos: [
        buildTodoAt('Milk', '10:00', buildDoneFields(15)),
        buildTodoAt('Lease', '09:00', buildDoneFields(18)),
      ],
    });
    expect(screen.getByText('All done')).toBeVisible();
    expect(getSections()).toEqual({ Done: [] });

    await pressButton('Done, 2');
    expect(getSections()).toEqual({ Done: ['Lease', 'Milk'] });
  });

  test('a row moves to Overdue when its time passes', async () => {
    const phone = await renderApp({
      todos: [buildTodoAt('Milk', '14:01')],
    });
    await advanceMinutes(phone, 2);

    expect(getSections()).toEqual({ Overdue: ['Milk'] });
  });

  test('a row moves to Today at midnight', async () => {
    const phone = await renderApp({
      nowMs: Date.parse('2027-01-13T23:59-05:00'),
      todos: [buildTodoAt('Bins', '2027-01-14 09:00')],
    });
    await advanceMinutes(phone, 1);

    expect(getSections()).toEqual({ Today: ['Bins'] });
  });

  test('the header shows the next to-do and the progress of the day', async () => {
    await renderApp({
      todos: [
        buildTodoAt('Milk', '14:25'),
        buildTodoAt('Lease', '09:00', { status: 'done' }),
        buildTodoAt('Bins', '2027-01-14 09:00'),
      ],
    });

    expect(screen.getByTestId('day-summary')).toHaveTextContent(
      /in 25 min.*Milk/,
    );
    expect(screen.getByLabelText('1 of 2 done today')).toBeVisible();
  });
});

describe('row times', () => {
  test('follow a change of time zone', async () => {
    const phone = await renderApp({
      todos: [buildTodoAt('Milk', '2027-01-14 12:00')],
    });
    await performAction(() => phone.setTimeZone('America/Chicago'));

    expect(getRow('Milk')).toHaveTextContent(/11:00 AM/);
  });

  test('follow the 24-hour setting', async () => {
    const phone = await renderApp({
      todos: [buildTodoAt('Milk', '17:00')],
    });
    await performAction(() => phone.set24HourFormat(true));

    expect(getRow('Milk')).toHaveTextContent(/17:00/);
  });
});

describe('rendering', () => {
  const todos = [
    buildTodoAt('Milk', '14:30'),
    buildTodoAt('Pills', '20:00'),
    buildTodoAt('Bins', '2027-01-14 09:00'),
  ];

  /** Each render of a row calls `useRowExit` with its to-do. */
  async function listRenderedRows(action) {
    const spy = jest.spyOn(rowExit, 'useRowExit');
    await action();
    const texts = new Set(spy.mock.calls.map(([todo]) => todo.text));
    spy.mockRestore();
    return [...texts];
  }

  test('typing in Quick Add renders no row', async () => {
    await renderApp({ todos });
    await openQuickAdd();

    expect(await listRenderedRows(() => enterText('Call mum'))).toEqual([]);
  });

  test('completing a row renders no other row', async () => {
    await renderApp({ todos });

    expect(
      await listRenderedRows(() => pressControl('checkbox', 'Pills')),
    ).toEqual(['Pills']);
  });

  test('a minute tick renders only the rows with a relative time', async () => {
    const phone = await renderApp({ todos });

    expect(await listRenderedRows(() => advanceMinutes(phone, 1))).toEqual([
      'Milk',
    ]);
  });
});
