import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { FORM_PRESETS, PRESET_LABELS } from '../../domain/dueTimes';
import { floorToMinute } from '../../domain/durations';
import {
  formatDate,
  formatDayAndTime,
  formatRelativeTime,
  getDayOffset,
} from '../../domain/formatTime';
import {
  toEpochMs,
  toWallTime,
  type TimeContext,
} from '../../domain/localTime';
import { usePhone } from '../../hooks/usePhone';
import { useTime } from '../../hooks/useTime';
import type { TodoForm } from '../../hooks/useTodoForm';
import { useTheme } from '../../theme/ThemeContext';
import { formatCount } from '../../utils/formatCount';
import { Chip, ChipRow } from '../Chip';
import { Notice } from '../Notice';
import { LinkRow } from '../Row';
import { styles } from './DueTimeField.styles';

interface DueTimeFieldProps {
  form: TodoForm;
  dueAtMs: number;
  /** Added to the line below the time, such as "Daily". */
  details?: (string | false | null)[];
  /** A done to-do needs no warning about its time. */
  isDone?: boolean;
  accessory?: ReactNode;
  onTimeChosen?: () => void;
}

/** "Today" and "Tomorrow" get their weekday here. Any other date already names it. */
function describeDistance(
  dueAtMs: number,
  time: TimeContext,
): (string | null)[] {
  const dayOffset = getDayOffset(dueAtMs, time);
  const dayCount = formatCount(Math.abs(dayOffset), 'day');
  if (Math.abs(dayOffset) > 1) {
    return [dayOffset > 0 ? `in ${dayCount}` : `${dayCount} ago`];
  }
  return [
    formatDate(dueAtMs, time, 'dddd'),
    formatRelativeTime(dueAtMs, time.nowMs),
  ];
}

export function DueTimeField({
  form,
  dueAtMs,
  details = [],
  isDone,
  accessory,
  onTimeChosen,
}: DueTimeFieldProps) {
  const time = useTime();
  const { colors, isDark } = useTheme();
  const { DateTimePicker } = usePhone();
  const isPickerOpen = form.pickerInitialDueAtMs !== null;

  function togglePicker(): void {
    if (isPickerOpen) {
      form.closePicker();
    } else {
      Keyboard.dismiss();
      form.openPicker(dueAtMs);
    }
  }

  function handlePickerChange(wallTimeMs: number): void {
    form.chooseTime(toEpochMs(floorToMinute(wallTimeMs), time.zone));
    onTimeChosen?.();
  }

  return (
    <View style={styles.field}>
      <View style={styles.summary}>
        <View style={styles.time}>
          <LinkRow
            icon={Bell}
            title={formatDayAndTime(dueAtMs, time)}
            titleVariant="section"
            subtitle={[...describeDistance(dueAtMs, time), ...details]
              .filter(Boolean)
              .join(' · ')}
            isExpanded={isPickerOpen}
            onPress={togglePicker}
          />
        </View>
        {accessory}
      </View>
      {!isDone && dueAtMs <= time.nowMs && (
        <Notice tone="warning" message="Time is in the past" />
      )}
      {isPickerOpen && (
        <DateTimePicker
          wallTimeMs={toWallTime(dueAtMs, time.zone)}
          is24Hour={time.is24Hour}
          isDark={isDark}
          accentColor={colors.accentStrong}
          onChange={handlePickerChange}
          onClose={form.closePicker}
        />
      )}
      <ChipRow>
        {FORM_PRESETS.map(preset => (
          <Chip
            key={preset}
            label={PRESET_LABELS[preset]}
            isSelected={preset === form.selectedPreset}
            onPress={() => {
              form.choosePreset(preset);
              onTimeChosen?.();
            }}
          />
        ))}
      </ChipRow>
    </View>
  );
}
