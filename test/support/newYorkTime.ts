/**
 * Times for tests, in the fake phone's default zone. A time without a date is
 * on its default day, Wednesday 13 January 2027.
 */
import type { TimeContext, TimeZone } from '../../src/domain/localTime';
import { getUtcOffsetMinutes } from '../fakes/getUtcOffsetMinutes';

const DEFAULT_DATE = '2027-01-13';

const formatter = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'America/New_York',
  dateStyle: 'short',
  timeStyle: 'short',
});

export function createZone(name: string): TimeZone {
  return { getUtcOffsetMinutes: epochMs => getUtcOffsetMinutes(epochMs, name) };
}

export const NEW_YORK = createZone('America/New_York');

/** Returns "17:00" on the default day, otherwise "2027-01-14 09:00". */
export function formatLocalTime(instant: number | string): string {
  return formatter.format(new Date(instant)).replace(`${DEFAULT_DATE} `, '');
}

/** Takes the forms that `formatLocalTime` returns, with optional seconds. */
export function parseLocalTime(text: string): number {
  const dateTime = text.includes(' ')
    ? text.replace(' ', 'T')
    : `${DEFAULT_DATE}T${text}`;
  const standardMs = Date.parse(`${dateTime}-05:00`);
  const isDaylightTime = NEW_YORK.getUtcOffsetMinutes(standardMs) === -240;
  return isDaylightTime ? Date.parse(`${dateTime}-04:00`) : standardMs;
}

export function toInstant(localTime: string): string {
  return new Date(parseLocalTime(localTime)).toISOString();
}

export function createTimeContext(
  localTime = '14:00',
  overrides: Partial<TimeContext> = {},
): TimeContext {
  const nowMs = parseLocalTime(localTime);
  return { nowMs, zone: NEW_YORK, is24Hour: false, ...overrides };
}
