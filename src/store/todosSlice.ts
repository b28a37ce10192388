import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Todo } from '../domain/todo';
import {
  createTodoLists,
  updateTodoLists,
  type TodoLists,
} from '../domain/todoLists';
import type { RecordChange } from '../domain/undo';
import type { LoadFailure } from '../storage/createRepository';

interface TodosState {
  loadStatus: 'loading' | 'loaded' | LoadFailure;
  lists: TodoLists;
  unreadableCount: number;
}

const INITIAL_STATE: TodosState = {
  loadStatus: 'loading',
  lists: { open: [], done: [] },
  unreadableCount: 0,
};

export const todosLoaded = createAction<Todo[]>('todos/loaded');
export const loadFailed = createAction<LoadFailure>('todos/loadFailed');
export const recordsChanged = createAction<RecordChange[]>('todos/changed');
export const unreadableCountChanged = createAction<number>(
  'todos/unreadableCountChanged',
);

// Not `createSlice`: Immer would visit every to-do to freeze it after each change.
export function todosReducer(
  state = INITIAL_STATE,
  action: UnknownAction,
): TodosState {
  if (todosLoaded.match(action)) {
    const lists = createTodoLists(action.payload);
    return { ...state, loadStatus: 'loaded', lists };
  }
  if (loadFailed.match(action)) {
    return { ...state, loadStatus: action.payload };
  }
  if (recordsChanged.match(action)) {
    return { ...state, lists: updateTodoLists(state.lists, action.payload) };
  }
  if (unreadableCountChanged.match(action)) {
    return { ...state, unreadableCount: action.payload };
  }
  return state;
}
