import type { Todo } from '../domain/todo';
import type { RootState } from './createStore';

export const selectLoadStatus = (state: RootState) => state.todos.loadStatus;

export const selectTodoLists = (state: RootState) => state.todos.lists;

export const selectSettings = (state: RootState) => state.settings.values;

export const selectPermissions = (state: RootState) => state.system.permissions;

export const selectTodoCount = ({ todos: { lists } }: RootState) =>
  lists.open.length + lists.done.length;

export function selectTodo(state: RootState, todoId: string): Todo | undefined {
  const { open, done } = selectTodoLists(state);
  const hasId = (todo: Todo) => todo.id === todoId;
  return open.find(hasId) ?? done.find(hasId);
}
