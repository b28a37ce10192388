import {
  getLocalHourMs,
  getNextMidnightMs,
  type TimeContext,
} from './localTime';
import { getNextOccurrence } from './repeat';
import type { Todo } from './todo';
import { countDoneSince, countDueBefore, type TodoLists } from './todoLists';

export type SectionName = 'overdue' | 'today' | 'upcoming' | 'done';

export interface Section {
  name: SectionName;
  todos: readonly Todo[];
}

interface DueTodo {
  todo: Todo;
  dueAtMs: number;
}

export interface DaySummary {
  next: DueTodo | undefined;
  overdueCount: number;
  doneTodayCount: number;
  /** Done today, overdue, and still due today. */
  totalTodayCount: number;
}

/** Lists the sections that hold a to-do, in display order. */
export function listSections(
  { open, done }: TodoLists,
  { nowMs, zone }: TimeContext,
): Section[] {
  const todayIndex = countDueBefore(open, nowMs);
  const upcomingIndex = countDueBefore(open, getNextMidnightMs(nowMs, zone));
  const sections: Section[] = [
    { name: 'overdue', todos: open.slice(0, todayIndex) },
    { name: 'today', todos: open.slice(todayIndex, upcomingIndex) },
    { name: 'upcoming', todos: open.slice(upcomingIndex) },
    { name: 'done', todos: done },
  ];
  return sections.filter(section => section.todos.length > 0);
}

/** An overdue repeat's next occurrence can come before the first upcoming to-do. */
function findNextDue(
  openTodos: readonly Todo[],
  overdueCount: number,
  { nowMs, zone }: Pick<TimeContext, 'nowMs' | 'zone'>,
): DueTodo | undefined {
  const upcomingTodo = openTodos[overdueCount];
  let next = upcomingTodo && {
    todo: upcomingTodo,
    dueAtMs: Date.parse(upcomingTodo.dueAt),
  };
  for (const todo of openTodos.slice(0, overdueCount)) {
    const occurrence =
      todo.repeat && getNextOccurrence(todo.repeat, nowMs, zone);
    if (occurrence && occurrence.dueAtMs < (next?.dueAtMs ?? Infinity)) {
      next = { todo, dueAtMs: occurrence.dueAtMs };
    }
  }
  return next;
}

export function summarizeDay(
  { open, done }: TodoLists,
  { nowMs, zone }: TimeContext,
): DaySummary {
  const dayStartMs = getLocalHourMs(nowMs, zone, { dayOffset: 0, hour: 0 });
  const overdueCount = countDueBefore(open, nowMs);
  const doneTodayCount = countDoneSince(done, dayStartMs);
  return {
    next: findNextDue(open, overdueCount, { nowMs, zone }),
    overdueCount,
    doneTodayCount,
    totalTodayCount:
      doneTodayCount + countDueBefore(open, getNextMidnightMs(nowMs, zone)),
  };
}
