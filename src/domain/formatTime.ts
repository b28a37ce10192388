import { MINUTE_MS } from './durations';
import {
  getDayNumber,
  toCalendarDate,
  toWallTime,
  type TimeContext,
} from './localTime';

const DAY_NAMES_BY_OFFSET: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** Formats the local date of `epochMs` with a dayjs `template`. */
export function formatDate(
  epochMs: number,
  { zone }: TimeContext,
  template: string,
): string {
  return toCalendarDate(toWallTime(epochMs, zone)).format(template);
}

/** The number of local days from today to `epochMs`. */
export function getDayOffset(
  epochMs: number,
  { nowMs, zone }: TimeContext,
): number {
  return getDayNumber(epochMs, zone) - getDayNumber(nowMs, zone);
}

function isCurrentYear(epochMs: number, { nowMs, zone }: TimeContext): boolean {
  const getYear = (instantMs: number) =>
    new Date(toWallTime(instantMs, zone)).getUTCFullYear();
  return getYear(epochMs) === getYear(nowMs);
}

/** "2:45 PM" or "14:45". */
export function formatClockTime(
  epochMs: number,
  { zone, is24Hour }: TimeContext,
): string {
  // Each sync formats every reminder and widget label, so this avoids dayjs's template parsing.
  const wallTime = new Date(toWallTime(epochMs, zone));
  const hour = wallTime.getUTCHours();
  const minutes = String(wallTime.getUTCMinutes()).padStart(2, '0');
  return is24Hour
    ? `${String(hour).padStart(2, '0')}:${minutes}`
    : `${hour % 12 || 12}:${minutes} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "Today", "Tomorrow", "Yesterday", "Fri, Mar 19" or "Fri, Mar 19, 2028". */
export function formatDay(epochMs: number, time: TimeContext): string {
  return (
    DAY_NAMES_BY_OFFSET[getDayOffset(epochMs, time)] ??
    formatDate(
      epochMs,
      time,
      isCurrentYear(epochMs, time) ? 'ddd, MMM D' : 'ddd, MMM D, YYYY',
    )
  );
}

/** "Today, 2:45 PM". */
export function formatDayAndTime(epochMs: number, time: TimeContext): string {
  return `${formatDay(epochMs, time)}, ${formatClockTime(epochMs, time)}`;
}

/** "2:45 PM" for today, otherwise the day as well. */
export function formatDueTime(epochMs: number, time: TimeContext): string {
  return getDayOffset(epochMs, time) === 0
    ? formatClockTime(epochMs, time)
    : formatDayAndTime(epochMs, time);
}

/** "in 25 min" or "50 min ago". Null when more than an hour away. */
export function formatRelativeTime(
  epochMs: number,
  nowMs: number,
): string | null {
  const minutes =
    Math.floor(epochMs / MINUTE_MS) - Math.floor(nowMs / MINUTE_MS);
  const distance = Math.abs(minutes);
  if (distance > 60) {
    return null;
  }
  if (distance === 0) {
    return 'now';
  }
  const duration = formatMinutes(distance);
  return minutes > 0 ? `in ${duration}` : `${duration} ago`;
}

/** "15 min" or "2 h". */
export function formatMinutes(minutes: number): string {
  return minutes % 60 === 0 ? `${minutes / 60} h` : `${minutes} min`;
}

/** "Today 6:00 PM", "Wed 9:00 AM" within a week, otherwise "Mar 19". */
export function formatWidgetTime(epochMs: number, time: TimeContext): string {
  const dayOffset = getDayOffset(epochMs, time);
  if (dayOffset < -1 || dayOffset > 6) {
    const template = isCurrentYear(epochMs, time) ? 'MMM D' : 'MMM D, YYYY';
    return formatDate(epochMs, time, template);
  }
  const day =
    DAY_NAMES_BY_OFFSET[dayOffset] ?? formatDate(epochMs, time, 'ddd');
  return `${day} ${formatClockTime(epochMs, time)}`;
}

/** "2:45 PM", "9:00 AM tomorrow" or "9:00 AM on Friday, March 19". */
export function formatSpokenTime(epochMs: number, time: TimeContext): string {
  const clockTime = formatClockTime(epochMs, time);
  switch (getDayOffset(epochMs, time)) {
    case 0:
      return clockTime;
    case 1:
      return `${clockTime} tomorrow`;
    default: {
      const template = isCurrentYear(epochMs, time)
        ? 'dddd, MMMM D'
        : 'dddd, MMMM D, YYYY';
      return `${clockTime} on ${formatDate(epochMs, time, template)}`;
    }
  }
}
