import * as v from 'valibot';
import { getUtcOffsetMinutes } from '../../test/fakes/getUtcOffsetMinutes';

function isTimeZone(timeZone: string): boolean {
  try {
    getUtcOffsetMinutes(0, timeZone);
    return true;
  } catch {
    return false;
  }
}

function createBooleanSchema(name: string, defaultValue: 'true' | 'false') {
  return v.pipe(
    v.optional(
      v.picklist(['true', 'false'], `${name} must be true or false`),
      defaultValue,
    ),
    v.transform(value => value === 'true'),
  );
}

const querySchema = v.object({
  /** Without it the clock follows real time. */
  currentTime: v.optional(
    v.pipe(
      v.string(),
      v.transform(Date.parse),
      v.finite('currentTime must be an ISO instant'),
    ),
  ),
  timeZone: v.optional(
    v.pipe(v.string(), v.check(isTimeZone, 'timeZone must be an IANA name')),
    () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  ),
  platform: v.optional(
    v.picklist(['ios', 'android'], 'platform must be ios or android'),
    'ios',
  ),
  scenario: v.optional(
    v.picklist(
      ['empty', 'sample', 'first-run'],
      'scenario must be empty, sample or first-run',
    ),
    'first-run',
  ),
  showPanel: createBooleanSchema('showPanel', 'true'),
  /** Keeps the status bar and the safe-area insets when the panel is hidden. */
  showStatusBar: createBooleanSchema('showStatusBar', 'false'),
});

export type PreviewQuery = v.InferOutput<typeof querySchema>;

export function parseQuery(search: string) {
  const parameters = Object.fromEntries(new URLSearchParams(search));
  return v.safeParse(querySchema, parameters);
}
