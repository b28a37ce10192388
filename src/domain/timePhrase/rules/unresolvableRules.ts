import { UNRESOLVABLE, type TokenRule } from '../token';
import { MONTH, NUMBER, WEEKDAY } from '../vocabulary';

const NTH = '(?:first|second|third|fourth|last|[1-4](?:st|nd|rd|th))';
const UNIT = '(?:min|minute|hour|day|week|month)s?';

function createRule(role: TokenRule['role'], pattern: string): TokenRule {
  return { role, pattern, parseFields: () => UNRESOLVABLE };
}

/**
 * Times that have no single reading or that a repeat cannot represent. They are
 * matched so that "next month at 5pm" is refused rather than read as today.
 */
export const UNRESOLVABLE_RULES: TokenRule[] = [
  createRule(
    'attributive',
    `yesterday|last (?:night|week|weekend|month|year|${WEEKDAY})`,
  ),
  createRule(
    'attributive',
    `next (?:weekend|month|year)|(?:the )?(?:week|${WEEKDAY}) after next|${WEEKDAY} week`,
  ),
  createRule('attributive', `in (?:${MONTH}|(?:a few|several) ${UNIT})`),
  createRule(
    'attributive',
    `(?:on )?(?:christmas|xmas|new year['’]?s|boxing|valentine['’]?s) (?:day|eve)`,
  ),
  createRule(
    'standalone',
    `every (?:(?:${NUMBER}\\s?)?min(?:ute)?s?|half(?: an)? hour|few ${UNIT}|${NTH} (?:${WEEKDAY}|${UNIT}))`,
  ),
  createRule(
    'standalone',
    `(?:on |every )?(?:the )?(?:${NTH} ${WEEKDAY} (?:of|in) (?:(?:the|every|each) month|${MONTH})|(?:end|last day) of (?:every|each|next) month)`,
  ),
  createRule(
    'attributive',
    `(?:on )?${WEEKDAY}(?:\\s?[-–/]\\s?| (?:to|through|thru|until|and|or) )${WEEKDAY}`,
  ),
  createRule(
    'standalone',
    `(?:twice|${NUMBER} times) (?:daily|weekly|an? ${UNIT})`,
  ),
  createRule('suffix', `(?:except|but not)(?: on)? (?:${WEEKDAY}|weekend)s?`),
  createRule(
    'suffix',
    '[ecmp][sd]t|cet|utc|gmt|bst|cest|ist|aest|eastern|central time|pacific|ago|earlier',
  ),
];
