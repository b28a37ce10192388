import type { Unsubscribe } from './Unsubscribe';

export interface Clock {
  getCurrentEpochMs(): number;
  /** Minutes east of UTC at `epochMs`, in the phone's current time zone. */
  getUtcOffsetMinutes(epochMs: number): number;
  is24HourFormat(): boolean;
  /** The system time, the time zone or the 12/24-hour setting changed. */
  onChange(listener: () => void): Unsubscribe;
}
