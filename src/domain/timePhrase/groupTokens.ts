import { followsDeterminer } from './context';
import { mergeFields } from './mergeFields';
import type { Token } from './token';

const CONNECTOR =
  /^\.?,?\s*(?:(?:[-–—]|of|(?:starting|beginning)(?: from)?|from)\s*)?$/i;

function joinTokens(text: string, left: Token, right: Token): Token | null {
  const gap = text.slice(left.endIndex, right.startIndex);
  const fields = CONNECTOR.test(gap) && mergeFields(left.fields, right.fields);
  if (!fields) {
    return null;
  }
  const roles = [left.role, right.role];
  const hasDayAndClockTime =
    fields.clockTime &&
    (fields.weekday || fields.date || fields.relativeDay || fields.repeatRule);
  const isStandalone = roles.includes('standalone') || hasDayAndClockTime;
  return {
    startIndex: left.startIndex,
    endIndex: right.endIndex,
    role: isStandalone ? 'standalone' : 'attributive',
    fields,
  };
}

/** "The sun" is not a day, so it must not join the "at 3pm" that follows. */
function canStartGroup(text: string, token: Token): boolean {
  return token.role === 'dependent'
    ? !followsDeterminer(text, token)
    : token.role !== 'suffix';
}

/** Joins adjacent tokens that state one time, such as "Friday" and "at 5". */
export function groupTokens(text: string, tokens: Token[]): Token[] {
  const groups: Token[] = [];
  for (const token of tokens) {
    const previous = groups[groups.length - 1];
    const joined = previous && joinTokens(text, previous, token);
    if (joined) {
      groups[groups.length - 1] = joined;
    } else if (canStartGroup(text, token)) {
      groups.push(token);
    }
  }
  return groups;
}
