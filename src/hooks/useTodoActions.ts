import { useMemo } from 'react';
import { getPresetDueAtMs, type Preset } from '../domain/dueTimes';
import { formatDayAndTime } from '../domain/formatTime';
import { isTodo, type Todo } from '../domain/todo';
import { readTime } from '../store/clockThunks';
import * as thunks from '../store/todoThunks';
import { formatCount } from '../utils/formatCount';
import { createErrorToastHandler, showToast } from '../components/toast';
import { usePhone } from './usePhone';
import { useAppDispatch } from './useStore';

interface ChangeMessage {
  title: string;
  detail: string;
}

/** The changes that show a toast with Undo. None of them rejects. */
export function useTodoActions() {
  const dispatch = useAppDispatch();
  const { clock, device } = usePhone();

  return useMemo(() => {
    const formatDueAt = ({ dueAt }: Todo) =>
      formatDayAndTime(Date.parse(dueAt), readTime(clock));

    const formatPreset = (preset: Preset) => {
      const time = readTime(clock);
      return formatDayAndTime(getPresetDueAtMs(preset, time), time);
    };

    async function applyChange(
      thunk: thunks.ChangeThunk,
      describe: (todo: Todo, changeCount: number) => ChangeMessage,
    ): Promise<void> {
      const changes = await dispatch(thunk).catch(
        createErrorToastHandler("Couldn't save that change"),
      );
      const todo = [changes?.[0]?.after, changes?.[0]?.before].find(isTodo);
      if (!changes || !todo) {
        return;
      }
      showToast({
        ...describe(todo, changes.length),
        onUndo: () => {
          dispatch(thunks.undoChanges(changes)).catch(
            createErrorToastHandler("Couldn't undo that"),
          );
        },
      });
    }

    return {
      completeTodo: (todoId: string) => {
        device.playHaptic('success');
        return applyChange(thunks.completeTodo(todoId), todo => ({
          title: todo.repeat
            ? `Done · next ${formatDueAt(todo)}`
            : 'Marked done',
          detail: todo.text,
        }));
      },
      reopenTodo: (todoId: string) =>
        applyChange(thunks.reopenTodo(todoId), todo => ({
          title: 'Reopened',
          detail: todo.text,
        })),
      deleteTodo: (todoId: string) =>
        applyChange(thunks.deleteTodo(todoId), todo => ({
          title: 'Deleted',
          detail: todo.text,
        })),
      /** A null `todoId` moves every overdue to-do. */
      postponeTodos: (todoId: string | null, preset: Preset) =>
        applyChange(
          todoId === null
            ? thunks.postponeOverdueTodos(preset)
            : thunks.postponeTodo(todoId, preset),
          (todo, count) => ({
            title: `Moved to ${count === 1 ? formatDueAt(todo) : formatPreset(preset)}`,
            detail: count === 1 ? todo.text : formatCount(count, 'to-do'),
          }),
        ),
      clearDoneTodos: () =>
        applyChange(thunks.clearDoneTodos(), (_todo, count) => ({
          title: 'Cleared',
          detail: formatCount(count, 'done to-do'),
        })),
    };
  }, [clock, device, dispatch]);
}
