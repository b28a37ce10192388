import { HOUR_MS, MINUTE_MS } from '../../durations';
import { UNRESOLVABLE, type TimeFields, type TokenRule } from '../token';
import { NUMBER, parseNumber } from '../vocabulary';

const IN = 'in (?:(?:about|around|another) )?';
const COUNT = `(?:\\d{1,2}\\.\\d{1,2}|${NUMBER}|(?:a )?couple(?: of)?|an?(?=\\s))`;
const HOURS = '\\s?(?:hours?|hrs?|h)';
const MINUTES = '\\s?(?:minutes?|mins?|m)';
const TIME_SUFFIX = "(?:['’]?s? time| from now)?";
const AND_A_HALF = ' and a half';

function parseCount(text: string): number {
  return text.includes('couple') ? 2 : parseNumber(text);
}

function createDuration(hourCount: number, minuteCount: number): TimeFields {
  const durationMs = Math.round(hourCount * HOUR_MS + minuteCount * MINUTE_MS);
  return { durationMs };
}

function parseDayOffset([countText = '', unitText]: string[]): TimeFields {
  const count = parseCount(countText);
  if (!Number.isInteger(count)) {
    return UNRESOLVABLE;
  }
  if (unitText === 'fortnight') {
    return { relativeDay: { kind: 'offset', count: 2 * count, unit: 'week' } };
  }
  const units = ['day', 'week', 'month', 'year'] as const;
  const unit = units.find(name => name[0] === unitText?.[0]);
  return unit ? { relativeDay: { kind: 'offset', count, unit } } : UNRESOLVABLE;
}

/** Creates the rules for "in <amount>" and "<amount> from now". */
function createRules(
  amountPattern: string,
  parseFields: TokenRule['parseFields'],
): TokenRule[] {
  return [
    `${IN}${amountPattern}${TIME_SUFFIX}`,
    `${amountPattern} from now`,
  ].map(pattern => ({ role: 'attributive', pattern, parseFields }));
}

export const DURATION_RULES: TokenRule[] = [
  ...createRules(`(${COUNT})${MINUTES}`, ([minutes = '']) =>
    createDuration(0, parseCount(minutes)),
  ),
  ...createRules(
    `(${COUNT})${HOURS}(?:(?: and |\\s?)(${NUMBER})(?:${MINUTES}|$))?`,
    ([hours = '', minutes = '']) =>
      createDuration(parseCount(hours), parseCount(minutes)),
  ),
  ...createRules(
    `(${COUNT})(?:${AND_A_HALF}${HOURS}|${HOURS}${AND_A_HALF})`,
    ([hours = '']) => createDuration(parseCount(hours), 30),
  ),
  ...createRules(`(?:a )?(?:half|1/2)(?: an?)?${HOURS}`, () =>
    createDuration(0, 30),
  ),
  ...createRules('(?:a )?quarter of an hour', () => createDuration(0, 15)),
  ...createRules(
    `(${COUNT})\\s?(d|day|w|wk|week|fortnight|month|yr|year)s?`,
    parseDayOffset,
  ),
];
