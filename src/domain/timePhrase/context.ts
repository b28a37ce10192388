/** Classifies the words on both sides of a span. */
import type { TextSpan } from './token';

export function createWordSet(...lines: string[]): Set<string> {
  return new Set(lines.join(' ').split(' '));
}

const DETERMINERS = createWordSet('the a an my our your their some');

/** A time before one of these does not describe a noun. */
const FUNCTION_WORDS = createWordSet(
  'at in on to for w with without about re regarding from by near over via and or but so then',
  'before after until till if when while unless because as is i we please pls ok okay',
  "the my your our don't dont do need must remember remind asap again too instead latest",
);

const TASK_VERBS = createWordSet(
  'ask book bring buy call cancel change charge check clean collect cook drop email',
  'feed fetch file finish fix get give go grab leave mail make meet message mow order',
  'pack pay phone pick post print put renew return ring see send start submit take',
  'tell text turn visit walk wash water write',
);

/** Longer than any listed word, and short enough to keep the end-anchored search cheap. */
const CONTEXT_LENGTH = 24;

function getPrecedingText(text: string, { startIndex }: TextSpan): string {
  return text.slice(Math.max(0, startIndex - CONTEXT_LENGTH), startIndex);
}

export function getPrecedingWord(text: string, span: TextSpan): string {
  const match = /([a-z'’]+) +$/i.exec(getPrecedingText(text, span));
  return match?.[1]?.toLowerCase() ?? '';
}

export function followsDeterminer(text: string, span: TextSpan): boolean {
  return DETERMINERS.has(getPrecedingWord(text, span));
}

export function startsClause(text: string, span: TextSpan): boolean {
  return /(?:^|[\n.,;:!?(–—-]|remind me) *$/i.test(
    getPrecedingText(text, span),
  );
}

export function getNextWord(text: string, span: TextSpan): string {
  const match = /^ +([\w'’]+)/.exec(text.slice(span.endIndex));
  return match?.[1]?.toLowerCase().replace('’', "'") ?? '';
}

export function precedesNoun(text: string, span: TextSpan): boolean {
  const word = getNextWord(text, span);
  // A verb needs an object: "Friday call Sam" is a task, "Friday call" a noun phrase.
  const isVerb =
    TASK_VERBS.has(word) && /^ +\w+ +\w/.test(text.slice(span.endIndex));
  return word !== '' && !isVerb && !FUNCTION_WORDS.has(word);
}
