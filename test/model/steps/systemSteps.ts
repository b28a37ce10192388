/** Changes to the phone's clock and permissions. */
import fc from 'fast-check';
import { MINUTE_MS } from '../../../src/domain/durations';
import type { Simulation } from '../createSimulation';
import { defineStep } from './defineStep';

function notifyApp(simulation: Simulation, isForegrounded: boolean): void {
  if (isForegrounded) {
    simulation.phone.foregroundApp();
  } else {
    simulation.needsForeground = true;
  }
}

export const systemSteps = [
  defineStep(
    'advanceClock',
    5,
    {
      minutes: fc.constantFrom(1, 0.5, 7, 16, 61, 1500),
      isForegrounded: fc.boolean(),
    },
    (simulation, { minutes, isForegrounded }) => {
      simulation.phone.advanceClock(minutes * MINUTE_MS);
      notifyApp(simulation, isForegrounded);
    },
  ),
  defineStep(
    'advanceToNextReminder',
    8,
    { isForegrounded: fc.boolean() },
    (simulation, { isForegrounded }) => {
      const deliveryTimeMs = simulation.phone.getNextDeliveryTimeMs();
      if (deliveryTimeMs !== null) {
        simulation.phone.advanceClockTo(deliveryTimeMs);
        notifyApp(simulation, isForegrounded);
      }
    },
  ),
  defineStep(
    'setClock',
    1,
    { minutes: fc.constantFrom(-90, -5, 45, 3000) },
    ({ phone }, { minutes }) =>
      phone.setClock(phone.state.nowMs + minutes * MINUTE_MS),
  ),
  defineStep(
    'setTimeZone',
    2,
    {
      timeZone: fc.constantFrom(
        'America/New_York',
        'Asia/Kathmandu',
        'Pacific/Auckland',
      ),
    },
    ({ phone }, { timeZone }) => phone.setTimeZone(timeZone),
  ),
  defineStep('toggleClockFormat', 1, {}, ({ phone }) =>
    phone.set24HourFormat(!phone.state.is24Hour),
  ),
  defineStep(
    'togglePermission',
    3,
    {
      kind: fc.constantFrom('notifications', 'calendar', 'exactAlarms'),
      isForegrounded: fc.boolean(),
    },
    (simulation, { kind, isForegrounded }) => {
      const { phone } = simulation;
      const isGranted = phone.state.permissions[kind] === 'granted';
      phone.setPermission(kind, isGranted ? 'denied' : 'granted');
      notifyApp(simulation, isForegrounded);
    },
  ),
];
