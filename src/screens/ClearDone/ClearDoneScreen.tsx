import Trash from 'lucide-react-native/icons/trash';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useAppSelector } from '../../hooks/useStore';
import { useTodoActions } from '../../hooks/useTodoActions';
import type { RootScreenProps } from '../../navigation/routes';
import { selectTodoLists } from '../../store/selectors';
import { formatCount } from '../../utils/formatCount';

export function ClearDoneScreen({ navigation }: RootScreenProps<'ClearDone'>) {
  const doneCount = useAppSelector(state => selectTodoLists(state).done.length);
  const { clearDoneTodos } = useTodoActions();
  const close = () => navigation.goBack();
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
        onPress={() => {
          close();
          void clearDoneTodos();
        }}
      />
      <Button label="Cancel" variant="tinted" onPress={close} />
    </Dialog>
  );
}
