import { safeParse, type GenericSchema } from 'valibot';

/** Returns null when `text` is not JSON or does not match `schema`. */
export function parseJson<T>(
  schema: GenericSchema<unknown, T>,
  text: string,
): T | null {
  try {
    const result = safeParse(schema, JSON.parse(text));
    return result.success ? result.output : null;
  } catch {
    return null;
  }
}
