import { useMemo } from 'react';
import type { TimeContext } from '../domain/localTime';
import { usePhone } from './usePhone';
import { useAppSelector } from './useStore';

/** The time as of the last tick. It changes each minute and with the phone's clock settings. */
export function useTime(): TimeContext {
  const { clock } = usePhone();
  const reading = useAppSelector(state => state.system.clock);
  return useMemo(() => ({ ...reading, zone: clock }), [reading, clock]);
}
