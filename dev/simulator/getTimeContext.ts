import type { TimeContext } from '../../src/domain/localTime';
import { getUtcOffsetMinutes } from '../../test/fakes/getUtcOffsetMinutes';
import type { PhoneState } from '../../test/fakes/phoneState';

export function getTimeContext(state: PhoneState): TimeContext {
  const { nowMs, timeZone, is24Hour } = state;
  return {
    nowMs,
    is24Hour,
    zone: {
      getUtcOffsetMinutes: epochMs => getUtcOffsetMinutes(epochMs, timeZone),
    },
  };
}
