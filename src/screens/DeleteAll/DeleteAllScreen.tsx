import Trash from 'lucide-react-native/icons/trash';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { createErrorToastHandler, showToast } from '../../hooks/toast';
import { useAppDispatch } from '../../hooks/useStore';
import type { RootScreenProps } from '../../navigation/routes';
import { deleteAllData } from '../../store/settingsThunks';
import { formatCount } from '../../utils/formatCount';

function showResult({
  remainingEventCount,
}: {
  remainingEventCount: number;
}): void {
  if (remainingEventCount === 0) {
    showToast({ title: 'All data deleted' });
    return;
  }
  showToast({
    title: `To-dos deleted, with ${formatCount(remainingEventCount, 'calendar event')} left`,
    detail: 'Jotbell will finish once it has calendar access.',
    isError: true,
  });
}

export function DeleteAllScreen({ navigation }: RootScreenProps<'DeleteAll'>) {
  const dispatch = useAppDispatch();
  const close = () => navigation.goBack();

  function deleteAll(): void {
    close();
    dispatch(deleteAllData()).then(
      showResult,
      createErrorToastHandler("Couldn't delete your data"),
    );
  }

  return (
    <Dialog
      icon={Trash}
      tone="danger"
      title="Delete all data?"
      message="This removes every to-do, with its reminders and calendar events. It can't be undone."
      onDismiss={close}
    >
      <Button label="Delete everything" variant="danger" onPress={deleteAll} />
      <Button label="Cancel" variant="tinted" onPress={close} />
    </Dialog>
  );
}
