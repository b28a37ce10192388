import { useEffect, useMemo, useState } from 'react';
import {
  loadTimePhraseParser,
  type TimePhraseParser,
} from '../domain/loadTimePhraseParser';
import type { TimePhrase } from '../domain/timePhrase/TimePhrase';
import { isValidText } from '../domain/todoText';
import { usePhone } from './usePhone';

/** Loading blocks the JavaScript thread briefly, so the sheet and keyboard go first. */
const LOAD_DELAY_MS = 250;

/** Finds a time in `text`. A relative time counts from the last keystroke. */
export function useTimePhrase(
  text: string,
  isEnabled: boolean,
): TimePhrase | null {
  const { clock } = usePhone();
  const [parse, setParse] = useState<TimePhraseParser | null>(null);
  // Text that is already typed must not be saved before its time is recognized.
  const loadDelayMs = text === '' ? LOAD_DELAY_MS : 0;

  useEffect(() => {
    if (!isEnabled || parse) {
      return;
    }
    const timer = setTimeout(() => {
      loadTimePhraseParser().then(
        parser => setParse(() => parser),
        error => console.warn('The time phrase parser failed to load', error),
      );
    }, loadDelayMs);
    return () => clearTimeout(timer);
  }, [isEnabled, parse, loadDelayMs]);

  return useMemo(
    () =>
      isEnabled && parse && isValidText(text)
        ? parse(text, clock.getCurrentEpochMs(), clock)
        : null,
    [isEnabled, parse, text, clock],
  );
}
