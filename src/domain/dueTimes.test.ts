import {
  createTimeContext,
  parseLocalTime,
} from '../../test/support/newYorkTime';
import {
  getDefaultDueAtMs,
  getPresetDueAtMs,
  listPostponePresets,
} from './dueTimes';

describe('getDefaultDueAtMs', () => {
  test.each([
    ['2027-01-13T19:00:00.000Z', '2027-01-13T19:15Z'],
    ['2027-01-13T19:00:00.001Z', '2027-01-13T19:16Z'],
    ['2027-01-13T19:00:59.999Z', '2027-01-13T19:16Z'],
    // New York's repeated hour.
    ['2027-11-07T06:30:20.000Z', '2027-11-07T06:46Z'],
  ])('at %s is %s', (now, expected) => {
    expect(getDefaultDueAtMs(Date.parse(now))).toBe(Date.parse(expected));
  });
});

describe('getPresetDueAtMs', () => {
  test.each([
    ['in15Minutes', '14:00:20', '14:15:20'],
    ['in1Hour', '14:00:20', '15:00:20'],
    ['in1Hour', '2027-03-14 01:30', '2027-03-14 03:30'],
    ['thisEvening', '14:00', '18:00'],
    ['tomorrow', '22:30', '2027-01-14 09:00'],
    ['tomorrow', '2027-01-14 00:20', '2027-01-15 09:00'],
    ['tomorrow', '2027-12-31 23:59', '2028-01-01 09:00'],
  ])('%s at %s is %s', (preset, now, expected) => {
    expect(getPresetDueAtMs(preset, createTimeContext(now))).toBe(
      parseLocalTime(expected),
    );
  });

  test.each([
    ['2027-03-13 22:30', '2027-03-14T13:00Z'],
    ['2027-11-06 22:30', '2027-11-07T14:00Z'],
  ])('tomorrow at %s crosses a clock change to %s', (now, expected) => {
    expect(getPresetDueAtMs('tomorrow', createTimeContext(now))).toBe(
      Date.parse(expected),
    );
  });
});

test.each([
  ['17:59', ['in15Minutes', 'in1Hour', 'thisEvening', 'tomorrow']],
  ['18:00', ['in15Minutes', 'in1Hour', 'tomorrow']],
])('the postpone presets at %s are %j', (now, expected) => {
  expect(listPostponePresets(createTimeContext(now))).toEqual(expected);
});
