/** Separates the reminder's time from times that describe the to-do's subject. */
import {
  createWordSet,
  followsDeterminer,
  getNextWord,
  getPrecedingWord,
  precedesNoun,
  startsClause,
} from './context';
import { getSpanText, type Token } from './token';

/** "Cake for Saturday", "move the meeting to 3pm", "notes from Monday". */
const DESCRIBING_PREPOSITIONS = createWordSet(
  'for to from of about re since until till til after before than except not last',
);

/** These introduce a fact: "closed on Monday". */
const STATEMENT_WORDS = createWordSet(
  'was were happened said free available closed',
);

/** These introduce a number that is not an hour: "priced at 5", "Psalm 23:10". */
const QUANTITY_WORDS = createWordSet(
  'priced valued rated capped set stuck look looking volume ratio scale score',
  'psalm psalms verse chapter genesis proverbs romans corinthians',
);

/** After these, "on" introduces a topic: "work on Monday slides". */
const TOPIC_WORDS = createWordSet('work working focus comment feedback update');

/** Things that are named by their time: "cancel Friday 3pm meeting". */
const EVENT_NOUNS = createWordSet(
  'meeting appointment appt booking reservation slot class lesson session shift',
  'train flight bus ferry delivery alarm',
);

const NAMED_DAY =
  /^(?:(?:black|good|tgi) fri|cyber mon|easter (?:sun|mon)|palm sun|ash wed|(?:shrove|pancake|taco) tue)/i;
const TITLE_WORD = /\b(?:Days?|Hours|Minutes|Midnight|Daily|Weekly|Monthly)\b/;
const CHANGE_BY_AMOUNT =
  /\b(?:increase|decrease|reduce|raise|lower|shorten|extend|multiply|divide)\b/i;
const VERSE_REFERENCE = /\b(?:read|study) [a-z]+ \d\d?:\d\d$/i;
const OWN_PREPOSITION = /^(?:(?:at|on|in|by|every)\s|@)/i;
const FULL_WEEKDAY = /^[a-z]{3,6}day$/i;

function isQuantity(text: string, token: Token): boolean {
  const { clockTime, ...otherFields } = token.fields;
  if (!clockTime || Object.keys(otherFields).length > 0) {
    return false;
  }
  const phrase = getSpanText(text, token);
  return (
    !/[ap]\.?m/i.test(phrase) &&
    (QUANTITY_WORDS.has(getPrecedingWord(text, token)) ||
      (/^\d/.test(phrase) &&
        VERSE_REFERENCE.test(text.slice(0, token.endIndex))) ||
      (/^by\s\d+$/i.test(phrase) && CHANGE_BY_AMOUNT.test(text)))
  );
}

function isName(text: string, token: Token): boolean {
  const phrase = getSpanText(text, token);
  // A text with every word capitalized also capitalizes the preposition.
  const isTitle =
    TITLE_WORD.test(phrase) &&
    !/^(?:At|In|By|Every)\s/.test(phrase) &&
    !startsClause(text, token);
  return (
    isTitle || NAMED_DAY.test(`${getPrecedingWord(text, token)} ${phrase}`)
  );
}

function followsDescribingWord(text: string, token: Token): boolean {
  const word = getPrecedingWord(text, token);
  // In "get the car seen to on Friday", "to" does not govern the time.
  const isGoverned =
    !OWN_PREPOSITION.test(getSpanText(text, token)) &&
    (followsDeterminer(text, token) || DESCRIBING_PREPOSITIONS.has(word));
  return isGoverned || STATEMENT_WORDS.has(word);
}

function describesNextWord(text: string, token: Token): boolean {
  if (!precedesNoun(text, token)) {
    return false;
  }
  const phrase = getSpanText(text, token);
  if (startsClause(text, token)) {
    // "On Friday dentist" and "3pm dentist", but not "Sunday roast" or "1/2 tablet".
    const isMarkedAsTime = /^(?:at|on|in|by|this|next)\s|\d(?:\s?[ap]m|:)/i;
    return token.role !== 'standalone' && !isMarkedAsTime.test(phrase);
  }
  if (token.role === 'standalone') {
    // A capital inside a sentence starts a title: "watch Tomorrow Never Dies".
    const isTitle = /^[A-Z][a-z]+$/.test(phrase);
    return (
      isTitle ||
      (EVENT_NOUNS.has(getNextWord(text, token)) &&
        !OWN_PREPOSITION.test(phrase))
    );
  }
  return (
    !/^(?:on|next)\s[a-z]+day\b/i.test(phrase) ||
    TOPIC_WORDS.has(getPrecedingWord(text, token))
  );
}

function isReminderTime(text: string, token: Token): boolean {
  return (
    token.role !== 'dependent' &&
    !followsDescribingWord(text, token) &&
    !describesNextWord(text, token) &&
    !isQuantity(text, token) &&
    !isName(text, token)
  );
}

/** Returns the token groups of `text` that state when to remind. */
export function selectReminderTimes(text: string, groups: Token[]): Token[] {
  const selected = groups.filter(group => isReminderTime(text, group));
  const [firstGroup] = groups;
  const [firstSelected] = selected;
  // "Saturday haircut" alone is unclear, but "Saturday haircut at 10" is not today.
  const hasLeadingWeekday =
    firstGroup?.startIndex === 0 &&
    FULL_WEEKDAY.test(getSpanText(text, firstGroup)) &&
    selected.length === 1 &&
    Object.keys(firstSelected?.fields ?? {}).join() === 'clockTime';
  return hasLeadingWeekday ? [firstGroup, ...selected] : selected;
}
