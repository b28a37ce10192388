import type { Clock } from '../../../src/services/Clock';
import type { FakeProcess } from '../createFakeProcess';
import { getUtcOffsetMinutes } from '../getUtcOffsetMinutes';

export function createFakeClock({ state, subscribe }: FakeProcess): Clock {
  return {
    getCurrentEpochMs: () => state.nowMs,
    getUtcOffsetMinutes: epochMs =>
      getUtcOffsetMinutes(epochMs, state.timeZone),
    is24HourFormat: () => state.is24Hour,
    onChange: listener => subscribe('clockChanged', listener),
  };
}
