import type { PropsWithChildren } from 'react';
import { DAY_MS, floorToMinute } from '../../src/domain/durations';
import { toCalendarDate } from '../../src/domain/localTime';
import type { DateTimePickerProps } from '../../src/services/DateTimePickerProps';
import { MonthGrid } from './MonthGrid';
import './picker.css';

/** Stands in for the inline picker of iOS. */
export function InlinePicker(props: PropsWithChildren<DateTimePickerProps>) {
  const { wallTimeMs, isDark, accentColor, children } = props;
  const dayMs = Math.floor(wallTimeMs / DAY_MS) * DAY_MS;
  const timeOfDayMs = floorToMinute(wallTimeMs - dayMs);
  const style = {
    colorScheme: isDark ? 'dark' : 'light',
    color: isDark ? '#f9fafb' : '#111827',
    '--accent': accentColor,
  };

  return (
    <div className="picker" role="group" aria-label="Date picker" style={style}>
      <MonthGrid
        selectedDayMs={dayMs}
        onSelectDay={selectedMs => props.onChange(selectedMs + timeOfDayMs)}
      />
      <div className="picker-row">
        <label htmlFor="picker-time">Time</label>
        <input
          id="picker-time"
          type="time"
          required
          value={toCalendarDate(wallTimeMs).format('HH:mm')}
          onChange={({ target }) => {
            if (target.value !== '') {
              props.onChange(dayMs + target.valueAsNumber);
            }
          }}
        />
        {children}
      </div>
    </div>
  );
}

/** Stands in for Android's two dialogs, which the user closes. */
export function DialogPicker(props: DateTimePickerProps) {
  return (
    <InlinePicker {...props}>
      <button onClick={() => props.onClose()}>OK</button>
    </InlinePicker>
  );
}
