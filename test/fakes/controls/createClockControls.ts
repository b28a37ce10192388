import { updateState, type FakeSystem } from '../FakeSystem';
import {
  deliverDueReminders,
  getNextDeliveryTimeMs,
} from '../notificationCenter';
import type { PhoneState } from '../phoneState';

export function createClockControls(system: FakeSystem) {
  const { state, events } = system;

  function requestAndroidSync(): void {
    if (state.platform === 'android') {
      events.emit('backgroundTaskRequested');
    }
  }

  function advanceClockTo(epochMs: number): void {
    let firedCount = 0;
    let deliveryTimeMs = getNextDeliveryTimeMs(state);
    while (deliveryTimeMs !== null && deliveryTimeMs <= epochMs) {
      state.nowMs = Math.max(state.nowMs, deliveryTimeMs);
      firedCount += deliverDueReminders(state);
      deliveryTimeMs = getNextDeliveryTimeMs(state);
    }
    updateState(system, { nowMs: epochMs });
    if (firedCount > 0) {
      requestAndroidSync();
    }
  }

  function changeClockSettings(changes: Partial<PhoneState>): void {
    Object.assign(state, changes);
    deliverDueReminders(state);
    events.emit('stateChanged');
    events.emit('clockChanged');
    requestAndroidSync();
  }

  return {
    /** Time passes. Each reminder fires at its own time, and no clock event is sent. */
    advanceClock: (durationMs: number) =>
      advanceClockTo(state.nowMs + durationMs),
    /** Like `advanceClock`, up to `epochMs`. */
    advanceClockTo,
    /** Returns null when no reminder is pending. */
    getNextDeliveryTimeMs: () => getNextDeliveryTimeMs(state),
    /** The system time jumps in either direction, and `Clock.onChange` reports it. */
    setClock: (nowMs: number) => changeClockSettings({ nowMs }),
    setTimeZone: (timeZone: string) => changeClockSettings({ timeZone }),
    set24HourFormat: (is24Hour: boolean) => changeClockSettings({ is24Hour }),
  };
}
