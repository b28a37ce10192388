import {
  buildDailyTodo,
  buildTodoDueAt,
  buildTodos,
} from '../../test/support/buildTodos';
import {
  createTimeContext,
  formatLocalTime,
  NEW_YORK,
  parseLocalTime,
} from '../../test/support/newYorkTime';
import { planReminders } from './reminderPlan';
import { startRepeat } from './repeat';

const time = createTimeContext('14:00');

const listTimes = reminders =>
  reminders.map(({ dueAt }) => formatLocalTime(dueAt));

const listExtras = reminders =>
  reminders.filter(({ id, todoId }) => id !== todoId);

const buildDailyTodos = count =>
  Array.from({ length: count }, (_, index) =>
    buildDailyTodo('16:00', { id: `daily-${index}` }),
  );

describe('first reminders', () => {
  test.each([
    ['14:00', 0],
    ['14:00:00.001', 1],
  ])('at 14:00, a to-do due at %s has %d', (dueTime, expectedCount) => {
    expect(planReminders([buildTodoDueAt(dueTime)], time)).toHaveLength(
      expectedCount,
    );
  });

  test.each([
    [59, 59],
    [60, 60],
    [61, 60],
  ])('%d to-dos have %d', (todoCount, expectedCount) => {
    expect(planReminders(buildTodos(todoCount), time)).toHaveLength(
      expectedCount,
    );
  });

  test('overdue to-dos take no slot', () => {
    const reminders = planReminders(
      buildTodos(130),
      createTimeContext('16:09'),
    );

    expect(reminders).toHaveLength(60);
    expect(reminders[0].id).toBe('todo-71');
  });
});

describe('next occurrences', () => {
  test('the id is the to-do id and the time', () => {
    const reminders = planReminders([buildDailyTodo('15:00')], time);

    expect(reminders.map(({ id }) => id)).toEqual([
      'todo-1',
      ...[14, 15, 16, 17, 18, 19].map(
        day => `todo-1:${parseLocalTime(`2027-01-${day} 15:00`)}`,
      ),
    ]);
  });

  test('a repeat that was ignored for days still has its coming ones', () => {
    const reminders = planReminders([buildDailyTodo('2027-01-03 09:00')], time);

    expect(listTimes(reminders)).toEqual(
      [14, 15, 16, 17, 18, 19].map(day => `2027-01-${day} 09:00`),
    );
  });

  test('further ones take only the slots that follow-up alerts leave', () => {
    const todo = buildDailyTodo('15:00', { realertIntervalMinutes: 5 });

    expect(listTimes(planReminders([todo], time)).at(-1)).toBe(
      '2027-01-14 15:00',
    );
  });

  test.each([
    [19, 1],
    [20, 0],
    [25, 0],
  ])(
    '%d of them leave %d of the 20 extra slots to follow-up alerts',
    (repeatCount, expectedCount) => {
      const todos = [
        buildTodoDueAt('15:00', { realertIntervalMinutes: 5 }),
        ...buildDailyTodos(repeatCount),
      ];

      const extras = listExtras(planReminders(todos, time));

      expect(extras).toHaveLength(20);
      expect(extras.filter(({ todoId }) => todoId === 'todo-1')).toHaveLength(
        expectedCount,
      );
    },
  );
});

describe('follow-up alerts', () => {
  test('keep to the interval from the due time', () => {
    const todo = buildTodoDueAt('12:10', { realertIntervalMinutes: 30 });

    expect(listTimes(planReminders([todo], time)).slice(0, 2)).toEqual([
      '14:10',
      '14:40',
    ]);
  });

  test('name the due time, and only the last says that it is the last', () => {
    const todo = buildTodoDueAt('15:00', { realertIntervalMinutes: 5 });

    expect(planReminders([todo], time).map(({ body }) => body)).toEqual([
      'Due 3:00 PM',
      ...Array(19).fill('Due 3:00 PM · Still open'),
      'Due 3:00 PM · Last alert',
    ]);
  });

  test('a series that the limit of 60 shortens still names its last alert', () => {
    const todos = [
      buildTodoDueAt('14:30', { id: 'alerting', realertIntervalMinutes: 30 }),
      ...buildTodos(70),
    ];

    const reminders = planReminders(todos, time);

    expect(reminders).toHaveLength(60);
    expect(listExtras(reminders).map(({ body }) => body)).toEqual([
      'Due 2:30 PM · Still open',
      'Due 2:30 PM · Last alert',
    ]);
  });

  test('end before the next occurrence', () => {
    const repeat = startRepeat(
      { unit: 'hour', interval: 1, weekdays: [] },
      parseLocalTime('15:00'),
      NEW_YORK,
    );
    const todo = buildTodoDueAt('15:00', {
      repeat,
      realertIntervalMinutes: 30,
    });

    expect(listTimes(planReminders([todo], time))).toEqual([
      '15:00',
      '15:30',
      '16:00',
      '17:00',
      '18:00',
      '19:00',
      '20:00',
      '21:00',
    ]);
  });

  test('are shared equally', () => {
    const extras = listExtras(
      planReminders(buildTodos(2, { realertIntervalMinutes: 5 }), time),
    );

    expect(extras.filter(({ todoId }) => todoId === 'todo-2')).toHaveLength(10);
  });

  test('go to the five to-dos that are due nearest to now', () => {
    const todos = buildTodos(20, { realertIntervalMinutes: 5 });

    const extras = listExtras(planReminders(todos, createTimeContext('15:11')));

    expect(new Set(extras.map(({ todoId }) => todoId))).toEqual(
      new Set(['todo-10', 'todo-11', 'todo-12', 'todo-13', 'todo-14']),
    );
  });

  test('follow the latest occurrence of an ignored repeat, ahead of later to-dos', () => {
    const todos = [
      buildDailyTodo('2027-01-03 13:58', {
        id: 'pills',
        realertIntervalMinutes: 5,
      }),
      ...buildTodos(6, { realertIntervalMinutes: 5 }),
    ];

    expect(planReminders(todos, time)[0]).toMatchObject({
      todoId: 'pills',
      dueAt: parseLocalTime('14:03'),
      scheduledDueAt: parseLocalTime('13:58'),
    });
  });
});
