/** What the user does on the app's screens. */
import fc from 'fast-check';
import { MINUTE_MS } from '../../../src/domain/durations';
import type { RepeatRule } from '../../../src/domain/repeat';
import type { TodoFields } from '../../../src/domain/todoChanges';
import { deleteAllData } from '../../../src/store/settingsThunks';
import * as thunks from '../../../src/store/todoThunks';
import type { OperationRequest } from '../createOperationLog';
import type { Simulation } from '../createSimulation';
import { readStoredTodos } from '../readStoredRecords';
import * as transitions from '../transitions';
import { defineStep, indexArbitrary, pickItem } from './defineStep';

const formArbitraries = {
  text: fc.constantFrom('Buy milk', 'Call mum', 'Pay rent', '牛乳 🥛'),
  dueInMinutes: fc.constantFrom(5, -30, 1, 2, 15, 60, 1500),
  repeatRule: fc.constantFrom<RepeatRule | null>(
    null,
    null,
    null,
    { unit: 'hour', interval: 1, weekdays: [] },
    { unit: 'day', interval: 1, weekdays: [] },
    { unit: 'week', interval: 1, weekdays: [1, 4] },
  ),
  realertIntervalMinutes: fc.constantFrom(null, null, null, 5, 30),
  writeToCalendar: fc.boolean(),
};

function toTodoFields<Form extends { dueInMinutes?: number }>(
  { phone }: Simulation,
  { dueInMinutes, ...fields }: Form,
) {
  return dueInMinutes === undefined
    ? fields
    : { ...fields, dueAtMs: phone.state.nowMs + dueInMinutes * MINUTE_MS };
}

function startUndoableOperation(
  simulation: Simulation,
  thunk: thunks.ChangeThunk,
  request: OperationRequest,
): void {
  simulation.startOperation(thunk, request).then(
    changes => {
      simulation.undoableChanges = changes;
    },
    () => {},
  );
}

/** Prefers the newest to-dos, so that several steps meet on one in a long list. */
function pickTodoId({ phone }: Simulation, index: number): string | undefined {
  const todos = readStoredTodos(phone.state.storage);
  return pickItem(index < 80 ? todos.slice(-3) : todos, index)?.id;
}

function defineRowStep(
  name: string,
  createThunk: (todoId: string) => thunks.ChangeThunk,
  transition: transitions.Transition,
  request: OperationRequest = {},
) {
  return defineStep(name, 4, { index: indexArbitrary }, (simulation, args) => {
    const todoId = pickTodoId(simulation, args.index);
    if (todoId) {
      startUndoableOperation(simulation, createThunk(todoId), {
        ...request,
        transitions: new Map([[todoId, transition]]),
      });
    }
  });
}

export const todoSteps = [
  defineStep('add', 12, formArbitraries, (simulation, form) => {
    const fields = toTodoFields(simulation, form) as TodoFields;
    void simulation.startOperation(thunks.addTodo(fields), {
      getNewTodoTransition: () => transitions.addTodo(fields),
    });
  }),
  defineStep(
    'edit',
    8,
    {
      index: indexArbitrary,
      form: fc.record(formArbitraries, { requiredKeys: [] }),
    },
    (simulation, { index, form }) => {
      const todoId = pickTodoId(simulation, index);
      const changes = toTodoFields(simulation, form);
      if (todoId) {
        void simulation.startOperation(thunks.editTodo(todoId, changes), {
          transitions: new Map([[todoId, transitions.editTodo(changes)]]),
        });
      }
    },
  ),
  defineRowStep('complete', thunks.completeTodo, transitions.completeTodo, {
    getNewTodoTransition: todo => () => [{ ...todo, status: 'done' }],
  }),
  defineRowStep('reopen', thunks.reopenTodo, transitions.reopenTodo),
  defineRowStep('delete', thunks.deleteTodo, transitions.deleteTodo),
  defineRowStep(
    'postpone',
    todoId => thunks.postponeTodo(todoId, 'in1Hour'),
    transitions.postponeOneHour,
  ),
  defineStep('postponeOverdue', 1, {}, simulation =>
    startUndoableOperation(simulation, thunks.postponeOverdueTodos('in1Hour'), {
      bulkTransition: transitions.postponeOneHourIfOverdue,
    }),
  ),
  defineStep('clearDone', 1, {}, simulation =>
    startUndoableOperation(simulation, thunks.clearDoneTodos(), {
      bulkTransition: transitions.deleteTodoIfDone,
    }),
  ),
  defineStep('undo', 6, {}, simulation => {
    const changes = simulation.undoableChanges.splice(0);
    void simulation.startOperation(thunks.undoChanges(changes), {
      transitions: new Map(
        changes.map(change => [
          change.after.id,
          transitions.undoChange(change),
        ]),
      ),
    });
  }),
  defineStep('deleteAll', 1, {}, simulation => {
    void simulation.startOperation(deleteAllData(), {
      bulkTransition: transitions.deleteTodo,
      hasSeveralWrites: true,
    });
  }),
];
