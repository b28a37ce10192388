/** The text of a backup file. See docs/formats.md. */
import * as v from 'valibot';
import type { Backup, BackupTodo } from '../domain/backup';
import type { Settings } from '../domain/settings';
import type { Todo } from '../domain/todo';
import { backupTodoSchema, instantSchema, preferencesSchema } from './schemas';

export const MAX_BACKUP_MEGABYTES = 50;

const BACKUP_FORMAT = 'jotbell-backup';
const BACKUP_VERSION = 1;

export type BackupProblem =
  | { cause: 'tooLarge' | 'unreadable' | 'empty' | 'notUtf8' }
  | { cause: 'foreign' | 'truncated' | 'newerVersion' }
  /** `path` is the dotted path of the first invalid value, such as "todos.3.dueAt". */
  | { cause: 'invalidValue'; path: string };

/** How every exported file starts, without its whitespace. */
const FILE_PREFIX = `{"format":"${BACKUP_FORMAT}"`;

/** UTF-16 text that was decoded as UTF-8 has a NUL beside each ASCII character. */
const UTF16_FORMAT_NAME = [...BACKUP_FORMAT].join('\0');

/** Decoding puts U+FFFD in place of bytes that are not UTF-8. */
const REPLACEMENT_CHARACTER = '\ufffd';

const headerSchema = v.object({ format: v.literal(BACKUP_FORMAT) });

const newerVersionSchema = v.object({
  version: v.pipe(v.number(), v.gtValue(BACKUP_VERSION)),
});

const backupSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  exportedAt: instantSchema,
  settings: preferencesSchema,
  todos: v.array(backupTodoSchema),
});

export function serializeBackup(
  todos: readonly Todo[],
  settings: Settings,
  exportedAt: string,
): string {
  // Parsing drops every field that the backup schema does not name.
  const content = v.parse(backupSchema, {
    version: BACKUP_VERSION,
    exportedAt,
    settings,
    todos,
  });
  const text = JSON.stringify({ format: BACKUP_FORMAT, ...content }, null, 2);
  // The escape keeps a to-do's own U+FFFD distinct from a decoding error.
  return text.replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
}

function diagnoseInvalidJson(text: string): BackupProblem {
  if (text === '') {
    return { cause: 'empty' };
  }
  if (text.includes(UTF16_FORMAT_NAME)) {
    return { cause: 'notUtf8' };
  }
  const start = text.slice(0, 2 * FILE_PREFIX.length).replace(/\s/g, '');
  const isBackup =
    FILE_PREFIX.startsWith(start) || text.includes(`"${BACKUP_FORMAT}"`);
  return { cause: isBackup ? 'truncated' : 'foreign' };
}

function keepNewestPerId(todos: BackupTodo[]): BackupTodo[] {
  const todosById = new Map<string, BackupTodo>();
  for (const todo of todos) {
    if (todo.updatedAt > (todosById.get(todo.id)?.updatedAt ?? '')) {
      todosById.set(todo.id, todo);
    }
  }
  return [...todosById.values()];
}

export function parseBackup(fileText: string): Backup | BackupProblem {
  // `trim` also removes a byte-order mark.
  const text = fileText.trim();
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return diagnoseInvalidJson(text);
  }
  if (!v.is(headerSchema, json)) {
    return { cause: 'foreign' };
  }
  if (v.is(newerVersionSchema, json)) {
    return { cause: 'newerVersion' };
  }
  if (text.includes(REPLACEMENT_CHARACTER)) {
    return { cause: 'notUtf8' };
  }
  const result = v.safeParse(backupSchema, json, { abortEarly: true });
  if (!result.success) {
    return {
      cause: 'invalidValue',
      path: v.getDotPath(result.issues[0]) ?? '',
    };
  }
  const { exportedAt, settings, todos } = result.output;
  return { exportedAt, settings, todos: keepNewestPerId(todos) };
}
