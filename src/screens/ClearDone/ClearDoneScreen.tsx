import { DeletionDialog } from '../../components/DeletionDialog';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useAppSelector } from '../../hooks/useStore';
import { useTodoActions } from '../../hooks/useTodoActions';
import { selectTodoLists } from '../../store/selectors';
import { formatCount } from '../../utils/formatCount';

export function ClearDoneScreen() {
  const doneCount = useAppSelector(state => selectTodoLists(state).done.length);
  const { clearDoneTodos } = useTodoActions();
  const { close, closeAndRun } = useCloseScreen();
  return (
    <DeletionDialog
      title={`Clear ${formatCount(doneCount, 'done to-do')}?`}
      message="Their calendar events are removed too. Open to-dos stay."
      confirmLabel="Clear"
      onConfirm={() => closeAndRun(clearDoneTodos)}
      onCancel={close}
    />
  );
}
