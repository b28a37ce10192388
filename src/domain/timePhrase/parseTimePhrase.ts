import type { TimeZone } from '../localTime';
import { MAX_TEXT_LENGTH } from '../todoText';
import { groupTokens } from './groupTokens';
import { mergeFields } from './mergeFields';
import { removeSpans } from './removeSpans';
import { resolveDueTime, resolveRepeatRule } from './resolveDueTime';
import { selectReminderTimes } from './selectReminderTimes';
import type { TimePhrase } from './TimePhrase';
import { getSpanText, type TimeFields } from './token';
import { tokenizeText } from './tokenize';

/** The longest text that can be saved, if each code point takes two UTF-16 units. */
const MAX_TEXT_UNIT_COUNT = 2 * MAX_TEXT_LENGTH;

/**
 * Finds the reminder time in a to-do's English text. Returns null unless the
 * text states exactly one clear time after `nowMs`.
 */
export function parseTimePhrase(
  text: string,
  nowMs: number,
  zone: TimeZone,
): TimePhrase | null {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_TEXT_UNIT_COUNT) {
    return null;
  }
  const groups = selectReminderTimes(
    trimmedText,
    groupTokens(trimmedText, tokenizeText(trimmedText)),
  );
  const fields = groups.reduce<TimeFields | null>(
    (merged, group) => merged && mergeFields(merged, group.fields),
    {},
  );
  if (groups.length === 0 || fields === null) {
    return null;
  }
  const dueAtMs = resolveDueTime(fields, nowMs, zone);
  if (dueAtMs === null) {
    return null;
  }
  const remainingText = removeSpans(trimmedText, groups);
  return {
    dueAtMs,
    repeatRule: resolveRepeatRule(fields),
    matchedText: groups.map(group => getSpanText(trimmedText, group)).join(' '),
    remainingText: /^[!?]*$/.test(remainingText) ? trimmedText : remainingText,
  };
}

// Regular expressions are compiled on first use. This moves that cost from a keystroke to the module load.
tokenizeText('on 3 March at 8:30am');
