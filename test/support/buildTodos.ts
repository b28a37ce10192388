import { MINUTE_MS } from '../../src/domain/durations';
import { startRepeat, type RepeatRule } from '../../src/domain/repeat';
import type { Todo } from '../../src/domain/todo';
import { buildTodo } from './buildTodo';
import { NEW_YORK, parseLocalTime, toInstant } from './newYorkTime';

export const DAILY: RepeatRule = { unit: 'day', interval: 1, weekdays: [] };

export function buildTodoDueAt(
  localTime: string,
  overrides: Partial<Todo> = {},
): Todo {
  return buildTodo({ dueAt: toInstant(localTime), ...overrides });
}

export function buildDailyTodo(
  localTime: string,
  overrides: Partial<Todo> = {},
): Todo {
  const repeat = startRepeat(DAILY, parseLocalTime(localTime), NEW_YORK);
  return buildTodoDueAt(localTime, { repeat, ...overrides });
}

/** `todo-1` is due at 15:00, and each further one a minute later. */
export function buildTodos(
  count: number,
  overrides: Partial<Todo> = {},
): Todo[] {
  const firstDueAtMs = parseLocalTime('15:00');
  return Array.from({ length: count }, (_, index) =>
    buildTodo({
      id: `todo-${index + 1}`,
      dueAt: new Date(firstDueAtMs + index * MINUTE_MS).toISOString(),
      ...overrides,
    }),
  );
}
