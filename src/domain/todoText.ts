export const MAX_TEXT_LENGTH = 500;

/** Counts the Unicode code points of `text` after trimming. */
export function getTextLength(text: string): number {
  return [...text.trim()].length;
}

export function isValidText(text: string): boolean {
  const trimmedText = text.trim();
  // A code point is one or two UTF-16 code units, so short text needs no count.
  return trimmedText.length <= MAX_TEXT_LENGTH
    ? trimmedText !== ''
    : getTextLength(trimmedText) <= MAX_TEXT_LENGTH;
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
