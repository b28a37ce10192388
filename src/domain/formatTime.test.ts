import {
  createTimeContext,
  parseLocalTime,
} from '../../test/support/newYorkTime';
import {
  formatClockTime,
  formatDay,
  formatDueTime,
  formatRelativeTime,
  formatSpokenTime,
  formatWidgetTime,
} from './formatTime';

const time = createTimeContext('14:00');

describe('formatClockTime', () => {
  test.each([
    ['00:05', '12:05 AM', '00:05'],
    ['09:00', '9:00 AM', '09:00'],
    ['11:59:59', '11:59 AM', '11:59'],
    ['12:00', '12:00 PM', '12:00'],
    ['23:59', '11:59 PM', '23:59'],
  ])('%s is "%s" or "%s"', (localTime, expected12Hour, expected24Hour) => {
    const epochMs = parseLocalTime(localTime);

    expect(formatClockTime(epochMs, time)).toBe(expected12Hour);
    expect(formatClockTime(epochMs, { ...time, is24Hour: true })).toBe(
      expected24Hour,
    );
  });

  test('uses the UTC offset of the instant, not the current one', () => {
    expect(formatClockTime(Date.parse('2027-03-14T07:30Z'), time)).toBe(
      '3:30 AM',
    );
  });
});

test.each([
  ['2027-01-11 23:59', 'Mon, Jan 11'],
  ['2027-01-12 23:59', 'Yesterday'],
  ['00:00', 'Today'],
  ['23:59', 'Today'],
  ['2027-01-14 00:00', 'Tomorrow'],
  ['2027-12-31 23:59', 'Fri, Dec 31'],
  ['2028-01-01 00:00', 'Sat, Jan 1, 2028'],
])('formatDay of %s is "%s"', (localTime, expected) => {
  expect(formatDay(parseLocalTime(localTime), time)).toBe(expected);
});

test.each([
  ['18:00', '6:00 PM'],
  ['2027-01-14 09:00', 'Tomorrow, 9:00 AM'],
])('formatDueTime of %s is "%s"', (localTime, expected) => {
  expect(formatDueTime(parseLocalTime(localTime), time)).toBe(expected);
});

test.each([
  ['12:59', null],
  ['13:10', '50 min ago'],
  ['14:00:30', 'now'],
  ['14:01', 'in 1 min'],
  ['15:00', 'in 1 h'],
  ['15:01', null],
])('formatRelativeTime of %s at 14:00 is %j', (localTime, expected) => {
  expect(formatRelativeTime(parseLocalTime(localTime), time.nowMs)).toBe(
    expected,
  );
});

test.each([
  ['2027-01-11 09:00', 'Jan 11'],
  ['2027-01-12 09:00', 'Yesterday 9:00 AM'],
  ['2027-01-19 09:00', 'Tue 9:00 AM'],
  ['2027-01-20 09:00', 'Jan 20'],
  ['2028-01-20 09:00', 'Jan 20, 2028'],
])('formatWidgetTime of %s is "%s"', (localTime, expected) => {
  expect(formatWidgetTime(parseLocalTime(localTime), time)).toBe(expected);
});

test.each([
  ['2027-01-15 09:00', '9:00 AM on Friday, January 15'],
  ['2028-01-15 09:00', '9:00 AM on Saturday, January 15, 2028'],
])('formatSpokenTime of %s is "%s"', (localTime, expected) => {
  expect(formatSpokenTime(parseLocalTime(localTime), time)).toBe(expected);
});
