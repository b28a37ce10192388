import { useEffect } from 'react';
import { floorToMinute, MINUTE_MS } from '../domain/durations';
import { countDueBefore } from '../domain/todoLists';
import { tickClock } from '../store/clockThunks';
import { usePhone } from './usePhone';
import { useAppDispatch, useAppSelector } from './useStore';

/** A clock that does not advance at a due time must not cause a busy loop. */
const MIN_DELAY_MS = 500;

/** Reads the clock at each minute and just after each due time. */
export function useClockTick(): void {
  const dispatch = useAppDispatch();
  const { clock } = usePhone();
  const reading = useAppSelector(state => state.system.clock);
  const nextDueAt = useAppSelector(
    ({ todos: { lists }, system }) =>
      lists.open[countDueBefore(lists.open, system.clock.nowMs)]?.dueAt,
  );

  useEffect(() => {
    const nextMinuteMs = floorToMinute(reading.nowMs) + MINUTE_MS;
    const overdueAtMs = nextDueAt ? Date.parse(nextDueAt) + 1 : Infinity;
    const delayMs =
      Math.min(nextMinuteMs, overdueAtMs) - clock.getCurrentEpochMs();
    const timer = setTimeout(
      () => dispatch(tickClock()),
      Math.max(MIN_DELAY_MS, delayMs),
    );
    return () => clearTimeout(timer);
  }, [clock, dispatch, nextDueAt, reading]);
}
