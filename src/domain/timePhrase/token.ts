import type { RepeatRule } from '../repeat';

export type DayPeriod = 'morning' | 'afternoon' | 'evening';

export interface ClockTime {
  /** 0 to 24, where 24 is the midnight that ends the day. */
  hour: number;
  minute: number;
  /** True for "at 5", which can be 05:00 or 17:00. */
  isMeridiemUnknown: boolean;
}

export interface CalendarDate {
  dayOfMonth: number;
  /** 1 to 12. */
  month: number | null;
  year: number | null;
}

export type RelativeDay =
  | { kind: 'offset'; count: number; unit: 'day' | 'week' | 'month' | 'year' }
  | { kind: 'weekend' }
  | { kind: 'monthEnd' };

/** What a phrase states, independent of the current time and zone. */
export interface TimeFields {
  durationMs?: number;
  relativeDay?: RelativeDay;
  date?: CalendarDate;
  /** An ISO weekday, 1 (Monday) to 7. */
  weekday?: number;
  /** "Next Friday" or "Friday next week". */
  weekdayModifier?: 'next' | 'nextWeek';
  /** Weeks added to the day, as in "a week on Friday". */
  extraWeekCount?: number;
  clockTime?: ClockTime;
  period?: DayPeriod;
  repeatRule?: RepeatRule;
  /** The words state a time that is ambiguous, past or not representable. */
  isUnresolvable?: true;
}

/**
 * The context in which a token states the reminder time.
 *
 * - `standalone`: any ("tomorrow").
 * - `attributive`: not before a noun, which it would describe ("Sunday roast").
 * - `dependent`: only next to another token ("sun 10am").
 * - `suffix`: only after another token ("Friday night", but not "movie night").
 */
export type TokenRole = 'standalone' | 'attributive' | 'dependent' | 'suffix';

export interface TextSpan {
  startIndex: number;
  endIndex: number;
}

export interface Token extends TextSpan {
  role: TokenRole;
  fields: TimeFields;
}

export interface TokenRule {
  role: TokenRole;
  /** The source of a lowercase regular expression. A space matches any run of whitespace. */
  pattern: string;
  /** `captures` holds the lowercase capture groups, with '' for an unmatched one. */
  parseFields(captures: string[]): TimeFields;
}

export const UNRESOLVABLE: TimeFields = { isUnresolvable: true };

export function getSpanText(text: string, span: TextSpan): string {
  return text.slice(span.startIndex, span.endIndex);
}
