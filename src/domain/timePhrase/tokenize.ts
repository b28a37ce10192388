import { CLOCK_RULES } from './rules/clockRules';
import { DAY_RULES } from './rules/dayRules';
import { DURATION_RULES } from './rules/durationRules';
import { REPEAT_RULES } from './rules/repeatRules';
import { UNRESOLVABLE_RULES } from './rules/unresolvableRules';
import type { TextSpan, Token, TokenRule } from './token';

/** A text with more tokens is a schedule, not one time. The limit also bounds the work per keystroke. */
const MAX_TOKEN_COUNT = 12;

/** A token is not part of a longer word, number, possessive, address or link. */
const TOKEN_START = "(?<![\\w\\u00c0-\\u024f#$£€/@]|\\w[-'’.]|\\d[:,])";
const TOKEN_END = "(?![\\w\\u00c0-\\u024f%°]|[-'’./@]\\w|[:,]\\d\\d)";

const COMPILED_RULES = [
  ...REPEAT_RULES,
  ...DURATION_RULES,
  ...DAY_RULES,
  ...CLOCK_RULES,
  ...UNRESOLVABLE_RULES,
].map(rule => ({
  rule,
  regExp: new RegExp(
    `${TOKEN_START}(?:${rule.pattern.replace(/ /g, '\\s+')})${TOKEN_END}`,
    'g',
  ),
}));

interface RuleMatch extends TextSpan {
  rule: TokenRule;
  captures: (string | undefined)[];
}

/** Lowercases ASCII only, which keeps every index. In mixed case, "SAT" is the exam. */
function normalizeCase(text: string): string {
  const isMixedCase = /[a-z]/.test(text);
  return text.replace(/[A-Z]+/g, word =>
    isMixedCase && word === 'SAT' ? word : word.toLowerCase(),
  );
}

function findMatches(text: string): RuleMatch[] {
  return COMPILED_RULES.flatMap(({ rule, regExp }) =>
    Array.from(text.matchAll(regExp), match => ({
      rule,
      captures: match.slice(1),
      startIndex: match.index,
      endIndex: match.index + match[0].length,
    })),
  );
}

/** Of overlapping matches, keeps the leftmost, then the longest, then the earliest rule. */
function removeOverlaps(matches: RuleMatch[]): RuleMatch[] {
  const longestByStart = new Map<number, RuleMatch>();
  for (const match of matches) {
    if (
      match.endIndex > (longestByStart.get(match.startIndex)?.endIndex ?? 0)
    ) {
      longestByStart.set(match.startIndex, match);
    }
  }
  const sorted = Array.from(longestByStart.values()).sort(
    (left, right) => left.startIndex - right.startIndex,
  );
  const selected: RuleMatch[] = [];
  let endIndex = 0;
  for (const match of sorted) {
    if (match.startIndex >= endIndex) {
      selected.push(match);
      endIndex = match.endIndex;
    }
  }
  return selected;
}

/** Finds, in order, the words of `text` that can state a time. */
export function tokenizeText(text: string): Token[] {
  const matches = removeOverlaps(findMatches(normalizeCase(text)));
  if (matches.length > MAX_TOKEN_COUNT) {
    return [];
  }
  return matches.map(({ rule, captures, startIndex, endIndex }) => ({
    startIndex,
    endIndex,
    role: rule.role,
    fields: rule.parseFields(captures.map(capture => capture ?? '')),
  }));
}
