/**
 * Conversions between instants and wall time.
 *
 * Hermes keeps its first time zone after the phone's zone changes, so no code
 * reads local time from `Date` or `Intl`. A wall time is the local date and
 * time encoded as epoch milliseconds as if they were UTC. Every day is 24 hours
 * long on that scale.
 */
import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';

dayjs.extend(utc);

export interface TimeZone {
  getUtcOffsetMinutes(epochMs: number): number;
}

/** The current time, and what is needed to show a time to the user. */
export interface TimeContext {
  nowMs: number;
  zone: TimeZone;
  is24Hour: boolean;
}

export function toWallTime(epochMs: number, zone: TimeZone): number {
  return epochMs + zone.getUtcOffsetMinutes(epochMs) * MINUTE_MS;
}

/** A nonexistent wall time moves forward. A repeated one takes its first occurrence. */
export function toEpochMs(wallTimeMs: number, zone: TimeZone): number {
  const [earlierCandidate, laterCandidate] = [
    wallTimeMs - zone.getUtcOffsetMinutes(wallTimeMs - DAY_MS) * MINUTE_MS,
    wallTimeMs - zone.getUtcOffsetMinutes(wallTimeMs + DAY_MS) * MINUTE_MS,
  ];
  const isAfterTransition =
    earlierCandidate !== laterCandidate &&
    toWallTime(earlierCandidate, zone) !== wallTimeMs &&
    toWallTime(laterCandidate, zone) === wallTimeMs;
  return isAfterTransition ? laterCandidate : earlierCandidate;
}

/** The number of local days since 1 January 1970. */
export function getDayNumber(epochMs: number, zone: TimeZone): number {
  return Math.floor(toWallTime(epochMs, zone) / DAY_MS);
}

/** The instant of `hour` o'clock on the local day `dayOffset` days after `epochMs`. */
export function getLocalHourMs(
  epochMs: number,
  zone: TimeZone,
  { dayOffset, hour }: { dayOffset: number; hour: number },
): number {
  const dayNumber = getDayNumber(epochMs, zone) + dayOffset;
  return toEpochMs(dayNumber * DAY_MS + hour * HOUR_MS, zone);
}

export function getNextMidnightMs(epochMs: number, zone: TimeZone): number {
  return getLocalHourMs(epochMs, zone, { dayOffset: 1, hour: 0 });
}

/** A dayjs value whose calendar fields are those of `wallTimeMs`. */
export function toCalendarDate(wallTimeMs: number): Dayjs {
  return dayjs.utc(wallTimeMs);
}

/** The stored form of an instant. These strings sort in time order. */
export function toIsoString(epochMs: number): string {
  return new Date(epochMs).toISOString();
}
