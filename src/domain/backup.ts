import type { Preferences } from './settings';
import { isTodo, type Todo, type TodoRecord } from './todo';
import { NO_EVENT } from './todoChanges';

/** A to-do without the fields that mean something on one phone only. */
export type BackupTodo = Omit<
  Todo,
  'notificationId' | 'calendarEventId' | 'calendarId' | 'syncedEvent'
>;

export interface Backup {
  /** ISO instant. */
  exportedAt: string;
  settings: Preferences;
  /** No two have the same id. */
  todos: BackupTodo[];
}

export interface ImportSummary {
  newCount: number;
  updatedCount: number;
  unchangedCount: number;
}

type RecordReader = (id: string) => TodoRecord | undefined;

function shouldImport(todo: BackupTodo, getRecord: RecordReader): boolean {
  const record = getRecord(todo.id);
  return !isTodo(record) || todo.updatedAt > record.updatedAt;
}

export function summarizeImport(
  { todos }: Backup,
  getRecord: RecordReader,
): ImportSummary {
  const importedTodos = todos.filter(todo => shouldImport(todo, getRecord));
  const updatedCount = importedTodos.filter(todo =>
    isTodo(getRecord(todo.id)),
  ).length;
  return {
    newCount: importedTodos.length - updatedCount,
    updatedCount,
    unchangedCount: todos.length - importedTodos.length,
  };
}

/** Keeps what this phone knows about the to-do's event, so that sync can still find it. */
function getEventFields(record: TodoRecord | undefined) {
  if (isTodo(record)) {
    const { calendarEventId, calendarId, syncedEvent } = record;
    return { calendarEventId, calendarId, syncedEvent };
  }
  if (record?.eventStartAt) {
    const startAt = record.eventStartAt;
    return {
      ...NO_EVENT,
      syncedEvent: { title: '', startAt, isConfirmed: false },
    };
  }
  return NO_EVENT;
}

/** Returns the to-dos to store. For one id, the newer `updatedAt` wins. */
export function mergeBackup(
  { todos }: Backup,
  getRecord: RecordReader,
): Todo[] {
  return todos
    .filter(todo => shouldImport(todo, getRecord))
    .map(todo => ({
      ...todo,
      ...getEventFields(getRecord(todo.id)),
      notificationId: todo.status === 'open' ? todo.id : null,
    }));
}
