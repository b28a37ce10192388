import Calendar from 'lucide-react-native/icons/calendar';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { usePermission } from '../../hooks/usePermission';
import type { RootScreenProps } from '../../navigation/routes';

/** Explains calendar access before the system asks for it. */
export function CalendarAccessScreen({
  navigation,
}: RootScreenProps<'CalendarAccess'>) {
  const access = usePermission('calendar');
  const close = () => navigation.goBack();
  return (
    <Dialog
      icon={Calendar}
      title="Allow calendar access"
      message="Jotbell needs full access to add an event for a to-do, and to move or remove it later. It never changes your other events."
      onDismiss={close}
    >
      <Button
        label={access.status === 'denied' ? 'Open Settings' : 'Continue'}
        onPress={() => {
          close();
          access.requestAccess();
        }}
      />
      <Button label="Not now" variant="tinted" onPress={close} />
    </Dialog>
  );
}
