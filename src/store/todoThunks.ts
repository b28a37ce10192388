import { v4 as createUuid } from 'uuid';
import { getPresetDueAtMs, type Preset } from '../domain/dueTimes';
import type { TimeContext } from '../domain/localTime';
import type { Settings } from '../domain/settings';
import { isTodo, type Todo, type TodoRecord } from '../domain/todo';
import * as rules from '../domain/todoChanges';
import { countDueBefore } from '../domain/todoLists';
import { revertChange, type RecordChange } from '../domain/undo';
import { readTime, refreshStaleClock } from './clockThunks';
import type { AppThunk } from './createStore';
import { selectSettings, selectTodoLists } from './selectors';

/** Resolves to the stored changes, which `undoChanges` takes. Rejects if the write fails. */
export type ChangeThunk = AppThunk<Promise<RecordChange[]>>;

/** A field that is left out takes its default from Settings. */
export type NewTodoFields = Pick<rules.TodoFields, 'text' | 'dueAtMs'> &
  Partial<rules.TodoFields>;

export function applyDefaults(
  fields: NewTodoFields,
  settings: Settings,
): rules.TodoFields {
  return {
    repeatRule: null,
    realertIntervalMinutes: settings.defaultRealertIntervalMinutes,
    writeToCalendar: settings.defaultWriteToCalendar,
    ...fields,
  };
}

/** Stores the records and starts a sync. The caller does not wait for the sync. */
function commitRecords(
  createRecords: (time: TimeContext) => TodoRecord[],
): ChangeThunk {
  return async (dispatch, _getState, { services, repository, runSync }) => {
    try {
      return await repository.writeRecords(() =>
        createRecords(readTime(services.clock)),
      );
    } finally {
      dispatch(refreshStaleClock());
      void runSync();
    }
  };
}

/** Stores nothing if the to-do no longer exists. */
function changeTodo(
  todoId: string,
  createRecords: (todo: Todo, time: TimeContext) => TodoRecord[],
): ChangeThunk {
  return (dispatch, _getState, { repository }) =>
    dispatch(
      commitRecords(time => {
        const record = repository.getRecord(todoId);
        return isTodo(record) ? createRecords(record, time) : [];
      }),
    );
}

export function addTodo(fields: NewTodoFields): ChangeThunk {
  return (dispatch, getState) =>
    dispatch(
      commitRecords(time => [
        rules.createTodo(
          createUuid(),
          applyDefaults(fields, selectSettings(getState())),
          time,
        ),
      ]),
    );
}

export function editTodo(
  todoId: string,
  changes: rules.TodoChanges,
): ChangeThunk {
  return changeTodo(todoId, (todo, time) => [
    rules.editTodo(todo, changes, time),
  ]);
}

export function completeTodo(todoId: string): ChangeThunk {
  return changeTodo(todoId, (todo, time) =>
    todo.status === 'open' ? rules.completeTodo(todo, createUuid(), time) : [],
  );
}

export function reopenTodo(todoId: string): ChangeThunk {
  return changeTodo(todoId, (todo, { nowMs }) =>
    todo.status === 'done' ? [rules.reopenTodo(todo, nowMs)] : [],
  );
}

export function deleteTodo(todoId: string): ChangeThunk {
  return changeTodo(todoId, todo => [rules.createTombstone(todo)]);
}

export function postponeTodo(todoId: string, preset: Preset): ChangeThunk {
  return changeTodo(todoId, (todo, time) =>
    todo.status === 'open'
      ? [rules.postponeTodo(todo, getPresetDueAtMs(preset, time), time.nowMs)]
      : [],
  );
}

export function postponeOverdueTodos(preset: Preset): ChangeThunk {
  return (dispatch, getState) =>
    dispatch(
      commitRecords(time => {
        const { open } = selectTodoLists(getState());
        const dueAtMs = getPresetDueAtMs(preset, time);
        return open
          .slice(0, countDueBefore(open, time.nowMs))
          .map(todo => rules.postponeOverdueTodo(todo, dueAtMs, time));
      }),
    );
}

export function clearDoneTodos(): ChangeThunk {
  return (dispatch, getState) =>
    dispatch(
      commitRecords(() =>
        selectTodoLists(getState()).done.map(rules.createTombstone),
      ),
    );
}

export function undoChanges(changes: RecordChange[]): ChangeThunk {
  return (dispatch, _getState, { repository }) =>
    dispatch(
      commitRecords(({ nowMs }) =>
        changes.flatMap(
          change =>
            revertChange(
              change,
              repository.getRecord(change.after.id),
              nowMs,
            ) ?? [],
        ),
      ),
    );
}
