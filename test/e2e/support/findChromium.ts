import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `CHROMIUM_PATH`, or else the path of the first Chromium on `PATH`. */
export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap(name =>
        PATH.split(path.delimiter).map(directory => path.join(directory, name)),
      );
  const executablePath = candidates.find(existsSync);
  if (executablePath === undefined) {
    throw new Error(
      CHROMIUM_PATH
        ? `CHROMIUM_PATH is "${CHROMIUM_PATH}", which does not exist.`
        : 'The browser tests need Chromium. Put "chromium" on PATH, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}
