import type { TimeFields } from './token';

const EXCLUSIVE_FIELD_PAIRS: [keyof TimeFields, keyof TimeFields][] = [
  ['relativeDay', 'date'],
  ['relativeDay', 'weekday'],
  ['durationMs', 'relativeDay'],
  ['durationMs', 'date'],
  ['durationMs', 'weekday'],
  ['durationMs', 'clockTime'],
  ['durationMs', 'period'],
];

/** Returns null if the two state different times, such as two days. */
export function mergeFields(
  left: TimeFields,
  right: TimeFields,
): TimeFields | null {
  const merged = { ...left, ...right };
  const hasConflict =
    Object.entries(left).some(
      ([name, value]) => merged[name as keyof TimeFields] !== value,
    ) || EXCLUSIVE_FIELD_PAIRS.some(pair => pair.every(name => name in merged));
  return hasConflict ? null : merged;
}
