/**
 * Reads dates and clock times with chrono. chrono computes implied values with
 * the host's `Date`, whose zone can be stale, so only stated values are used.
 */
import { strict } from 'chrono-node/en';
import { UNRESOLVABLE, type TimeFields } from './token';

/** The middle of a leap year, so that chrono accepts 29 February. */
const REFERENCE = { instant: new Date(Date.UTC(2024, 5, 15)), timezone: 0 };

function parseComponents(text: string) {
  const [result] = strict.parse(text, REFERENCE);
  return result?.index === 0 ? result.start : undefined;
}

export function parseDate(text: string): TimeFields {
  const components = parseComponents(text);
  const dayOfMonth = components?.get('day');
  if (!components?.isCertain('day') || !dayOfMonth) {
    return UNRESOLVABLE;
  }
  const year = components.isCertain('year') ? components.get('year') : null;
  return { date: { dayOfMonth, month: components.get('month'), year } };
}

export function parseDayOfMonth(ordinal: string): TimeFields {
  const { date } = parseDate(`${ordinal} July`);
  return date ? { date: { ...date, month: null } } : UNRESOLVABLE;
}

/** Parses a clock time, or the start of a range such as "3-4pm". */
export function parseClockTime(text: string): TimeFields {
  const components = parseComponents(text);
  if (!components?.isCertain('hour')) {
    return UNRESOLVABLE;
  }
  const hour = components.get('hour') ?? 0;
  const minute = components.get('minute') ?? 0;
  const isMeridiemUnknown = hour <= 12 && !/^0|[ap]\.?m/.test(text);
  return { clockTime: { hour, minute, isMeridiemUnknown } };
}
