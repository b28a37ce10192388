import { formatRealertInterval, formatRepeat } from './formatRepeat';

test.each([
  ['hour', 1, [], 'Hourly'],
  ['day', 1, [], 'Daily'],
  ['month', 3, [], 'Every 3 months'],
  ['week', 1, [1, 2, 3, 4, 5], 'Weekdays'],
  ['week', 1, [1, 7], 'Weekly on Mon, Sun'],
  ['week', 2, [1, 2, 3, 4, 5], 'Every 2 weeks on Mon, Tue, Wed, Thu, Fri'],
])(
  'unit %s, interval %d and weekdays %j read "%s"',
  (unit, interval, weekdays, expected) => {
    expect(formatRepeat({ unit, interval, weekdays })).toBe(expected);
  },
);

test.each([
  [null, 'Off'],
  [5, 'Every 5 min'],
  [60, 'Every 1 h'],
])('an alert-again interval of %s reads "%s"', (intervalMinutes, expected) => {
  expect(formatRealertInterval(intervalMinutes)).toBe(expected);
});
