import type { Todo } from '../../src/domain/todo';
import { NO_EVENT } from '../../src/domain/todoChanges';

/** An open to-do that is due an hour after the fake phone's default time. */
export function buildTodo(overrides: Partial<Todo> = {}): Todo {
  const { id = 'todo-1', status = 'open' } = overrides;
  return {
    id,
    text: 'Buy milk',
    dueAt: '2027-01-13T20:00:00.000Z',
    status,
    snoozeCount: 0,
    repeat: null,
    realertIntervalMinutes: null,
    notificationId: status === 'open' ? id : null,
    writeToCalendar: false,
    ...NO_EVENT,
    createdAt: '2027-01-01T00:00:00.000Z',
    updatedAt: '2027-01-01T00:00:00.000Z',
    doneAt: status === 'done' ? '2027-01-13T18:00:00.000Z' : null,
    ...overrides,
  };
}
