import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { formatRepeatShort } from '../../domain/formatRepeat';
import type { Todo } from '../../domain/todo';
import { useTodoActions } from '../../hooks/useTodoActions';
import { formatCount } from '../../utils/formatCount';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { SwipeableRow } from './SwipeableRow';
import { useStyles } from './TodoRow.styles';
import { useRowExit } from './useRowExit';

const COMPLETE_ACTION = { icon: Check, label: 'Done' };
const REOPEN_ACTION = { icon: RotateCcw, label: 'Reopen' };

interface TodoRowProps {
  todo: Todo;
  timeLabel: string;
  isOverdue: boolean;
  onEdit: (todoId: string) => void;
  onPostpone: (todoId: string) => void;
}

function getAccessibilityLabel({
  todo,
  timeLabel,
  isOverdue,
}: TodoRowProps): string {
  return [
    todo.text,
    isOverdue && 'overdue',
    timeLabel,
    todo.snoozeCount > 0 && `snoozed ${formatCount(todo.snoozeCount, 'time')}`,
    todo.repeat && formatRepeatShort(todo.repeat),
    todo.realertIntervalMinutes && 'alerts until done',
    todo.calendarEventId && 'in calendar',
  ]
    .filter(Boolean)
    .join(', ');
}

function TodoBadges({ todo }: { todo: Todo }) {
  return (
    <>
      {todo.snoozeCount > 0 && (
        <Badge tone="warning" icon={AlarmClock} text={`${todo.snoozeCount}×`} />
      )}
      {todo.repeat && (
        <Badge
          tone="accent"
          icon={Repeat}
          text={formatRepeatShort(todo.repeat)}
        />
      )}
      {todo.status === 'open' && todo.realertIntervalMinutes !== null && (
        <Badge tone="accent" icon={BellRing} />
      )}
      {todo.calendarEventId !== null && <Badge tone="accent" icon={Calendar} />}
    </>
  );
}

function TodoRowView(props: TodoRowProps) {
  const { todo, timeLabel, isOverdue, onEdit, onPostpone } = props;
  const styles = useStyles();
  const actions = useTodoActions();
  const { exitCause, exitRow, swipeOffset, collapseStyle, handleLayout } =
    useRowExit(todo);
  const isDone = todo.status === 'done';
  const isChecked = isDone !== (exitCause === 'toggle');
  const mainAction = isDone ? REOPEN_ACTION : COMPLETE_ACTION;

  const handlers = {
    toggle: () =>
      exitRow('toggle', () =>
        isDone ? actions.reopenTodo(todo.id) : actions.completeTodo(todo.id),
      ),
    delete: () => exitRow('delete', () => actions.deleteTodo(todo.id)),
    postpone: () => onPostpone(todo.id),
  };
  const accessibilityActions = [
    { name: 'toggle', label: mainAction.label },
    { name: 'delete', label: 'Delete' },
    ...(isDone ? [] : [{ name: 'postpone', label: 'Postpone' }]),
  ];
  // The touch that ends a swipe is not a press.
  const ignoreDuringSwipe = (handler: () => void) => () => {
    if (swipeOffset.get() === 0) {
      handler();
    }
  };

  return (
    <Animated.View
      onLayout={handleLayout}
      style={[styles.container, collapseStyle]}
    >
      <SwipeableRow
        offset={swipeOffset}
        rightSwipe={mainAction}
        onSwipeRight={handlers.toggle}
        onSwipeLeft={handlers.delete}
      >
        <View style={styles.card}>
          <Touchable
            role="checkbox"
            label={todo.text}
            aria-checked={isChecked}
            onPress={ignoreDuringSwipe(handlers.toggle)}
            style={styles.checkTarget}
          >
            <View
              style={[
                styles.check,
                isOverdue && styles.overdueCheck,
                isChecked && styles.filledCheck,
              ]}
            >
              {isChecked && (
                <Icon
                  icon={Check}
                  color="onAccentStrong"
                  size={16}
                  strokeWidth={3.5}
                />
              )}
            </View>
          </Touchable>
          <Touchable
            label={getAccessibilityLabel(props)}
            onPress={ignoreDuringSwipe(() => onEdit(todo.id))}
            onLongPress={
              isDone ? undefined : ignoreDuringSwipe(handlers.postpone)
            }
            accessibilityActions={accessibilityActions}
            onAccessibilityAction={({ nativeEvent }) =>
              handlers[nativeEvent.actionName as keyof typeof handlers]()
            }
            style={styles.content}
          >
            <AppText
              variant="row"
              color={isChecked ? 'textMuted' : 'text'}
              numberOfLines={2}
              style={isChecked && styles.doneText}
            >
              {todo.text}
            </AppText>
            <View style={styles.metadata}>
              <AppText
                variant="metadata"
                color={isOverdue ? 'danger' : 'textMuted'}
                style={styles.time}
              >
                {timeLabel}
              </AppText>
              <TodoBadges todo={todo} />
            </View>
          </Touchable>
        </View>
      </SwipeableRow>
    </Animated.View>
  );
}

export const TodoRow = memo(TodoRowView);
