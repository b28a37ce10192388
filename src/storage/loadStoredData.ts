import { isTodo } from '../domain/todo';
import { createTombstone } from '../domain/todoChanges';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import {
  readHeader,
  readRecords,
  removeDeleteAllMarker,
  removeRecordBatch,
  splitIntoBatches,
  writeRecordBatch,
  type StoredHeader,
  type StoredRecords,
} from './storedData';

async function finishDeleteAll(
  storage: KeyValueStorage,
  { records, unreadableIds }: StoredRecords,
): Promise<StoredRecords> {
  const tombstones = records.map(record =>
    isTodo(record) ? createTombstone(record) : record,
  );
  for (const batch of splitIntoBatches(tombstones)) {
    await writeRecordBatch(storage, batch);
  }
  for (const batch of splitIntoBatches(unreadableIds)) {
    await removeRecordBatch(storage, batch);
  }
  await removeDeleteAllMarker(storage);
  return { records: tombstones, unreadableIds: [] };
}

/**
 * Reads every record, after finishing a pending "Delete all data".
 * `onHeaderRead` runs first, because the first screen needs only the settings.
 */
export async function loadStoredData(
  storage: KeyValueStorage,
  onHeaderRead: (header: StoredHeader) => void,
): Promise<StoredRecords> {
  const header = await readHeader(storage);
  onHeaderRead(header);
  const storedRecords = await readRecords(storage);
  return header.isDeleteAllPending
    ? finishDeleteAll(storage, storedRecords)
    : storedRecords;
}
