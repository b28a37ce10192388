/** Commands from native code. One stays queued while the process is stopped. */
import fc from 'fast-check';
import type { Simulation } from '../createSimulation';
import { defineStep, indexArbitrary, pickItem } from './defineStep';

function recordCommand(simulation: Simulation, startsProcess: boolean): void {
  const { lastCommand } = simulation.phone.state;
  if (lastCommand) {
    simulation.queuedCommandIds.add(lastCommand.commandId);
  }
  if (startsProcess) {
    simulation.getRuntime();
  }
}

export const commandSteps = [
  defineStep(
    'tapNotificationAction',
    10,
    {
      index: indexArbitrary,
      action: fc.constantFrom('got-it', 'snooze-10'),
      startsProcess: fc.boolean(),
    },
    (simulation, { index, action, startsProcess }) => {
      const { phone } = simulation;
      const reminder = pickItem(phone.state.deliveredReminders, index);
      if (reminder) {
        void phone.tapNotificationAction(reminder.id, action);
        recordCommand(simulation, startsProcess);
      }
    },
  ),
  defineStep(
    'speak',
    4,
    { startsProcess: fc.boolean() },
    (simulation, { startsProcess }) => {
      void simulation.phone.speakVoiceRequest('Water the plants');
      recordCommand(simulation, startsProcess);
    },
  ),
  defineStep('repeatLastCommand', 3, {}, ({ phone }) => {
    if (phone.state.lastCommand) {
      void phone.repeatLastCommand();
    }
  }),
  defineStep('requestBackgroundRefresh', 1, {}, simulation => {
    void simulation.phone.requestBackgroundRefresh();
    simulation.getRuntime();
  }),
];
