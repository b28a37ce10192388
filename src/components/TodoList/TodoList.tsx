import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactElement } from 'react';
import { formatDueTime, formatRelativeTime } from '../../domain/formatTime';
import type { TimeContext } from '../../domain/localTime';
import {
  listSections,
  type Section,
  type SectionName,
} from '../../domain/sections';
import type { Todo } from '../../domain/todo';
import type { TodoLists } from '../../domain/todoLists';
import { usePhone } from '../../hooks/usePhone';
import { useTime } from '../../hooks/useTime';
import { SectionHeading, type SectionControls } from './SectionHeading';
import { TodoRow } from './TodoRow';

type ListItem = Section | Todo;

/** The screens that a row opens. */
export type RowRoutes = {
  Edit: { todoId: string };
  /** A null `todoId` moves every overdue to-do. */
  Postpone: { todoId: string | null };
};

interface TodoListProps {
  lists: TodoLists;
  header?: ReactElement;
  controls?: Partial<Record<SectionName, SectionControls>>;
  bottomPadding: number;
}

const isSection = (item: ListItem): item is Section => 'todos' in item;
const getItemKey = (item: ListItem) =>
  isSection(item) ? `section:${item.name}` : item.id;
const getItemType = (item: ListItem) => (isSection(item) ? 'heading' : 'todo');

// Otherwise a to-do added at the top would appear above the visible area.
const POSITION_OPTIONS = { disabled: true };

function formatRowTime(todo: Todo, time: TimeContext): string {
  if (todo.doneAt !== null) {
    return `Done · ${formatDueTime(Date.parse(todo.doneAt), time)}`;
  }
  const dueAtMs = Date.parse(todo.dueAt);
  return [formatDueTime(dueAtMs, time), formatRelativeTime(dueAtMs, time.nowMs)]
    .filter(Boolean)
    .join(' · ');
}

/** The virtualized sections of the List tab and of Search. */
export function TodoList({
  lists,
  header,
  controls,
  bottomPadding,
}: TodoListProps) {
  const navigation = useNavigation<NavigationProp<RowRoutes>>();
  const { device } = usePhone();
  const time = useTime();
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

  const openEdit = useCallback(
    (todoId: string) => navigation.navigate('Edit', { todoId }),
    [navigation],
  );
  const openPostpone = useCallback(
    (todoId: string) => {
      device.playHaptic('selection');
      navigation.navigate('Postpone', { todoId });
    },
    [device, navigation],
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
        onEdit={openEdit}
        onPostpone={openPostpone}
      />
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={POSITION_OPTIONS}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: bottomPadding }}
    />
  );
}
