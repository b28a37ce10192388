import Trash from 'lucide-react-native/icons/trash';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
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
    <Dialog
      icon={Trash}
      tone="danger"
      title={`Clear ${formatCount(doneCount, 'done to-do')}?`}
      message="Their calendar events are removed too. Open to-dos stay."
      onDismiss={close}
    >
      <Button
        label="Clear"
        variant="danger"
        onPress={() => closeAndRun(() => clearDoneTodos())}
      />
      <Button label="Cancel" variant="tinted" onPress={close} />
    </Dialog>
  );
}
