import { buildTodo } from '../../test/support/buildTodo';
import { buildDailyTodo, buildTodoDueAt } from '../../test/support/buildTodos';
import {
  createTimeContext,
  parseLocalTime,
  toInstant,
} from '../../test/support/newYorkTime';
import { listSections, summarizeDay } from './sections';
import { createTodoLists } from './todoLists';

const buildDoneTodo = (id, localTime) =>
  buildTodo({ id, status: 'done', doneAt: toInstant(localTime) });

function listSectionNames(todos, now) {
  return listSections(createTodoLists(todos), createTimeContext(now)).map(
    ({ name }) => name,
  );
}

test.each([
  ['14:00', '13:59:59.999', 'overdue'],
  ['14:00', '14:00', 'today'],
  ['14:00', '23:59:59.999', 'today'],
  ['14:00', '2027-01-14 00:00', 'upcoming'],
  // A day of 23 hours, and one of 25.
  ['2027-03-14 00:30', '2027-03-15 00:15', 'upcoming'],
  ['2027-11-07 00:15', '2027-11-07 23:45', 'today'],
])('at %s, a to-do due at %s is in %s', (now, dueTime, expected) => {
  expect(listSectionNames([buildTodoDueAt(dueTime)], now)).toEqual([expected]);
});

test('the sections are in display order', () => {
  const todos = [
    buildDoneTodo('done', '09:00'),
    ...['2027-01-14 09:00', '15:00', '09:00'].map(dueTime =>
      buildTodoDueAt(dueTime),
    ),
  ];

  expect(listSectionNames(todos, '14:00')).toEqual([
    'overdue',
    'today',
    'upcoming',
    'done',
  ]);
});

test("the day's summary counts what was done today, is overdue or is still due", () => {
  const lists = createTodoLists([
    buildDoneTodo('done-yesterday', '2027-01-12 23:59:59.999'),
    buildDoneTodo('done-today', '00:00'),
    buildTodoDueAt('2027-01-11 09:00', { id: 'overdue' }),
    buildTodoDueAt('15:00', { id: 'today' }),
    buildTodoDueAt('2027-01-14 09:00', { id: 'tomorrow' }),
  ]);

  expect(summarizeDay(lists, createTimeContext('14:00'))).toMatchObject({
    next: { todo: { id: 'today' } },
    overdueCount: 1,
    doneTodayCount: 1,
    totalTodayCount: 3,
  });
});

test("an overdue repeat's next occurrence can be the next to-do", () => {
  const lists = createTodoLists([
    buildDailyTodo('2027-01-11 15:00', { id: 'daily' }),
    buildTodoDueAt('16:00', { id: 'later' }),
  ]);

  expect(summarizeDay(lists, createTimeContext('14:00')).next).toMatchObject({
    todo: { id: 'daily' },
    dueAtMs: parseLocalTime('15:00'),
  });
});
