import { formatWidgetTime } from './formatTime';
import {
  getDayNumber,
  getNextMidnightMs,
  toIsoString,
  type TimeContext,
} from './localTime';
import type { Todo } from './todo';
import { countDueBy } from './todoLists';
import type { WidgetContent, WidgetSnapshot } from './widgetSnapshot';

const MAX_ITEM_COUNT = 3;
const MAX_TRANSITION_COUNT = 60;

type LabelFormatter = (todo: Todo, atMs: number) => string;

/** A label changes only at midnight, and most appear in several entries. */
function createLabelFormatter(time: TimeContext): LabelFormatter {
  const labels = new Map<string, string>();
  return (todo, atMs) => {
    const key = `${todo.dueAt} ${getDayNumber(atMs, time.zone)}`;
    const label =
      labels.get(key) ??
      formatWidgetTime(Date.parse(todo.dueAt), { ...time, nowMs: atMs });
    labels.set(key, label);
    return label;
  };
}

/** Upcoming to-dos come first. The most recently due overdue ones fill the rest. */
function getContent(
  openTodos: readonly Todo[],
  atMs: number,
  formatLabel: LabelFormatter,
): WidgetContent {
  const overdueCount = countDueBy(openTodos, atMs);
  const upcoming = openTodos.slice(overdueCount, overdueCount + MAX_ITEM_COUNT);
  const freeRowCount = MAX_ITEM_COUNT - upcoming.length;
  const overdue = openTodos
    .slice(Math.max(0, overdueCount - freeRowCount), overdueCount)
    .reverse();
  const items = [...upcoming, ...overdue].map((todo, index) => ({
    id: todo.id,
    text: todo.text,
    dueAt: todo.dueAt,
    timeLabel: formatLabel(todo, atMs),
    isOverdue: index >= upcoming.length,
  }));
  return { items, overdueCount };
}

function getNextTransitionMs(
  openTodos: readonly Todo[],
  afterMs: number,
  { zone }: TimeContext,
): number {
  const nextTodo = openTodos[countDueBy(openTodos, afterMs)];
  return Math.min(
    nextTodo ? Date.parse(nextTodo.dueAt) : Infinity,
    getNextMidnightMs(afterMs, zone),
  );
}

function isSameContent(left: WidgetContent, right: WidgetContent): boolean {
  return (
    left.overdueCount === right.overdueCount &&
    left.items.every(
      (item, index) => item.timeLabel === right.items[index]?.timeLabel,
    )
  );
}

/** `openTodos` is sorted by due time. */
export function createWidgetSnapshot(
  openTodos: readonly Todo[],
  time: TimeContext,
): WidgetSnapshot {
  const formatLabel = createLabelFormatter(time);
  const currentContent = getContent(openTodos, time.nowMs, formatLabel);
  const timeline: WidgetSnapshot['timeline'] = [];
  let startsAtMs = time.nowMs;
  for (let count = 0; count < MAX_TRANSITION_COUNT; count += 1) {
    startsAtMs = getNextTransitionMs(openTodos, startsAtMs, time);
    const content = getContent(openTodos, startsAtMs, formatLabel);
    if (!isSameContent(content, timeline.at(-1) ?? currentContent)) {
      timeline.push({ startsAtMs, ...content });
    }
  }
  return { ...currentContent, generatedAt: toIsoString(time.nowMs), timeline };
}
