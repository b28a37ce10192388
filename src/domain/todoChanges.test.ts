import { buildTodo } from '../../test/support/buildTodo';
import { buildDailyTodo, DAILY } from '../../test/support/buildTodos';
import { createTimeContext, toInstant } from '../../test/support/newYorkTime';
import { completeTodo, editTodo } from './todoChanges';

const time = createTimeContext('14:00');

describe('editTodo', () => {
  test('changes only the given fields and updatedAt', () => {
    const todo = buildDailyTodo('15:00', {
      snoozeCount: 2,
      calendarEventId: 'event-1',
    });

    expect(editTodo(todo, { text: ' Tea ' }, time)).toEqual({
      ...todo,
      text: 'Tea',
      updatedAt: toInstant('14:00'),
    });
  });

  test('a new rule starts at the due time', () => {
    const { repeat } = editTodo(buildTodo(), { repeatRule: DAILY }, time);

    expect(repeat).toEqual(buildDailyTodo('15:00').repeat);
  });

  test('a changed rule keeps the time of day from before a snooze', () => {
    const snoozedTodo = buildDailyTodo('09:00', { dueAt: toInstant('09:57') });

    const todo = editTodo(
      snoozedTodo,
      { repeatRule: { ...DAILY, interval: 2 } },
      time,
    );

    expect(completeTodo(todo, 'record-1', time)[0].dueAt).toBe(
      toInstant('2027-01-15 09:00'),
    );
  });

  test('a null rule ends the series', () => {
    expect(
      editTodo(buildDailyTodo('15:00'), { repeatRule: null }, time).repeat,
    ).toBeNull();
  });
});
