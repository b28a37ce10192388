import { is } from 'valibot';
import { buildDailyTodo } from '../../test/support/buildTodos';
import { instantSchema, recordSchema } from './schemas';

test.each([
  ['2027-01-31T23:59:59.999Z', true],
  ['2028-02-29T00:00:00.000Z', true],
  ['2027-02-29T00:00:00.000Z', false],
  ['2027-02-31T00:00:00.000Z', false],
  ['2027-04-31T00:00:00.000Z', false],
  ['2027-13-01T00:00:00.000Z', false],
  ['2027-01-13T24:00:00.000Z', false],
  // These would sort incorrectly among the stored strings.
  ['2027-01-13T19:00:00Z', false],
  ['2027-01-13T14:00:00.000-05:00', false],
])('%s is an instant: %s', (text, expected) => {
  expect(is(instantSchema, text)).toBe(expected);
});

describe('recordSchema', () => {
  const todo = buildDailyTodo('09:00');

  test.each([
    { id: '' },
    { id: 'todo:1' },
    { text: '' },
    { status: 'archived' },
    { snoozeCount: -1 },
    { snoozeCount: 1.5 },
    { realertIntervalMinutes: 0 },
  ])('refuses a to-do with %j', changes => {
    expect(is(recordSchema, { ...todo, ...changes })).toBe(false);
  });

  test.each([
    [{ interval: 0 }, false],
    [{ interval: 99 }, true],
    [{ interval: 100 }, false],
    [{ unit: 'minute' }, false],
    [{ unit: 'week', weekdays: [1, 7] }, true],
    [{ unit: 'week', weekdays: [0] }, false],
    [{ unit: 'week', weekdays: [8] }, false],
    [{ unit: 'week', weekdays: [4, 1] }, false],
    [{ unit: 'week', weekdays: [1, 1] }, false],
    [{ anchorMs: 1, occurrenceMs: 0 }, false],
    [{ occurrenceMs: 1e16 }, false],
  ])('a repeat with %j is valid: %s', (changes, expected) => {
    expect(
      is(recordSchema, { ...todo, repeat: { ...todo.repeat, ...changes } }),
    ).toBe(expected);
  });
});
