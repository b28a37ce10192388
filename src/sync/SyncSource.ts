import type { CalendarProblem } from '../domain/calendar';
import type { TimeContext } from '../domain/localTime';
import type { Settings } from '../domain/settings';
import type { Todo, TodoRecord } from '../domain/todo';

export type EventFields = Partial<
  Pick<
    Todo,
    'calendarEventId' | 'calendarId' | 'syncedEvent' | 'writeToCalendar'
  >
>;

/** How the sync functions read and update the app. No update starts a sync. */
export interface SyncSource {
  getTime(): TimeContext;
  getSettings(): Settings;
  /** Sorted by due time. */
  getOpenTodos(): readonly Todo[];
  getRecord(id: string): TodoRecord | undefined;
  isUnreadable(id: string): boolean;
  listUnsyncedRecords(): TodoRecord[];
  listUnappliedTodoIds(): Promise<string[]>;
  /** Resolves to the updated to-do, or undefined if it was deleted. */
  updateEventFields(id: string, fields: EventFields): Promise<Todo | undefined>;
  removeTombstones(ids: string[]): Promise<void>;
  setAppCalendarId(calendarId: string): Promise<void>;
  reportCalendarProblem(problem: CalendarProblem | null): void;
  reportDeniedPermission(): void;
}
