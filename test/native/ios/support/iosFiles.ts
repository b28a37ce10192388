import plist from '@expo/plist';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../support/projectDirectory';

// Every path in these checks is relative to this directory.
export const IOS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'ios');

export const TARGET_NAMES = ['Jotbell', 'JotbellWidgets'] as const;

export type TargetName = (typeof TARGET_NAMES)[number];

export function readIosFile(filePath: string): string {
  return readFileSync(path.join(IOS_DIRECTORY, filePath), 'utf8');
}

export function readPlist(filePath: string): Record<string, unknown> {
  return plist.parse(readIosFile(filePath)) as Record<string, unknown>;
}

/** Returns the sorted paths under `directories` that end in `extension`. */
export function listFiles(directories: string[], extension: string): string[] {
  return directories
    .flatMap(directory =>
      readdirSync(path.join(IOS_DIRECTORY, directory), {
        recursive: true,
        encoding: 'utf8',
      }).map(filePath => path.join(directory, filePath)),
    )
    .filter(filePath => filePath.endsWith(extension))
    .sort();
}

/** A target owns the directory that has its name, and shares `Shared`. */
export function listTargetFiles(
  targetName: TargetName,
  extension: string,
): string[] {
  return listFiles([targetName, 'Shared'], extension);
}

/** Returns the first capture group of every match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
}
