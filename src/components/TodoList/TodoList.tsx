import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { formatDueTime, formatRelativeTime } from '../../domain/formatTime';
import type { TimeContext } from '../../domain/localTime';
import {
  listSections,
  type Section,
  type SectionName,
} from '../../domain/sections';
import type { Todo } from '../../domain/todo';
import type { TodoLists } from '../../domain/todoLists';
import { useTime } from '../../hooks/useTime';
import { SectionHeading, type SectionControls } from './SectionHeading';
import { TodoRow } from './TodoRow';

type ListItem = Section | Todo;

interface TodoListProps {
  /** Must be stable, or every row renders again. */
  onEdit: (todoId: string) => void;
  onPostpone: (todoId: string) => void;
  lists: TodoLists;
  header?: ReactElement;
  controls?: Partial<Record<SectionName, SectionControls>>;
  bottomPadding: number;
}

const isSection = (item: ListItem): item is Section => 'todos' in item;
const getItemKey = (item: ListItem) =>
  isSection(item) ? `section:${item.name}` : item.id;

/** The number of screens of rows that stay mounted. */
const WINDOW_SIZE = 3;

function formatRowTime(todo: Todo, time: TimeContext): string {
  if (todo.doneAt !== null) {
    return `Done · ${formatDueTime(Date.parse(todo.doneAt), time)}`;
  }
  const dueAtMs = Date.parse(todo.dueAt);
  return [formatDueTime(dueAtMs, time), formatRelativeTime(dueAtMs, time.nowMs)]
    .filter(Boolean)
    .join(' · ');
}

/** The sections of the List tab and of Search. Not a FlashList: version 2.3 can throw when its data shrinks. */
export function TodoList({
  lists,
  header,
  controls,
  bottomPadding,
  onEdit,
  onPostpone,
}: TodoListProps) {
  const time = useTime();
  const listRef = useRef<FlatList<ListItem>>(null);
  useScrollToTop(listRef);
  const isDoneCollapsed = controls?.done?.collapse?.isCollapsed;

  const items = useMemo(
    () =>
      listSections(lists, time).reduce<ListItem[]>(
        (previousItems, section) =>
          previousItems.concat(
            section,
            section.name === 'done' && isDoneCollapsed ? [] : section.todos,
          ),
        [],
      ),
    [lists, time, isDoneCollapsed],
  );

  function renderItem({ item }: { item: ListItem }) {
    return isSection(item) ? (
      <SectionHeading
        name={item.name}
        todoCount={item.todos.length}
        {...controls?.[item.name]}
      />
    ) : (
      <TodoRow
        todo={item}
        timeLabel={formatRowTime(item, time)}
        isOverdue={
          item.status === 'open' && Date.parse(item.dueAt) < time.nowMs
        }
        onEdit={onEdit}
        onPostpone={onPostpone}
      />
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      ListHeaderComponent={header}
      windowSize={WINDOW_SIZE}
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: bottomPadding }}
    />
  );
}
