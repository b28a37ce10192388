import type { RepeatRule } from '../repeat';

export interface TimePhrase {
  dueAtMs: number;
  repeatRule: RepeatRule | null;
  /** The recognized words as typed. Separate parts of the text are joined by a space. */
  matchedText: string;
  /** The text without the recognized words, or the whole trimmed text if nothing else would remain. */
  remainingText: string;
}
