import fc from 'fast-check';
import {
  epochMsArbitrary,
  repeatRuleArbitrary,
} from '../../test/support/arbitraries';
import {
  formatLocalTime,
  NEW_YORK,
  parseLocalTime,
} from '../../test/support/newYorkTime';
import { findLatestOccurrence, getNextOccurrence, startRepeat } from './repeat';

function createRepeat(rule, localTime) {
  return startRepeat(
    { interval: 1, weekdays: [], ...rule },
    parseLocalTime(localTime),
    NEW_YORK,
  );
}

/** Steps through the occurrences that follow the current one. */
function listOccurrences(repeat, count) {
  let occurrence = { repeat, dueAtMs: 0 };
  return Array.from({ length: count }, () => {
    occurrence = getNextOccurrence(
      occurrence.repeat,
      occurrence.dueAtMs,
      NEW_YORK,
    );
    return occurrence;
  });
}

test.each([
  [
    'every 3 days',
    { unit: 'day', interval: 3 },
    '2027-01-30',
    ['2027-02-02', '2027-02-05'],
  ],
  ['weekly', { unit: 'week' }, '2027-01-14', ['2027-01-21', '2027-01-28']],
  [
    'weekdays from a Thursday',
    { unit: 'week', weekdays: [1, 2, 3, 4, 5] },
    '2027-01-14',
    ['2027-01-15', '2027-01-18'],
  ],
  [
    'Mondays from a Thursday',
    { unit: 'week', weekdays: [1] },
    '2027-01-14',
    ['2027-01-18', '2027-01-25'],
  ],
  [
    'Monday and Sunday of every second week',
    { unit: 'week', interval: 2, weekdays: [1, 7] },
    '2027-01-11',
    ['2027-01-17', '2027-01-25', '2027-01-31'],
  ],
  [
    'every 2 months from the 31st',
    { unit: 'month', interval: 2 },
    '2027-12-31',
    ['2028-02-29', '2028-04-30', '2028-06-30', '2028-08-31'],
  ],
  [
    'yearly from 29 February',
    { unit: 'year' },
    '2028-02-29',
    ['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29'],
  ],
])('%s', (_name, rule, firstDate, expectedDates) => {
  const occurrences = listOccurrences(
    createRepeat(rule, `${firstDate} 09:00`),
    expectedDates.length,
  );

  expect(occurrences.map(({ dueAtMs }) => formatLocalTime(dueAtMs))).toEqual(
    expectedDates.map(date => `${date} 09:00`),
  );
});

test.each([
  [
    'daily 02:30 moves forward only on the day without one',
    'day',
    '2027-03-13 02:30',
    ['2027-03-14T07:30Z', '2027-03-15T06:30Z'],
  ],
  [
    'daily 01:30 occurs once on the day with two',
    'day',
    '2027-11-06 01:30',
    ['2027-11-07T05:30Z', '2027-11-08T06:30Z'],
  ],
  [
    'hourly counts elapsed time through the repeated hour',
    'hour',
    '2027-11-07 00:30',
    ['2027-11-07T05:30Z', '2027-11-07T06:30Z'],
  ],
])('%s', (_name, unit, localTime, expected) => {
  const occurrences = listOccurrences(createRepeat({ unit }, localTime), 2);

  expect(occurrences.map(({ dueAtMs }) => dueAtMs)).toEqual(
    expected.map(Date.parse),
  );
});

describe('for a daily repeat from 10 January 09:00', () => {
  const repeat = createRepeat({ unit: 'day' }, '2027-01-10 09:00');

  test.each([
    ['08:59:59.999', '09:00'],
    ['09:00', '2027-01-14 09:00'],
  ])('the next occurrence after %s is %s', (after, expected) => {
    expect(
      getNextOccurrence(repeat, parseLocalTime(after), NEW_YORK).dueAtMs,
    ).toBe(parseLocalTime(expected));
  });

  test.each([
    ['08:59:59.999', '2027-01-12 09:00'],
    ['09:00', '09:00'],
  ])('the latest occurrence by %s is %s', (until, expected) => {
    expect(
      findLatestOccurrence(repeat, parseLocalTime(until), NEW_YORK).dueAtMs,
    ).toBe(parseLocalTime(expected));
  });

  test('there is no latest occurrence before the second', () => {
    expect(
      findLatestOccurrence(
        repeat,
        parseLocalTime('2027-01-11 08:59'),
        NEW_YORK,
      ),
    ).toBeNull();
  });
});

test('jumping ahead finds the same occurrence as stepping', () => {
  fc.assert(
    fc.property(
      repeatRuleArbitrary,
      epochMsArbitrary,
      fc.integer({ min: 2, max: 30 }),
      (rule, dueAtMs, count) => {
        const repeat = startRepeat(rule, dueAtMs, NEW_YORK);
        const [previous, last] = listOccurrences(repeat, count).slice(-2);

        expect(getNextOccurrence(repeat, last.dueAtMs - 1, NEW_YORK)).toEqual(
          last,
        );
        expect(
          findLatestOccurrence(repeat, last.dueAtMs - 1, NEW_YORK),
        ).toEqual(previous);
      },
    ),
  );
});
