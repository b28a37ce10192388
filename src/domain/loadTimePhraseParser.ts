import type { TimeZone } from './localTime';
import type { TimePhrase } from './timePhrase/TimePhrase';

export type TimePhraseParser = (
  text: string,
  nowMs: number,
  zone: TimeZone,
) => TimePhrase | null;

/** chrono-node is slow to evaluate, so it stays out of the launch. */
export async function loadTimePhraseParser(): Promise<TimePhraseParser> {
  const { parseTimePhrase } = await import('./timePhrase/parseTimePhrase');
  return parseTimePhrase;
}
