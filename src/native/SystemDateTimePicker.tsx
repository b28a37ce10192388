import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DateTimePickerProps } from '../services/DateTimePickerProps';

// In UTC the picker's fields equal the wall time, whatever zone Hermes has cached.
const TIME_ZONE_NAME = 'UTC';

// The picker keeps its intrinsic width, which can exceed that of a card's content.
const styles = StyleSheet.create({ inlinePicker: { alignSelf: 'center' } });

function InlinePicker(props: DateTimePickerProps) {
  return (
    <DateTimePicker
      mode="datetime"
      display="inline"
      style={styles.inlinePicker}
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
