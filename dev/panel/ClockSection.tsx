import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/durations';
import { formatClockTime, formatDate } from '../../src/domain/formatTime';
import { toIsoString } from '../../src/domain/localTime';
import type { SimulatorProps } from '../simulator/createSimulator';
import { getTimeContext } from '../simulator/getTimeContext';
import { Checkbox, Section, Select } from './controls';

const CLOCK_STEPS = [
  { label: '10 minutes', durationMs: 10 * MINUTE_MS },
  { label: '1 hour', durationMs: HOUR_MS },
  { label: '1 day', durationMs: DAY_MS },
];

const TIME_ZONES = [
  'America/Los_Angeles',
  'America/Chicago',
  'America/New_York',
  'UTC',
  'Europe/London',
  'Europe/Berlin',
  'Asia/Kolkata',
  'Asia/Tokyo',
  'Pacific/Auckland',
];

export function ClockSection({ simulator }: SimulatorProps) {
  const { phone, skipToTime } = simulator;
  const { nowMs, timeZone, is24Hour } = phone.state;
  const time = getTimeContext(phone.state);
  const nextDeliveryMs = phone.getNextDeliveryTimeMs();

  return (
    <Section title="Clock">
      <time
        className="panel-clock"
        dateTime={toIsoString(nowMs)}
        data-testid="current-time"
      >
        {formatClockTime(nowMs, time)}{' '}
        <small>{formatDate(nowMs, time, 'ddd, MMM D, YYYY')}</small>
      </time>
      <div className="panel-buttons">
        {CLOCK_STEPS.map(({ label, durationMs }) => (
          <button
            key={label}
            aria-label={`Advance ${label}`}
            onClick={() => skipToTime(phone.state.nowMs + durationMs)}
          >
            + {label}
          </button>
        ))}
      </div>
      <button
        className="panel-primary"
        disabled={nextDeliveryMs === null}
        onClick={() => skipToTime(nextDeliveryMs ?? nowMs)}
      >
        Go to next reminder
      </button>
      <Select
        label="Time zone"
        value={timeZone}
        options={[...new Set([...TIME_ZONES, timeZone])]}
        onChange={phone.setTimeZone}
      />
      <Checkbox
        label="24-hour clock"
        isChecked={is24Hour}
        onChange={phone.set24HourFormat}
      />
    </Section>
  );
}
