import { parseClockTime } from '../chronoFields';
import type { DayPeriod, TimeFields, TokenRule } from '../token';
import { HOUR, MERIDIEM, NUMBER, parseNumber } from '../vocabulary';

const PREPOSITION =
  '(?:(?:at|by) (?:around |about )?|(?:around|before) |after (?=\\d)|@\\s?)';
const SUFFIX = '(?:\\s?-?ish| sharp)?';
const O_CLOCK = "\\s?o['’]?\\s?clock";
const DIGITAL_TIME = '(?:[01]?\\d|2[0-3]):[0-5]\\d';
const DOTTED_TIME = '(?:[01]?\\d|2[0-3])\\.[0-5]\\d';
const MERIDIEM_TIME = `\\d{1,2}(?:[:.]?[0-5]\\d)?\\s?${MERIDIEM}`;
const NOT_QUANTITY_OR_ADDRESS =
  '(?!\\s?(?:[%°]|percent|point\\b|degrees|dollars|pounds|each\\b(?! (?:day|morning|night|evening))|per\\b)|' +
  '(?: [a-z]+){1,2} (?:st|street|rd|road|ave|avenue|lane|close|place|square)\\b)';

const END_OF_WORKDAY_HOUR = 17;

function createFixedTime(hour: number): TimeFields {
  return { clockTime: { hour, minute: 0, isMeridiemUnknown: false } };
}

export function parsePeriod(name: string): DayPeriod {
  if (name === 'morning' || name === 'am') {
    return 'morning';
  }
  return name === 'afternoon' || name === 'pm' ? 'afternoon' : 'evening';
}

function parseDigits([time = '']: string[]): TimeFields {
  const withSeparator = time.replace(/^(\d{1,2})[.\s]?(\d\d)/, '$1:$2');
  return parseClockTime(withSeparator);
}

function parseSpokenTime(hour: number, minute: number, meridiem: string) {
  return parseClockTime(
    `${hour}:${String(minute).padStart(2, '0')}${meridiem}`,
  );
}

function parseHourAndMinute([hour = '', minute = '', meridiem = '']: string[]) {
  return parseSpokenTime(parseNumber(hour), parseNumber(minute), meridiem);
}

/** Parses "quarter past five", "ten to six" and the British "half five". */
function parseMinutesFromHour(captures: string[]): TimeFields {
  const [amount = '', direction, hourText = '', meridiem = ''] = captures;
  const minuteCount = { half: 30, quarter: 15 }[amount] ?? parseNumber(amount);
  const hour = parseNumber(hourText);
  if (direction !== 'to') {
    return parseSpokenTime(hour, minuteCount, meridiem);
  }
  const oppositeMeridiem = meridiem.startsWith('a') ? 'pm' : 'am';
  return parseSpokenTime(
    hour - 1 || 12,
    60 - minuteCount,
    meridiem && hour === 12 ? oppositeMeridiem : meridiem,
  );
}

export const CLOCK_RULES: TokenRule[] = [
  {
    role: 'standalone',
    pattern: `${PREPOSITION}(${MERIDIEM_TIME}|\\d{1,2} [0-5]\\d\\s?${MERIDIEM}|${DIGITAL_TIME})${SUFFIX}`,
    parseFields: parseDigits,
  },
  {
    role: 'attributive',
    pattern: `(${MERIDIEM_TIME}|(?:[1-9]|[01]\\d|2[0-3]):[0-5][05])${SUFFIX}`,
    parseFields: parseDigits,
  },
  {
    role: 'attributive',
    pattern: `${PREPOSITION}(${DOTTED_TIME}|(?:0\\d|1\\d|2[0-3])(?:00|15|30|45))${SUFFIX}${NOT_QUANTITY_OR_ADDRESS}`,
    parseFields: parseDigits,
  },
  {
    // "John 3:16" and "pay 7.30" have these forms too.
    role: 'dependent',
    pattern: `(${DIGITAL_TIME}|1?\\d\\.(?:15|30|45))`,
    parseFields: parseDigits,
  },
  {
    role: 'suffix',
    pattern: `(?:at )?(${DOTTED_TIME}|[1-9](?:15|30|45))${NOT_QUANTITY_OR_ADDRESS}`,
    parseFields: parseDigits,
  },
  {
    role: 'attributive',
    pattern:
      `(?:(?:at|from|between) )?(\\d{1,2}(?:[:.][0-5]\\d)?(?:\\s?${MERIDIEM})?)` +
      `(?:\\s?[-–]\\s?| (?:to|until|till) |(?<=between \\S{1,7}) and )(${MERIDIEM_TIME}|${DIGITAL_TIME})`,
    parseFields: ([start, end]) => parseClockTime(`${start} - ${end}`),
  },
  {
    role: 'attributive',
    pattern:
      `(?:${PREPOSITION}|(?=\\w+(?: \\w+)?(?:${O_CLOCK}|\\s?${MERIDIEM}|ish)))` +
      `(${HOUR})(?:[\\s-](ten|fifteen|(?:twenty|thirty|forty|fifty)(?:[\\s-]five)?|[0-5][05]))?` +
      `(?:${O_CLOCK})?(?:\\s?(${MERIDIEM}))?${SUFFIX}${NOT_QUANTITY_OR_ADDRESS}`,
    parseFields: parseHourAndMinute,
  },
  {
    role: 'suffix',
    pattern: '(1[0-2]|[1-9])$',
    parseFields: parseHourAndMinute,
  },
  {
    role: 'attributive',
    pattern:
      `(?:${PREPOSITION}|(?=half \\d|(?:half|quarter) (?:past|to)))(?:a )?` +
      `(half|(?:quarter|${NUMBER})(?= (?:past|after|to) ))(?: (past|after|to))? ` +
      `(${HOUR})(?:\\s?(${MERIDIEM}))?`,
    parseFields: parseMinutesFromHour,
  },
  {
    role: 'attributive',
    pattern: `${PREPOSITION}?(?:12\\s?|twelve )?(noon|midday|midnight|lunchtime)`,
    parseFields: ([name]) => createFixedTime(name === 'midnight' ? 24 : 12),
  },
  {
    role: 'attributive',
    pattern: '(?:(?:at|by|before) )?(?:eod|(?:the )?end of (?:the )?day)',
    parseFields: () => createFixedTime(END_OF_WORKDAY_HOUR),
  },
  {
    role: 'attributive',
    pattern: '(?:first thing )?in the (morning|afternoon|evening)',
    parseFields: ([name = '']) => ({ period: parsePeriod(name) }),
  },
  {
    role: 'dependent',
    pattern: 'first thing',
    parseFields: () => ({ period: 'morning' }),
  },
  {
    role: 'suffix',
    pattern: '(?:at )?(morning|afternoon|evening|eve|night|am|pm)s?',
    parseFields: ([name = '']) => ({ period: parsePeriod(name) }),
  },
];
