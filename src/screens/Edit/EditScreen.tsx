import SearchX from 'lucide-react-native/icons/search-x';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { LoadFailureMessage } from '../../components/LoadFailureMessage';
import { ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Spinner } from '../../components/Spinner';
import { StatusMessage } from '../../components/StatusMessage';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useAppSelector } from '../../hooks/useStore';
import type { RootScreenProps } from '../../navigation/routes';
import { selectLoadStatus, selectTodo } from '../../store/selectors';
import { EditForm } from './EditForm';

export function EditScreen({ route }: RootScreenProps<'Edit'>) {
  const todo = useAppSelector(state => selectTodo(state, route.params.todoId));
  const loadStatus = useAppSelector(selectLoadStatus);
  const { close } = useCloseScreen();
  const header = <ScreenHeader title="Edit to-do" onBack={close} />;

  if (todo) {
    return <EditForm key={todo.id} todo={todo} header={header} />;
  }
  return (
    <ScrollScreen header={header}>
      {loadStatus === 'loading' && <Spinner label="Loading the to-do" />}
      {loadStatus === 'loaded' && (
        <StatusMessage
          illustration={<IconTile icon={SearchX} isLarge />}
          title="This to-do no longer exists"
          message="It was deleted from Jotbell."
        >
          <Button label="Go back" onPress={close} />
        </StatusMessage>
      )}
      <LoadFailureMessage />
    </ScrollScreen>
  );
}
