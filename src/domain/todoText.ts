export const MAX_TEXT_LENGTH = 500;

/** Counts the Unicode code points of `text` after trimming. */
export function getTextLength(text: string): number {
  return [...text.trim()].length;
}

export function isValidText(text: string): boolean {
  // A code point is one or two UTF-16 code units, so most text needs no count.
  const unitCount = text.trim().length;
  if (unitCount === 0 || unitCount > 2 * MAX_TEXT_LENGTH) {
    return false;
  }
  return unitCount <= MAX_TEXT_LENGTH || getTextLength(text) <= MAX_TEXT_LENGTH;
}

/** Returns the stored form of `text`. Throws when it is empty or too long. */
export function toTodoText(text: string): string {
  if (!isValidText(text)) {
    throw new RangeError(
      `text has ${getTextLength(text)} code points; expected 1 to ${MAX_TEXT_LENGTH}`,
    );
  }
  return text.trim();
}
