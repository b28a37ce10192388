import { DeletionDialog } from '../../components/DeletionDialog';
import { createErrorToastHandler, showToast } from '../../components/toast';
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
    <DeletionDialog
      title="Delete all data?"
      message="This removes every to-do, with its reminders and calendar events. It can't be undone."
      confirmLabel="Delete everything"
      onConfirm={() => closeAndRun(deleteAll)}
      onCancel={close}
    />
  );
}
