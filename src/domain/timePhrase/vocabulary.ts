const SMALL_NUMBERS = (
  'one two three four five six seven eight nine ten eleven twelve thirteen ' +
  'fourteen fifteen sixteen seventeen eighteen nineteen'
).split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const WEEKDAY_PREFIXES = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

const DIGIT_WORD = SMALL_NUMBERS.slice(0, 9).join('|');
const NUMBER_WORD = `(?:${TENS.join('|')})(?:[\\s-](?:${DIGIT_WORD}))?|${SMALL_NUMBERS.join('|')}`;

export const NUMBER = `(?:\\d{1,3}|${NUMBER_WORD})`;
export const HOUR = `(?:1[0-2]|[1-9]|${SMALL_NUMBERS.slice(0, 12).join('|')})`;
export const MERIDIEM = '(?:[ap]\\.m\\.?|[ap]m)';

/** Omits "sun", which is more often the ordinary word. */
export const UNAMBIGUOUS_WEEKDAY =
  '(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|weds?|thu(?:rs?)?|fri|sat)';
export const WEEKDAY = `(?:${UNAMBIGUOUS_WEEKDAY}|sun)`;
export const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|' +
  'sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
export const TOMORROW = '(?:tomm?orr?ow|tmrw?|tmw|tomoz|2moro)';

/** Parses a match of `NUMBER`, or "a" or "an". */
export function parseNumber(text: string): number {
  return text.split(/[\s-]+/).reduce((sum, word) => sum + parseWord(word), 0);
}

function parseWord(word: string): number {
  if (word === 'a' || word === 'an') {
    return 1;
  }
  if (TENS.includes(word)) {
    return (TENS.indexOf(word) + 2) * 10;
  }
  return SMALL_NUMBERS.includes(word)
    ? SMALL_NUMBERS.indexOf(word) + 1
    : Number(word);
}

/** Returns the ISO weekday of a match of `WEEKDAY`. */
export function parseWeekday(name: string): number {
  return WEEKDAY_PREFIXES.indexOf(name.slice(0, 3)) + 1;
}
