import { DAY_MS, WEEK_MS } from '../durations';
import { toCalendarDate } from '../localTime';
import { getIsoWeekday, type RepeatRule } from '../repeat';
import type { CalendarDate, RelativeDay, TimeFields } from './token';

/** The longest wait for 29 February, and more than the longest for a 31st. */
const MAX_SEARCH_PERIOD_COUNT = 8;

function listRelativeDays(day: RelativeDay, todayMs: number): number[] {
  const today = toCalendarDate(todayMs);
  switch (day.kind) {
    case 'offset':
      return [today.add(day.count, day.unit).valueOf()];
    case 'monthEnd':
      return [today.date(today.daysInMonth()).valueOf()];
    case 'weekend': {
      const saturdayMs = todayMs + (6 - getIsoWeekday(todayMs)) * DAY_MS;
      return [saturdayMs, saturdayMs + DAY_MS];
    }
  }
}

function listDates(date: CalendarDate, todayMs: number): number[] {
  const { dayOfMonth, month, year } = date;
  const today = toCalendarDate(todayMs);
  return Array.from({ length: MAX_SEARCH_PERIOD_COUNT + 1 }, (_, index) =>
    month === null
      ? Date.UTC(today.year(), today.month() + index, dayOfMonth)
      : Date.UTC(year ?? today.year() + index, month - 1, dayOfMonth),
  ).filter(
    dayMs => dayMs >= todayMs && toCalendarDate(dayMs).date() === dayOfMonth,
  );
}

function listWeekdays(
  weekday: number,
  modifier: TimeFields['weekdayModifier'],
  todayMs: number,
): number[] {
  const thisWeekMs = todayMs + (weekday - getIsoWeekday(todayMs)) * DAY_MS;
  if (modifier === undefined) {
    return [thisWeekMs, thisWeekMs + WEEK_MS].filter(dayMs => dayMs >= todayMs);
  }
  // While this week's Friday is later than tomorrow, "next Friday" can mean either one.
  const isAmbiguous = modifier === 'next' && thisWeekMs > todayMs + DAY_MS;
  return isAmbiguous ? [] : [thisWeekMs + WEEK_MS];
}

/** Returns null if `fields` names no day, and an empty list if the day is unclear. */
function listNamedDays(fields: TimeFields, todayMs: number): number[] | null {
  const { relativeDay, date, weekday, weekdayModifier } = fields;
  if (date) {
    // "On the 13th" moves to next month once today's time has passed; "13 January" does not move a year.
    const dayCount = date.month === null && !weekday ? 2 : 1;
    return listDates(date, todayMs)
      .slice(0, dayCount)
      .filter(dayMs => !weekday || getIsoWeekday(dayMs) === weekday);
  }
  if (weekday) {
    return listWeekdays(weekday, weekdayModifier, todayMs);
  }
  if (weekdayModifier) {
    return [];
  }
  return relativeDay ? listRelativeDays(relativeDay, todayMs) : null;
}

/** Lists the days on which a repeat that starts on `startDayMs` can first be due. */
function listRepeatDays(rule: RepeatRule, startDayMs: number): number[] {
  const { unit, interval, weekdays } = rule;
  if (weekdays.length > 0) {
    return Array.from(
      { length: 8 },
      (_, index) => startDayMs + index * DAY_MS,
    ).filter(dayMs => weekdays.includes(getIsoWeekday(dayMs)));
  }
  const nextDayMs =
    unit === 'hour'
      ? startDayMs + DAY_MS
      : toCalendarDate(startDayMs).add(interval, unit).valueOf();
  return [startDayMs, nextDayMs];
}

/**
 * Lists in ascending order the days that `fields` can mean. `todayMs` and the
 * results are the wall times of local midnights.
 */
export function listCandidateDays(
  fields: TimeFields,
  todayMs: number,
): number[] {
  const { repeatRule, extraWeekCount = 0 } = fields;
  const namedDays = listNamedDays(fields, todayMs)?.map(
    dayMs => dayMs + extraWeekCount * WEEK_MS,
  );
  if (!repeatRule) {
    return namedDays ?? [todayMs, todayMs + DAY_MS];
  }
  return (namedDays ?? [todayMs])
    .flatMap(dayMs => listRepeatDays(repeatRule, dayMs))
    .sort((left, right) => left - right);
}
