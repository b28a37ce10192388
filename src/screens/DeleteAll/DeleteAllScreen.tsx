import Trash from 'lucide-react-native/icons/trash';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { createErrorToastHandler, showToast } from '../../hooks/toast';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useAppDispatch } from '../../hooks/useStore';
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

export function DeleteAllScreen() {
  const dispatch = useAppDispatch();
  const { close, closeAndRun } = useCloseScreen();

  function deleteAll(): void {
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
      <Button
        label="Delete everything"
        variant="danger"
        onPress={() => closeAndRun(deleteAll)}
      />
      <Button label="Cancel" variant="tinted" onPress={close} />
    </Dialog>
  );
}
