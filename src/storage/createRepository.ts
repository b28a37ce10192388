import { needsCalendarSync } from '../domain/calendar';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import { isTodo, type Todo, type TodoRecord } from '../domain/todo';
import type { RecordChange } from '../domain/undo';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { createSerialQueue } from '../utils/createSerialQueue';
import { loadStoredData } from './loadStoredData';
import {
  NewerFormatError,
  removeRecordBatch,
  splitIntoBatches,
  writeCommandResult,
  writeDeleteAllMarker,
  writeRecordBatch,
  writeSettings,
} from './storedData';

/** A command is delivered again only until native code has removed it. */
const MAX_APPLIED_COMMAND_COUNT = 100;

export type LoadFailure = 'unreadable' | 'newerVersion';

/** Told about each change after storage holds it. */
export interface RepositoryListener {
  onSettingsChanged(settings: Settings, areUnreadable: boolean): void;
  onLoaded(todos: Todo[]): void;
  onLoadFailed(failure: LoadFailure): void;
  onRecordsChanged(changes: RecordChange[]): void;
  onUnreadableCountChanged(unreadableCount: number): void;
}

/**
 * The only writer to storage. Jobs run one at a time, and each loads first if
 * that has not yet succeeded, so nothing is written over unread data.
 */
export interface Repository {
  load(): Promise<void>;
  isLoaded(): boolean;
  getRecord: (id: string) => TodoRecord | undefined;
  isUnreadable(id: string): boolean;
  /** Lists the tombstones, and the to-dos whose event is out of date. */
  listUnsyncedRecords(): TodoRecord[];
  /** `createRecords` runs when the job starts, so it sees the latest records. */
  writeRecords(
    createRecords: () => TodoRecord[],
    onProgress?: (fraction: number) => void,
  ): Promise<RecordChange[]>;
  /** Like `writeRecords`, but does nothing if `commandId` was applied before. */
  applyCommand(
    commandId: string,
    createRecords: () => TodoRecord[],
  ): Promise<void>;
  /** Skips an id whose to-do was restored in the meantime. */
  removeTombstones(ids: string[]): Promise<void>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  deleteAll(): Promise<void>;
}

export function createRepository(
  storage: KeyValueStorage,
  listener: RepositoryListener,
): Repository {
  const enqueue = createSerialQueue();
  const records = new Map<string, TodoRecord>();
  const unsyncedRecords = new Map<string, TodoRecord>();
  let unreadableIds = new Set<string>();
  let settings = DEFAULT_SETTINGS;
  let appliedCommandIds: string[] = [];
  let isLoaded = false;

  function cacheRecord(record: TodoRecord): void {
    records.set(record.id, record);
    if (needsCalendarSync(record)) {
      unsyncedRecords.set(record.id, record);
    } else {
      unsyncedRecords.delete(record.id);
    }
  }

  async function loadRecords(): Promise<void> {
    try {
      const stored = await loadStoredData(storage, header => {
        settings = header.settings;
        appliedCommandIds = header.appliedCommandIds;
        listener.onSettingsChanged(settings, header.areSettingsUnreadable);
      });
      records.clear();
      unsyncedRecords.clear();
      stored.records.forEach(cacheRecord);
      unreadableIds = new Set(stored.unreadableIds);
      isLoaded = true;
      listener.onUnreadableCountChanged(unreadableIds.size);
      listener.onLoaded(stored.records.filter(isTodo));
    } catch (error) {
      listener.onLoadFailed(
        error instanceof NewerFormatError ? 'newerVersion' : 'unreadable',
      );
      throw error;
    }
  }

  function runAfterLoad<T>(job: () => Promise<T>): Promise<T> {
    return enqueue(async () => {
      if (!isLoaded) {
        await loadRecords();
      }
      return job();
    });
  }

  function publishStoredBatch(batch: TodoRecord[]): RecordChange[] {
    const changes = batch.map(after => ({
      before: records.get(after.id),
      after,
    }));
    batch.forEach(cacheRecord);
    listener.onRecordsChanged(changes);
    // An import can replace an unreadable record with a readable copy.
    const repaired = batch.filter(record => unreadableIds.delete(record.id));
    if (repaired.length > 0) {
      listener.onUnreadableCountChanged(unreadableIds.size);
    }
    return changes;
  }

  return {
    load: () => runAfterLoad(() => Promise.resolve()),
    isLoaded: () => isLoaded,
    getRecord: id => records.get(id),
    isUnreadable: id => unreadableIds.has(id),
    listUnsyncedRecords: () => [...unsyncedRecords.values()],

    writeRecords: (createRecords, onProgress) =>
      runAfterLoad(async () => {
        const newRecords = createRecords();
        const changes: RecordChange[] = [];
        for (const batch of splitIntoBatches(newRecords)) {
          await writeRecordBatch(storage, batch);
          changes.push(...publishStoredBatch(batch));
          onProgress?.(changes.length / newRecords.length);
        }
        return changes;
      }),

    applyCommand: (commandId, createRecords) =>
      runAfterLoad(async () => {
        if (appliedCommandIds.includes(commandId)) {
          return;
        }
        const newRecords = createRecords();
        const commandIds = [...appliedCommandIds, commandId].slice(
          -MAX_APPLIED_COMMAND_COUNT,
        );
        await writeCommandResult(storage, newRecords, commandIds);
        appliedCommandIds = commandIds;
        publishStoredBatch(newRecords);
      }),

    removeTombstones: ids =>
      runAfterLoad(async () => {
        const deletedIds = ids.filter(
          id => records.get(id)?.status === 'deleted',
        );
        for (const batch of splitIntoBatches(deletedIds)) {
          await removeRecordBatch(storage, batch);
          for (const id of batch) {
            records.delete(id);
            unsyncedRecords.delete(id);
          }
        }
      }),

    updateSettings: changes =>
      runAfterLoad(async () => {
        const updatedSettings = { ...settings, ...changes };
        await writeSettings(storage, updatedSettings);
        settings = updatedSettings;
        listener.onSettingsChanged(settings, false);
      }),

    // Loading performs the deletion. An interrupted one therefore resumes before
    // any later write, and never removes a to-do that was added afterwards.
    deleteAll: () =>
      runAfterLoad(async () => {
        await writeDeleteAllMarker(storage);
        isLoaded = false;
        await loadRecords();
      }),
  };
}
