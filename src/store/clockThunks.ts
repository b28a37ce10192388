import { floorToMinute } from '../domain/durations';
import { hasExtraReminders } from '../domain/extraReminders';
import type { TimeContext } from '../domain/localTime';
import { countDueBy } from '../domain/todoLists';
import type { Clock } from '../services/Clock';
import type { AppThunk } from './createStore';
import { selectTodoLists } from './selectors';
import { clockRead } from './systemSlice';

export function readTime(clock: Clock): TimeContext {
  return {
    nowMs: clock.getCurrentEpochMs(),
    zone: clock,
    is24Hour: clock.is24HourFormat(),
  };
}

export function refreshClock(): AppThunk<void> {
  return (dispatch, _getState, { services }) => {
    const { nowMs, is24Hour } = readTime(services.clock);
    dispatch(clockRead({ nowMs, is24Hour }));
  };
}

/** A new reading renders every displayed time, and none changes within a minute. */
export function refreshStaleClock(): AppThunk<void> {
  return (dispatch, getState, { services }) => {
    const readingMs = getState().system.clock.nowMs;
    if (
      floorToMinute(readingMs) !==
      floorToMinute(services.clock.getCurrentEpochMs())
    ) {
      dispatch(refreshClock());
    }
  };
}

/** Reads the clock, and refills the pending reminders if one may have fired. */
export function tickClock(): AppThunk<void> {
  return (dispatch, getState, { runSync }) => {
    const previousMs = getState().system.clock.nowMs;
    dispatch(refreshClock());
    const { open } = selectTodoLists(getState());
    const dueCount = countDueBy(open, getState().system.clock.nowMs);
    const isAlerting = open.slice(0, dueCount).some(hasExtraReminders);
    if (isAlerting || dueCount !== countDueBy(open, previousMs)) {
      void runSync();
    }
  };
}
