import assert from 'node:assert/strict';
import type { Todo } from '../../../src/domain/todo';
import type { Simulation } from '../createSimulation';
import { listPossibleStates } from '../listPossibleStates';
import { readStoredTodos } from '../readStoredRecords';
import { toModelTodo, type TodoState } from '../transitions';
import { hasNotesFor } from './assertEventsMatchTodos';

function isSameState(
  actual: TodoState,
  expected: TodoState,
  wasEventDeleted: boolean,
): boolean {
  if (!actual || !expected) {
    return actual === expected;
  }
  const { dueAtMs, writeToCalendar, ...otherFields } = expected;
  return (
    (dueAtMs === null || dueAtMs === actual.dueAtMs) &&
    (writeToCalendar === actual.writeToCalendar ||
      (wasEventDeleted && !actual.writeToCalendar)) &&
    Object.entries(otherFields).every(
      ([name, value]) => actual[name as keyof typeof otherFields] === value,
    )
  );
}

function serializeTodos(todos: readonly Todo[]): string[] {
  return todos.map(todo => JSON.stringify([todo.id, toModelTodo(todo)])).sort();
}

/** No confirmed save is lost, no deleted to-do returns, and the list shows what is stored. */
export function assertTodosMatchModel(simulation: Simulation): void {
  const { phone, log, deletedEventNotes } = simulation;
  const storedTodos = readStoredTodos(phone.state.storage);
  for (const todoId of log.todoIds) {
    const todo = storedTodos.find(({ id }) => id === todoId);
    const actual = todo ? toModelTodo(todo) : null;
    const expectedStates = listPossibleStates(log.operations, todoId);
    const wasEventDeleted = hasNotesFor(deletedEventNotes, todoId);
    if (
      !expectedStates.some(state => isSameState(actual, state, wasEventDeleted))
    ) {
      assert.fail(
        `To-do ${todoId} is ${JSON.stringify(actual)}; expected one of ${JSON.stringify(expectedStates)}`,
      );
    }
  }
  const { open, done } = simulation.getRuntime().store.getState().todos.lists;
  assert.equal(
    serializeTodos([...open, ...done]).join('\n'),
    serializeTodos(storedTodos).join('\n'),
  );
}
