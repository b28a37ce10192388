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
    const commonOptions = {
      timeZoneName: TIME_ZONE_NAME,
      onDismiss: () => props.onClose(),
      onError: () => props.onClose(),
    };
    const openTimeDialog = (value: Date) =>
      DateTimePickerAndroid.open({
        ...commonOptions,
        mode: 'time',
        value,
        is24Hour: props.is24Hour,
        onValueChange: (_event, date) => {
          props.onChange(date.getTime());
          props.onClose();
        },
      });
    DateTimePickerAndroid.open({
      ...commonOptions,
      mode: 'date',
      value: new Date(props.wallTimeMs),
      onValueChange: (_event, date) => openTimeDialog(date),
    });
  });
  useEffect(() => {
    openDialogs();
    return () => {
      void Promise.allSettled([
        DateTimePickerAndroid.dismiss('date'),
        DateTimePickerAndroid.dismiss('time'),
      ]);
    };
  }, []);
  return null;
}

export const SystemDateTimePicker =
  Platform.OS === 'android' ? DialogPicker : InlinePicker;
