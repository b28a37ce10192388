import Calendar from 'lucide-react-native/icons/calendar';
import { usePermission } from '../../hooks/usePermission';
import { SwitchRow } from '../Row';
import { TextButton } from '../TextButton';

interface CalendarFieldProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function CalendarField({ isOn, onChange }: CalendarFieldProps) {
  const access = usePermission('calendar');
  const isDenied = access.status === 'denied';

  function handleChange(shouldWrite: boolean): void {
    onChange(shouldWrite);
    if (shouldWrite) {
      void access.showPrompt();
    }
  }

  return (
    <SwitchRow
      icon={Calendar}
      title="Write to calendar"
      isOn={isOn}
      onChange={handleChange}
      isDisabled={isDenied}
    >
      {(isDenied || (isOn && access.isMissing)) && (
        <TextButton label="Grant access" onPress={access.requestAccess} />
      )}
    </SwitchRow>
  );
}
