import type { TextSpan } from './token';

const SEPARATOR = /[\s.,;:–—-]/;
const DANGLING_CONNECTOR = /\s(?:starting|beginning)$/i;

function splitTrailingSeparator(text: string): [string, string] {
  let index = text.length;
  while (SEPARATOR.test(text.charAt(index - 1))) {
    index -= 1;
  }
  return [text.slice(0, index), text.slice(index)];
}

function splitLeadingSeparator(text: string): [string, string] {
  let index = 0;
  while (SEPARATOR.test(text.charAt(index))) {
    index += 1;
  }
  return [text.slice(0, index), text.slice(index)];
}

/** Joins the texts on both sides of a removed span, keeping one separator. */
function joinTexts(before: string, after: string): string {
  if (/[([]$/.test(before) && /^[)\]]/.test(after)) {
    return joinTexts(before.slice(0, -1), after.slice(1));
  }
  const [leftText, leftSeparator] = splitTrailingSeparator(before);
  const [rightSeparator, right] = splitLeadingSeparator(after);
  const left = leftText.replace(DANGLING_CONNECTOR, '');
  if (left === '' || right === '') {
    return left + right;
  }
  const keepsLeftSeparator =
    /[.\n]/.test(leftSeparator) ||
    /[([]$/.test(left) ||
    (rightSeparator === ' ' && leftSeparator !== '');
  return left + (keepsLeftSeparator ? leftSeparator : rightSeparator) + right;
}

/** Removes the ordered `spans` from `text`, with the punctuation that set them off. */
export function removeSpans(text: string, spans: TextSpan[]): string {
  const segments = spans.map(({ endIndex }, index) =>
    text.slice(endIndex, spans[index + 1]?.startIndex),
  );
  const firstSegment = text.slice(0, spans[0]?.startIndex);
  return [firstSegment, ...segments]
    .reduceRight((after, before) => joinTexts(before, after))
    .trim();
}
