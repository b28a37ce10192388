import type { Todo, TodoRecord } from '../../src/domain/todo';

/** Reads the records without the repository or its schemas. */
export function readStoredRecords(
  entries: Record<string, string>,
): TodoRecord[] {
  return Object.entries(entries)
    .filter(([key]) => key.startsWith('todo:'))
    .map(([, text]) => JSON.parse(text) as TodoRecord);
}

export function readStoredTodos(entries: Record<string, string>): Todo[] {
  return readStoredRecords(entries).filter(
    record => record.status !== 'deleted',
  );
}
