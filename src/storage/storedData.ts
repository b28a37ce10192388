/** The keys and values of the stored format. See docs/formats.md. */
import * as v from 'valibot';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import type { TodoRecord } from '../domain/todo';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { parseJson } from '../utils/parseJson';
import { recordSchema, settingsSchema } from './schemas';

const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';
const SETTINGS_KEY = 'settings';
const DELETE_ALL_KEY = 'deleteAllPending';
const APPLIED_COMMANDS_KEY = 'appliedCommandIds';
const RECORD_KEY_PREFIX = 'todo:';

/** Android's SQLite takes 999 keys per call at most. */
const BATCH_SIZE = 500;

export class NewerFormatError extends Error {}

export interface StoredHeader {
  settings: Settings;
  areSettingsUnreadable: boolean;
  isDeleteAllPending: boolean;
  /** Oldest first. */
  appliedCommandIds: string[];
}

export interface StoredRecords {
  records: TodoRecord[];
  unreadableIds: string[];
}

export function splitIntoBatches<T>(items: readonly T[]): T[][] {
  return Array.from(
    { length: Math.ceil(items.length / BATCH_SIZE) },
    (_, index) => items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

/** Reads everything but the to-dos, and writes the format version on first use. */
export async function readHeader(
  storage: KeyValueStorage,
): Promise<StoredHeader> {
  const {
    [FORMAT_VERSION_KEY]: version,
    [SETTINGS_KEY]: settingsText,
    [DELETE_ALL_KEY]: deleteAllMarker,
    [APPLIED_COMMANDS_KEY]: commandIdsText,
  } = await storage.getMany([
    FORMAT_VERSION_KEY,
    SETTINGS_KEY,
    DELETE_ALL_KEY,
    APPLIED_COMMANDS_KEY,
  ]);
  if (!version) {
    await storage.setMany({ [FORMAT_VERSION_KEY]: String(FORMAT_VERSION) });
  } else if (Number(version) !== FORMAT_VERSION) {
    throw new NewerFormatError(
      `Stored formatVersion is ${version}; expected ${FORMAT_VERSION}`,
    );
  }
  const settings = settingsText
    ? parseJson(settingsSchema, settingsText)
    : DEFAULT_SETTINGS;
  return {
    settings: settings ?? DEFAULT_SETTINGS,
    areSettingsUnreadable: settings === null,
    isDeleteAllPending: Boolean(deleteAllMarker),
    appliedCommandIds:
      parseJson(v.array(v.string()), commandIdsText ?? '[]') ?? [],
  };
}

export async function readRecords(
  storage: KeyValueStorage,
): Promise<StoredRecords> {
  const allKeys = await storage.getAllKeys();
  const recordKeys = allKeys.filter(key => key.startsWith(RECORD_KEY_PREFIX));
  const records: TodoRecord[] = [];
  const unreadableIds: string[] = [];
  for (const keys of splitIntoBatches(recordKeys)) {
    const texts = await storage.getMany(keys);
    for (const key of keys) {
      const id = key.slice(RECORD_KEY_PREFIX.length);
      const record = parseJson(recordSchema, texts[key] ?? '');
      if (record?.id === id) {
        records.push(record);
      } else {
        unreadableIds.push(id);
      }
    }
  }
  return { records, unreadableIds };
}

function serializeRecords(records: TodoRecord[]): Record<string, string> {
  return Object.fromEntries(
    records.map(record => [
      RECORD_KEY_PREFIX + record.id,
      JSON.stringify(record),
    ]),
  );
}

/** Writes one batch atomically. */
export function writeRecordBatch(
  storage: KeyValueStorage,
  records: TodoRecord[],
): Promise<void> {
  return storage.setMany(serializeRecords(records));
}

/** Writes a command's records atomically with the ids that mark it as applied. */
export function writeCommandResult(
  storage: KeyValueStorage,
  records: TodoRecord[],
  appliedCommandIds: string[],
): Promise<void> {
  return storage.setMany({
    ...serializeRecords(records),
    [APPLIED_COMMANDS_KEY]: JSON.stringify(appliedCommandIds),
  });
}

export function removeRecordBatch(
  storage: KeyValueStorage,
  ids: string[],
): Promise<void> {
  return storage.removeMany(ids.map(id => RECORD_KEY_PREFIX + id));
}

export function writeSettings(
  storage: KeyValueStorage,
  settings: Settings,
): Promise<void> {
  return storage.setMany({ [SETTINGS_KEY]: JSON.stringify(settings) });
}

export function writeDeleteAllMarker(storage: KeyValueStorage): Promise<void> {
  return storage.setMany({ [DELETE_ALL_KEY]: 'true' });
}

export function removeDeleteAllMarker(storage: KeyValueStorage): Promise<void> {
  return storage.removeMany([DELETE_ALL_KEY]);
}
