/** Importing this module makes `console.warn` and `console.error` fail the test. */
import { format } from 'node:util';

let messages: string[] = [];
let allowedPattern: RegExp | null = null;

/** Permits the messages that match `pattern` for the rest of the current test. */
export function allowConsoleOutput(pattern: RegExp): void {
  allowedPattern = pattern;
}

beforeEach(() => {
  messages = [];
  allowedPattern = null;
  for (const method of ['warn', 'error'] as const) {
    jest.spyOn(console, method).mockImplementation((...args: unknown[]) => {
      messages.push(format(...args));
    });
  }
});

afterEach(() => {
  expect(messages.filter(text => !allowedPattern?.test(text))).toEqual([]);
});
