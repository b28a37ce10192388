import {
  MAX_REPEAT_INTERVAL,
  MONDAY_TO_FRIDAY,
  REPEAT_UNITS,
  type RepeatUnit,
} from '../../repeat';
import { UNRESOLVABLE, type TimeFields, type TokenRule } from '../token';
import {
  MONTH,
  NUMBER,
  WEEKDAY,
  parseNumber,
  parseWeekday,
} from '../vocabulary';
import { parsePeriod } from './clockRules';

const EVERY = '(?:every|each) ';
const LIST_SEPARATOR = '(?:,? (?:and|&) |\\s?[,/&+]\\s?| )';
const WEEKDAY_LIST = `${WEEKDAY}s?(?:${LIST_SEPARATOR}${WEEKDAY}s?){0,6}`;
const WORKWEEK = 'mon(?:day)?(?:\\s?[-–]\\s?| (?:to|through|thru) )fri(?:day)?';
const WEEKDAY_NAME = new RegExp(WEEKDAY, 'g');
const SATURDAY_AND_SUNDAY = [6, 7];

const ADVERB_INTERVALS: Record<string, [number, RepeatUnit]> = {
  hourly: [1, 'hour'],
  daily: [1, 'day'],
  everyday: [1, 'day'],
  weekly: [1, 'week'],
  fortnightly: [2, 'week'],
  monthly: [1, 'month'],
  quarterly: [3, 'month'],
  yearly: [1, 'year'],
  annually: [1, 'year'],
};

function createRepeat(
  interval: number,
  unit: RepeatUnit,
  weekdays: number[] = [],
): TimeFields {
  return interval >= 1 && interval <= MAX_REPEAT_INTERVAL
    ? { repeatRule: { unit, interval, weekdays } }
    : UNRESOLVABLE;
}

function parseInterval(text: string): number {
  return text === 'other' ? 2 : parseNumber(text || '1');
}

function parseUnitRepeat([count = '', unitText]: string[]): TimeFields {
  const interval = parseInterval(count);
  if (unitText === 'fortnight') {
    return createRepeat(2 * interval, 'week');
  }
  if (unitText === 'quarter') {
    return createRepeat(3 * interval, 'month');
  }
  const unit = REPEAT_UNITS.find(name => name[0] === unitText?.[0]);
  return unit ? createRepeat(interval, unit) : UNRESOLVABLE;
}

function parseWeekdayRepeat([count = '', list = '']: string[]): TimeFields {
  const weekdays = new Set(list.match(WEEKDAY_NAME)?.map(parseWeekday));
  return createRepeat(
    parseInterval(count),
    'week',
    Array.from(weekdays).sort(),
  );
}

export const REPEAT_RULES: TokenRule[] = [
  {
    role: 'standalone',
    pattern: `(?:once )?${EVERY}(?:single )?(?:(other|${NUMBER})\\s?)?(h|hr|hour|day|wk|week|fortnight|month|quarter|year)s?`,
    parseFields: parseUnitRepeat,
  },
  {
    role: 'attributive',
    pattern: 'once (an?) (hour|day|week|fortnight|month|quarter|year)',
    parseFields: parseUnitRepeat,
  },
  {
    role: 'attributive',
    pattern: `(?:once )?(${Object.keys(ADVERB_INTERVALS).join('|')})`,
    parseFields: ([adverb = '']) => {
      const interval = ADVERB_INTERVALS[adverb];
      return interval ? createRepeat(...interval) : UNRESOLVABLE;
    },
  },
  {
    role: 'standalone',
    pattern: `${EVERY}(?:(other) )?(morning|afternoon|evening|night)`,
    parseFields: ([count = '', name = '']) => ({
      ...createRepeat(parseInterval(count), 'day'),
      period: parsePeriod(name),
    }),
  },
  {
    role: 'attributive',
    pattern: 'nightly',
    parseFields: () => ({ ...createRepeat(1, 'day'), period: 'evening' }),
  },
  {
    role: 'standalone',
    pattern: `(?:${EVERY}(?:(other|${NUMBER}) )?(?:weeks? on )?|weekly on )(${WEEKDAY_LIST})`,
    parseFields: parseWeekdayRepeat,
  },
  {
    role: 'attributive',
    pattern: `(?:on )?(?=[a-z]{3,6}days\\b)(${WEEKDAY_LIST})`,
    parseFields: ([list = '']) => parseWeekdayRepeat(['1', list]),
  },
  {
    role: 'standalone',
    pattern: `${EVERY}(?:(?:week|work|working|business)\\s?day|${WORKWEEK})`,
    parseFields: () => createRepeat(1, 'week', [...MONDAY_TO_FRIDAY]),
  },
  {
    role: 'attributive',
    pattern: '(?:on )?(?:weekdays|weekday(?= (?:morning|evening)s))',
    parseFields: () => createRepeat(1, 'week', [...MONDAY_TO_FRIDAY]),
  },
  {
    role: 'dependent',
    pattern: WORKWEEK,
    parseFields: () => createRepeat(1, 'week', [...MONDAY_TO_FRIDAY]),
  },
  {
    role: 'attributive',
    pattern: `${EVERY}weekend|(?:on|at) weekends`,
    parseFields: () => createRepeat(1, 'week', [...SATURDAY_AND_SUNDAY]),
  },
  {
    // The date that follows is a token of its own.
    role: 'dependent',
    pattern: `every(?= (?:${MONTH} \\d|\\d\\d?(?:st|nd|rd|th)? (?:of )?${MONTH}\\b))`,
    parseFields: () => createRepeat(1, 'year'),
  },
  {
    role: 'dependent',
    pattern:
      'every(?= (?:\\d\\d?(?:st|nd|rd|th)|first)(?: of the month| at |$))',
    parseFields: () => createRepeat(1, 'month'),
  },
];
