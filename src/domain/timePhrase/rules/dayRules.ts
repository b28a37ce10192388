import { parseDate, parseDayOfMonth } from '../chronoFields';
import { UNRESOLVABLE, type TimeFields, type TokenRule } from '../token';
import {
  MERIDIEM,
  MONTH,
  NUMBER,
  TOMORROW,
  UNAMBIGUOUS_WEEKDAY,
  WEEKDAY,
  parseNumber,
  parseWeekday,
} from '../vocabulary';
import { parsePeriod } from './clockRules';

const PREPOSITION = '(?:(?:on|by) )';
const ORDINAL =
  '(?:\\d{1,2}(?:st|nd|rd|th)|(?:(?:twenty|thirty)[\\s-])?(?:first|second|third|' +
  '(?:four|fif|six|seven|eigh|nin|ten|eleven|twelf|[a-z]{3,5}teen|twentie|thirtie)th))';
const DAY_OF_MONTH = `(?:${ORDINAL}|\\d{1,2})`;
const YEAR = '(?:,? (20\\d\\d))?';

function createDayOffset(count: number): TimeFields {
  return { relativeDay: { kind: 'offset', count, unit: 'day' } };
}

function parseWeekdayName([name = '']: string[]): TimeFields {
  return { weekday: parseWeekday(name) };
}

/** "3/4" is 4 March in the US and 3 April in Britain, so it has no clear reading. */
function parseNumericDate([first, second, year]: string[]): TimeFields {
  const month = Math.min(Number(first), Number(second));
  const dayOfMonth = Math.max(Number(first), Number(second));
  return dayOfMonth > 12 || dayOfMonth === month
    ? parseDate(`${month}/${dayOfMonth}${year && `/${year}`}`)
    : UNRESOLVABLE;
}

export const DAY_RULES: TokenRule[] = [
  {
    role: 'standalone',
    pattern: '(?:by |later )?today',
    parseFields: () => createDayOffset(0),
  },
  {
    role: 'standalone',
    pattern: `(?:by )?${TOMORROW}`,
    parseFields: () => createDayOffset(1),
  },
  {
    role: 'standalone',
    pattern: `(?:by )?(?:the )?day after ${TOMORROW}`,
    parseFields: () => createDayOffset(2),
  },
  {
    role: 'standalone',
    pattern:
      '(?:by |later )?(?:tonight|tonite|this (morning|afternoon|evening|eve))',
    parseFields: ([name = '']) => ({
      ...createDayOffset(0),
      period: parsePeriod(name),
    }),
  },
  {
    role: 'attributive',
    pattern: `(?:${PREPOSITION}?this (?:coming )?|${PREPOSITION}|(?=${UNAMBIGUOUS_WEEKDAY}))(${WEEKDAY})(?: this week)?`,
    parseFields: parseWeekdayName,
  },
  { role: 'dependent', pattern: '(sun)', parseFields: parseWeekdayName },
  {
    role: 'attributive',
    pattern: `${PREPOSITION}?next (${WEEKDAY})`,
    parseFields: captures => ({
      ...parseWeekdayName(captures),
      weekdayModifier: 'next',
    }),
  },
  {
    role: 'attributive',
    pattern: '(?:by |of )?next week',
    parseFields: () => ({ weekdayModifier: 'nextWeek' }),
  },
  {
    role: 'dependent',
    pattern: `(?:in )?(a|${NUMBER}) weeks?(?: from)?(?= (?:on )?(?:today|${TOMORROW}|${WEEKDAY})\\b)`,
    parseFields: ([count = '']) => ({ extraWeekCount: parseNumber(count) }),
  },
  {
    role: 'attributive',
    pattern: '(?:this|(?:at|on|over) the) weekend',
    parseFields: () => ({ relativeDay: { kind: 'weekend' } }),
  },
  {
    role: 'attributive',
    pattern:
      '(?:(?:at|by|on) )?(?:the )?(?:end|last day) of (?:the |this )?month',
    parseFields: () => ({ relativeDay: { kind: 'monthEnd' } }),
  },
  {
    role: 'attributive',
    pattern: `${PREPOSITION}?(?:the )?(${DAY_OF_MONTH})(?: of |\\s?)(${MONTH})${YEAR}`,
    parseFields: ([day, month, year]) => parseDate(`${day} ${month} ${year}`),
  },
  {
    role: 'attributive',
    pattern: `${PREPOSITION}?(${MONTH})\\.?\\s?(?:the )?(${DAY_OF_MONTH})(?!\\s?${MERIDIEM}(?![a-z]))${YEAR}`,
    parseFields: ([month, day, year]) => parseDate(`${day} ${month} ${year}`),
  },
  {
    role: 'attributive',
    pattern: `${PREPOSITION}?(20\\d\\d-\\d\\d-\\d\\d)`,
    parseFields: ([date = '']) => parseDate(date),
  },
  {
    // Without a preposition, "24/7" and sizes in sixteenths of an inch are not dates.
    role: 'attributive',
    pattern: `(?:${PREPOSITION}|(?!24/7|\\d+/16(?!/)))([0-3]?\\d)/([0-3]?\\d)(?:/((?:20)?\\d\\d))?`,
    parseFields: parseNumericDate,
  },
  {
    role: 'attributive',
    pattern: `${PREPOSITION}?([0-3]?\\d)[.-]([0-3]?\\d)[.-](20\\d\\d)`,
    parseFields: parseNumericDate,
  },
  {
    role: 'attributive',
    pattern: `(?:${PREPOSITION}the |(?<=due )the |(?:the )?(?=\\w+ of the month)|on (?=\\d))(${ORDINAL})(?: of (?:the|this) month)?`,
    parseFields: ([ordinal = '']) => parseDayOfMonth(ordinal),
  },
  {
    role: 'dependent',
    pattern: `(?:the |(?=\\d|first of))(${ORDINAL})`,
    parseFields: ([ordinal = '']) => parseDayOfMonth(ordinal),
  },
];
