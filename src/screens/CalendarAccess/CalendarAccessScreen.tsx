import Calendar from 'lucide-react-native/icons/calendar';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { usePermission } from '../../hooks/usePermission';

/** Explains calendar access before the system asks for it. */
export function CalendarAccessScreen() {
  const access = usePermission('calendar');
  const { close, closeAndRun } = useCloseScreen();
  return (
    <Dialog
      icon={Calendar}
      title="Allow calendar access"
      message="Jotbell needs full access to add an event for a to-do, and to move or remove it later. It never changes your other events."
      onDismiss={close}
    >
      <Button
        label={access.status === 'denied' ? 'Open Settings' : 'Continue'}
        onPress={() => closeAndRun(() => access.requestAccess())}
      />
      <Button label="Not now" variant="tinted" onPress={close} />
    </Dialog>
  );
}
