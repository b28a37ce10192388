import fc from 'fast-check';
import { createZone, NEW_YORK } from '../../test/support/newYorkTime';
import { DAY_MS, HOUR_MS } from './durations';
import {
  getDayNumber,
  getNextMidnightMs,
  toEpochMs,
  toWallTime,
} from './localTime';

describe('toEpochMs', () => {
  test.each([
    ['before the gap', '2027-03-14T01:59', '2027-03-14T06:59Z'],
    ['at the start of the gap', '2027-03-14T02:00', '2027-03-14T07:00Z'],
    ['in the gap', '2027-03-14T02:30', '2027-03-14T07:30Z'],
    ['after the gap', '2027-03-14T03:00', '2027-03-14T07:00Z'],
    ['in the repeated hour', '2027-11-07T01:30', '2027-11-07T05:30Z'],
    ['after the repeated hour', '2027-11-07T02:00', '2027-11-07T07:00Z'],
  ])('%s, %s is %s', (_name, wallTime, expected) => {
    expect(toEpochMs(Date.parse(`${wallTime}Z`), NEW_YORK)).toBe(
      Date.parse(expected),
    );
  });
});

test('a day without a midnight starts at 01:00', () => {
  const santiago = createZone('America/Santiago');

  expect(
    getNextMidnightMs(Date.parse('2024-09-07T12:00-04:00'), santiago),
  ).toBe(Date.parse('2024-09-08T01:00-03:00'));
});

describe('within two days of a clock change', () => {
  const transitions = [
    ['America/New_York', '2027-03-14T07:00Z'],
    ['America/New_York', '2027-11-07T06:00Z'],
    ['Pacific/Auckland', '2027-09-25T14:00Z'],
    ['Pacific/Auckland', '2027-04-03T14:00Z'],
    // By half an hour.
    ['Australia/Lord_Howe', '2024-10-05T15:30Z'],
    ['Australia/Lord_Howe', '2024-04-06T15:00Z'],
    // At midnight.
    ['America/Santiago', '2024-09-08T04:00Z'],
    ['America/Santiago', '2024-04-07T03:00Z'],
  ];
  const createOffsetArbitrary = radiusMs =>
    fc.integer({ min: -radiusMs, max: radiusMs });
  const instantArbitrary = fc
    .tuple(
      fc.constantFrom(...transitions),
      fc.oneof(
        createOffsetArbitrary(2 * HOUR_MS),
        createOffsetArbitrary(2 * DAY_MS),
      ),
    )
    .map(([[zoneName, instant], offsetMs]) => ({
      zone: createZone(zoneName),
      epochMs: Date.parse(instant) + offsetMs,
      transitionMs: Date.parse(instant),
    }));

  test('a wall time that exists converts to its first occurrence', () => {
    fc.assert(
      fc.property(instantArbitrary, ({ zone, epochMs }) => {
        const wallTimeMs = toWallTime(epochMs, zone);

        const convertedMs = toEpochMs(wallTimeMs, zone);

        expect(toWallTime(convertedMs, zone)).toBe(wallTimeMs);
        expect(convertedMs).toBeLessThanOrEqual(epochMs);
      }),
    );
  });

  test('any wall time stays, or moves forward by the length of the gap', () => {
    fc.assert(
      fc.property(instantArbitrary, ({ zone, epochMs, transitionMs }) => {
        const gapStartMs = toWallTime(transitionMs - 1, zone) + 1;
        const gapEndMs = toWallTime(transitionMs, zone);
        const wallTimeMs = gapStartMs + epochMs - transitionMs;
        const isInGap = wallTimeMs >= gapStartMs && wallTimeMs < gapEndMs;

        const shiftMs =
          toWallTime(toEpochMs(wallTimeMs, zone), zone) - wallTimeMs;

        expect(shiftMs).toBe(isInGap ? gapEndMs - gapStartMs : 0);
      }),
    );
  });

  test('the next midnight is the first instant of the next day', () => {
    fc.assert(
      fc.property(instantArbitrary, ({ zone, epochMs }) => {
        const dayNumber = getDayNumber(epochMs, zone);

        const midnightMs = getNextMidnightMs(epochMs, zone);

        expect(getDayNumber(midnightMs - 1, zone)).toBe(dayNumber);
        expect(getDayNumber(midnightMs, zone)).toBe(dayNumber + 1);
      }),
    );
  });
});
