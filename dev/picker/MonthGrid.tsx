import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { DAY_MS } from '../../src/domain/durations';
import { toCalendarDate } from '../../src/domain/localTime';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

interface Props {
  /** The wall time of the selected day's midnight. */
  selectedDayMs: number;
  onSelectDay: (dayMs: number) => void;
}

export function MonthGrid({ selectedDayMs, onSelectDay }: Props) {
  const [month, setMonth] = useState(
    toCalendarDate(selectedDayMs).startOf('month'),
  );
  const dayTimes = Array.from(
    { length: month.daysInMonth() },
    (_, index) => month.valueOf() + index * DAY_MS,
  );

  return (
    <>
      <div className="picker-row">
        <strong aria-live="polite">{month.format('MMMM YYYY')}</strong>
        <button
          aria-label="Previous month"
          onClick={() => setMonth(month.subtract(1, 'month'))}
        >
          <ChevronLeft size={22} />
        </button>
        <button
          aria-label="Next month"
          onClick={() => setMonth(month.add(1, 'month'))}
        >
          <ChevronRight size={22} />
        </button>
      </div>
      <div className="picker-grid">
        {WEEKDAY_NAMES.map(name => (
          <span key={name} aria-hidden>
            {name}
          </span>
        ))}
        {dayTimes.map(dayMs => {
          const date = toCalendarDate(dayMs);
          return (
            <button
              key={dayMs}
              style={{ gridColumnStart: date.day() + 1 }}
              aria-label={date.format('dddd, MMMM D, YYYY')}
              aria-pressed={dayMs === selectedDayMs}
              onClick={() => onSelectDay(dayMs)}
            >
              {date.date()}
            </button>
          );
        })}
      </div>
    </>
  );
}
