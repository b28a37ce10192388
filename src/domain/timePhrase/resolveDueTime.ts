import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations';
import { getDayNumber, toEpochMs, type TimeZone } from '../localTime';
import type { RepeatRule } from '../repeat';
import { listCandidateDays } from './listCandidateDays';
import type { ClockTime, DayPeriod, TimeFields } from './token';

const DEFAULT_HOURS: Record<DayPeriod, number> = {
  morning: 9,
  afternoon: 15,
  evening: 18,
};
const EARLIEST_BARE_HOUR = 7;
/** An earlier hour of an evening is after midnight: "tonight at 1". */
const EARLIEST_EVENING_HOUR = 4;

function listHours(clockTime: ClockTime, period?: DayPeriod): number[] {
  const { hour, isMeridiemUnknown } = clockTime;
  const amHour = isMeridiemUnknown ? hour % 12 : hour;
  if (period === 'evening' && amHour < EARLIEST_EVENING_HOUR) {
    return [amHour + 24];
  }
  if (!isMeridiemUnknown || period === 'morning') {
    return [hour];
  }
  return period || amHour < EARLIEST_BARE_HOUR
    ? [amHour + 12]
    : [amHour, amHour + 12];
}

/** Lists in ascending order the offsets from midnight that `fields` can mean. */
function listTimesOfDay(fields: TimeFields): number[] {
  const { clockTime, period, repeatRule } = fields;
  if (!clockTime) {
    return [DEFAULT_HOURS[period ?? 'morning'] * HOUR_MS];
  }
  const hours = listHours(clockTime, period);
  // "Every weekday at 9" is in the morning even when it is typed after 09:00.
  const isDailyOrLonger = repeatRule && repeatRule.unit !== 'hour';
  return (isDailyOrLonger ? hours.slice(0, 1) : hours).map(
    hour => hour * HOUR_MS + clockTime.minute * MINUTE_MS,
  );
}

/** "Every Sunday at midnight" is due at 00:00 on Mondays, so its weekdays move by one. */
export function resolveRepeatRule(fields: TimeFields): RepeatRule | null {
  const { repeatRule = null } = fields;
  if (!repeatRule || listTimesOfDay(fields).some(timeMs => timeMs < DAY_MS)) {
    return repeatRule;
  }
  const weekdays = repeatRule.weekdays.map(weekday => (weekday % 7) + 1).sort();
  return { ...repeatRule, weekdays };
}

/** Returns the first instant after `nowMs` that `fields` describes, or null if there is none. */
export function resolveDueTime(
  fields: TimeFields,
  nowMs: number,
  zone: TimeZone,
): number | null {
  const { durationMs, repeatRule, isUnresolvable } = fields;
  if (isUnresolvable || durationMs === 0) {
    return null;
  }
  if (durationMs !== undefined) {
    // A duration can end on a day that the repeat excludes.
    return repeatRule?.weekdays.length ? null : nowMs + durationMs;
  }
  const isOnlyRepeat = repeatRule && Object.keys(fields).length === 1;
  if (isOnlyRepeat && repeatRule.unit === 'hour') {
    return nowMs + repeatRule.interval * HOUR_MS;
  }
  const todayMs = getDayNumber(nowMs, zone) * DAY_MS;
  const timesOfDay = listTimesOfDay(fields);
  return (
    listCandidateDays(fields, todayMs)
      .flatMap(dayMs => timesOfDay.map(timeMs => dayMs + timeMs))
      .map(wallTimeMs => toEpochMs(wallTimeMs, zone))
      .find(epochMs => epochMs > nowMs) ?? null
  );
}
