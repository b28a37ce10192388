import { findPartitionIndex } from '../utils/findPartitionIndex';
import { toIsoString } from './localTime';
import { isTodo, type Todo } from './todo';
import type { RecordChange } from './undo';

/** Both lists stay sorted, so sections and reminders are found by binary search. */
export interface TodoLists {
  /** Soonest `dueAt` first. */
  open: readonly Todo[];
  /** Newest `doneAt` first. */
  done: readonly Todo[];
}

function compareStrings(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

const COMPARATORS = {
  open: (left: Todo, right: Todo) =>
    compareStrings(left.dueAt, right.dueAt) ||
    compareStrings(left.createdAt, right.createdAt) ||
    compareStrings(left.id, right.id),
  done: (left: Todo, right: Todo) =>
    compareStrings(right.doneAt ?? '', left.doneAt ?? '') ||
    compareStrings(left.id, right.id),
};

export function createTodoLists(todos: Todo[]): TodoLists {
  return {
    open: todos.filter(todo => todo.status === 'open').sort(COMPARATORS.open),
    done: todos.filter(todo => todo.status === 'done').sort(COMPARATORS.done),
  };
}

function updateList(
  list: readonly Todo[],
  status: Todo['status'],
  changes: RecordChange[],
): readonly Todo[] {
  const isListed = (record: RecordChange['before']): record is Todo =>
    isTodo(record) && record.status === status;
  if (
    !changes.some(({ before, after }) => isListed(before) || isListed(after))
  ) {
    return list;
  }
  const updatedList = list.slice();
  const findIndex = (todo: Todo) =>
    findPartitionIndex(
      updatedList,
      item => COMPARATORS[status](item, todo) < 0,
    );
  for (const { before, after } of changes) {
    if (isListed(before)) {
      updatedList.splice(findIndex(before), 1);
    }
    if (isListed(after)) {
      updatedList.splice(findIndex(after), 0, after);
    }
  }
  return updatedList;
}

export function updateTodoLists(
  lists: TodoLists,
  changes: RecordChange[],
): TodoLists {
  return {
    open: updateList(lists.open, 'open', changes),
    done: updateList(lists.done, 'done', changes),
  };
}

export function countDueBefore(
  openTodos: readonly Todo[],
  epochMs: number,
): number {
  const instant = toIsoString(epochMs);
  return findPartitionIndex(openTodos, todo => todo.dueAt < instant);
}

/** Also counts a to-do that is due exactly at `epochMs`. */
export function countDueBy(
  openTodos: readonly Todo[],
  epochMs: number,
): number {
  return countDueBefore(openTodos, epochMs + 1);
}

export function countDoneSince(
  doneTodos: readonly Todo[],
  epochMs: number,
): number {
  const instant = toIsoString(epochMs);
  return findPartitionIndex(doneTodos, todo => (todo.doneAt ?? '') >= instant);
}
