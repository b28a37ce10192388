import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { isTodo, type Todo } from '../../domain/todo';
import { getTodoFields } from '../../domain/todoChanges';
import { hideToast, showToast } from '../../components/toast';
import { useFormExit } from '../../hooks/useFormExit';
import { useSavedMessage } from '../../hooks/useSavedMessage';
import { useAppDispatch } from '../../hooks/useStore';
import { useTodoActions } from '../../hooks/useTodoActions';
import { useTodoForm } from '../../hooks/useTodoForm';
import { refreshStaleClock } from '../../store/clockThunks';
import { editTodo } from '../../store/todoThunks';

export function useEditForm(todo: Todo) {
  const dispatch = useAppDispatch();
  const actions = useTodoActions();
  const getSavedMessage = useSavedMessage();
  const form = useTodoForm();
  const storedFields = getTodoFields(todo);
  // Untouched fields follow the stored to-do, which a notification can change.
  const fields = { ...storedFields, ...form.changes };
  const hasChanges = !shallowEqual(
    { ...fields, text: fields.text.trim() },
    storedFields,
  );
  const exit = useFormExit(form, hasChanges);

  useEffect(() => {
    // An earlier toast would cover the buttons.
    hideToast();
    dispatch(refreshStaleClock());
  }, [dispatch]);

  /** Resolves to the stored to-do, or undefined when nothing was written. */
  async function storeChanges(): Promise<Todo | undefined> {
    if (Object.keys(form.changes).length === 0) {
      return undefined;
    }
    const [change] = await dispatch(
      editTodo(todo.id, {
        ...form.changes,
        isPostponement: form.selectedPreset !== null,
      }),
    );
    return isTodo(change?.after) ? change.after : undefined;
  }

  return {
    form,
    exit,
    fields,
    save: () =>
      form.submit(async () => {
        const savedTodo = await storeChanges();
        exit.closeForm();
        if (savedTodo) {
          showToast({
            title: getSavedMessage(savedTodo),
            detail: savedTodo.text,
          });
        }
      }),
    toggleStatus: () =>
      form.submit(async () => {
        await storeChanges();
        exit.closeForm();
        await (todo.status === 'open'
          ? actions.completeTodo(todo.id)
          : actions.reopenTodo(todo.id));
      }),
    deleteTodo: () =>
      form.submit(async () => {
        exit.closeForm();
        await actions.deleteTodo(todo.id);
      }),
  };
}
