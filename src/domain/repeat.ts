import { DAY_MS, floorToMinute, HOUR_MS, WEEK_MS } from './durations';
import {
  toCalendarDate,
  toEpochMs,
  toWallTime,
  type TimeZone,
} from './localTime';

export const REPEAT_UNITS = ['hour', 'day', 'week', 'month', 'year'] as const;
export const MAX_REPEAT_INTERVAL = 99;
export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

export type RepeatUnit = (typeof REPEAT_UNITS)[number];

export interface RepeatRule {
  unit: RepeatUnit;
  interval: number;
  /** For weeks only: ascending ISO weekdays, 1 (Monday) to 7. Empty means the first occurrence's. */
  weekdays: number[];
}

/**
 * A rule and the position in its series. Both times are wall times, so a series
 * keeps its time of day in any zone. For an hourly rule they are instants.
 */
export interface Repeat extends RepeatRule {
  /** The first occurrence. It keeps the 31st for a series that passes February. */
  anchorMs: number;
  /** The current occurrence, which a snooze does not shift. */
  occurrenceMs: number;
}

export interface Occurrence {
  dueAtMs: number;
  repeat: Repeat;
}

const UTC: TimeZone = { getUtcOffsetMinutes: () => 0 };

/** The longest duration of each unit, so that a period estimate is never too high. */
const MAX_UNIT_MS: Record<RepeatUnit, number> = {
  hour: HOUR_MS,
  day: DAY_MS,
  week: WEEK_MS,
  month: 31 * DAY_MS,
  year: 366 * DAY_MS,
};

function getSeriesZone({ unit }: RepeatRule, zone: TimeZone): TimeZone {
  return unit === 'hour' ? UTC : zone;
}

export function getIsoWeekday(wallTimeMs: number): number {
  return new Date(wallTimeMs).getUTCDay() || 7;
}

export function startRepeat(
  rule: RepeatRule,
  dueAtMs: number,
  zone: TimeZone,
): Repeat {
  const { unit, interval, weekdays } = rule;
  const wallTimeMs = toWallTime(dueAtMs, getSeriesZone(rule, zone));
  const anchorMs = floorToMinute(wallTimeMs);
  return { unit, interval, weekdays, anchorMs, occurrenceMs: anchorMs };
}

export function getOccurrenceDueAtMs(repeat: Repeat, zone: TimeZone): number {
  return toEpochMs(repeat.occurrenceMs, getSeriesZone(repeat, zone));
}

/** Lists the wall times that fall in the period `periodIndex` intervals after the anchor. */
function listPeriodTimes(repeat: Repeat, periodIndex: number): number[] {
  const { unit, interval, weekdays, anchorMs } = repeat;
  const unitCount = periodIndex * interval;
  if (unit === 'month' || unit === 'year') {
    return [toCalendarDate(anchorMs).add(unitCount, unit).valueOf()];
  }
  const periodTimeMs = anchorMs + unitCount * MAX_UNIT_MS[unit];
  if (unit !== 'week' || weekdays.length === 0) {
    return [periodTimeMs];
  }
  const anchorWeekday = getIsoWeekday(anchorMs);
  return weekdays.map(
    weekday => periodTimeMs + (weekday - anchorWeekday) * DAY_MS,
  );
}

/** Returns the first occurrence after both the current one and `afterMs`. */
export function getNextOccurrence(
  repeat: Repeat,
  afterMs: number,
  zone: TimeZone,
): Occurrence {
  const seriesZone = getSeriesZone(repeat, zone);
  const searchStartMs = Math.max(
    repeat.occurrenceMs,
    toWallTime(afterMs, seriesZone),
  );
  const maxPeriodMs = repeat.interval * MAX_UNIT_MS[repeat.unit];
  let periodIndex = Math.floor((searchStartMs - repeat.anchorMs) / maxPeriodMs);
  while (true) {
    for (const occurrenceMs of listPeriodTimes(repeat, periodIndex)) {
      const dueAtMs = toEpochMs(occurrenceMs, seriesZone);
      if (occurrenceMs > repeat.occurrenceMs && dueAtMs > afterMs) {
        return { dueAtMs, repeat: { ...repeat, occurrenceMs } };
      }
    }
    periodIndex += 1;
  }
}

/** Returns the latest occurrence that follows the current one and is due by `untilMs`. */
export function findLatestOccurrence(
  repeat: Repeat,
  untilMs: number,
  zone: TimeZone,
): Occurrence | null {
  // Two periods always contain an occurrence, so the search can skip the rest.
  const searchStartMs =
    untilMs - 2 * repeat.interval * MAX_UNIT_MS[repeat.unit];
  let latest: Occurrence | null = null;
  let next = getNextOccurrence(repeat, searchStartMs, zone);
  while (next.dueAtMs <= untilMs) {
    latest = next;
    next = getNextOccurrence(next.repeat, next.dueAtMs, zone);
  }
  return latest;
}

/** Returns the occurrence, current or later, that is due nearest to `epochMs`. */
export function getNearestOccurrence(
  repeat: Repeat,
  epochMs: number,
  zone: TimeZone,
): Occurrence {
  const previous = findLatestOccurrence(repeat, epochMs, zone) ?? {
    dueAtMs: getOccurrenceDueAtMs(repeat, zone),
    repeat,
  };
  const next = getNextOccurrence(repeat, epochMs, zone);
  return next.dueAtMs - epochMs < epochMs - previous.dueAtMs ? next : previous;
}
