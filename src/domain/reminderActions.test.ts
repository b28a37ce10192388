import { buildDailyTodo, buildTodoDueAt } from '../../test/support/buildTodos';
import {
  createTimeContext,
  createZone,
  parseLocalTime,
  toInstant,
} from '../../test/support/newYorkTime';
import { applyReminderAction } from './reminderActions';
import { createTombstone } from './todoChanges';

const time = createTimeContext('14:00');

function createEvent(action, scheduledTime) {
  return {
    action,
    todoId: 'todo-1',
    tappedAt: time.nowMs,
    scheduledDueAt: parseLocalTime(scheduledTime),
  };
}

describe.each(['got-it', 'snooze-10'])(
  '%s on the notification of 13:00',
  action => {
    test.each([
      ['missing', undefined],
      ['deleted', createTombstone(buildTodoDueAt('13:00'))],
      ['done', buildTodoDueAt('13:00', { status: 'done' })],
      ['moved to a later time', buildTodoDueAt('13:01')],
      ['moved to an earlier time', buildTodoDueAt('12:59')],
      ['a repeat that has advanced', buildDailyTodo('2027-01-14 13:00')],
      [
        'a repeat that was moved to an earlier time',
        buildDailyTodo('12:00', { updatedAt: toInstant('13:30') }),
      ],
    ])('is ignored when the to-do is %s', (_name, record) => {
      expect(
        applyReminderAction(
          record,
          createEvent(action, '13:00'),
          'record-1',
          time,
        ),
      ).toEqual([]);
    });
  },
);

test("a snooze of an ignored repeat's later occurrence moves the to-do to it", () => {
  const todo = buildDailyTodo('2027-01-12 13:00', { snoozeCount: 3 });

  expect(
    applyReminderAction(
      todo,
      createEvent('snooze-10', '13:00'),
      'record-1',
      time,
    ),
  ).toMatchObject([
    {
      dueAt: toInstant('14:10'),
      snoozeCount: 1,
      repeat: { occurrenceMs: Date.parse('2027-01-13T13:00Z') },
    },
  ]);
});

test('"Got it" completes an occurrence that was scheduled before a zone change', () => {
  const todo = buildDailyTodo('2027-01-12 13:00');
  const timeInLondon = { ...time, zone: createZone('Europe/London') };

  expect(
    applyReminderAction(
      todo,
      createEvent('got-it', '13:00'),
      'record-1',
      timeInLondon,
    ),
  ).toMatchObject([
    { id: 'todo-1', dueAt: '2027-01-14T13:00:00.000Z' },
    { id: 'record-1', status: 'done' },
  ]);
});

test('"Got it" after travel west does not leave the same day\'s occurrence open', () => {
  const todo = buildDailyTodo('2027-01-12 13:00');
  const timeInChicago = { ...time, zone: createZone('America/Chicago') };
  const event = {
    ...createEvent('got-it', '13:00'),
    tappedAt: parseLocalTime('13:05'),
  };

  const [series] = applyReminderAction(todo, event, 'record-1', timeInChicago);

  expect(series.dueAt).toBe('2027-01-14T19:00:00.000Z');
});
