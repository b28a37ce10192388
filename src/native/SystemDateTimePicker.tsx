import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from '../services/DateTimePickerProps';

// In UTC the picker's fields equal the wall time, whatever zone Hermes believes in.
const TIME_ZONE_NAME = 'UTC';

function InlinePicker(props: DateTimePickerProps) {
  return (
    <DateTimePicker
      mode="datetime"
      display="inline"
      value={new Date(props.wallTimeMs)}
      timeZoneName={TIME_ZONE_NAME}
      themeVariant={props.isDark ? 'dark' : 'light'}
      accentColor={props.accentColor}
      onValueChange={(_event, date) => props.onChange(date.getTime())}
    />
  );
}

/** Android has no combined picker, so a time dialog follows the date dialog. */
function DialogPicker(props: DateTimePickerProps) {
  const openDialogs = useEffectEvent(() => {
    const openTimeDialog = (value: Date) =>
      DateTimePickerAndroid.open({
        mode: 'time',
        value,
        timeZoneName: TIME_ZONE_NAME,
        is24Hour: props.is24Hour,
        onDismiss: () => props.onClose(),
        onValueChange: (_event, date) => {
          props.onChange(date.getTime());
          props.onClose();
        },
      });
    DateTimePickerAndroid.open({
      mode: 'date',
      value: new Date(props.wallTimeMs),
      timeZoneName: TIME_ZONE_NAME,
      onDismiss: () => props.onClose(),
      onValueChange: (_event, date) => openTimeDialog(date),
    });
  });
  useEffect(() => openDialogs(), []);
  return null;
}

export const SystemDateTimePicker =
  Platform.OS === 'android' ? DialogPicker : InlinePicker;
