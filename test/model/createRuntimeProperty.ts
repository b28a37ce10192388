import fc from 'fast-check';
import { createSimulation, type SimulationOptions } from './createSimulation';
import { installVirtualTimers } from './installVirtualTimers';
import { isolateGlobals } from './isolateGlobals';
import { recoverAndVerify, type RecoveryOptions } from './recoverAndVerify';
import { backupSteps } from './steps/backupSteps';
import { calendarSteps } from './steps/calendarSteps';
import { commandSteps } from './steps/commandSteps';
import { defineStep, type Step } from './steps/defineStep';
import { faultSteps } from './steps/faultSteps';
import { systemSteps } from './steps/systemSteps';
import { todoSteps } from './steps/todoSteps';

const MAX_STEP_COUNT = 50;

const optionsArbitrary = fc.record<SimulationOptions>({
  platform: fc.constantFrom('ios', 'android'),
  // The second is 20 minutes before New York's clocks go forward.
  startTime: fc.constantFrom('2027-01-13T19:00:00Z', '2027-03-14T06:40:00Z'),
  settings: fc.record({
    defaultWriteToCalendar: fc.boolean(),
    defaultRealertIntervalMinutes: fc.constantFrom(null, null, 10),
  }),
});

const recoveryArbitraries = {
  resumeOrder: fc.constantFrom('oldestFirst', 'newestFirst'),
  resumeIntervalMs: fc.oneof(fc.nat(8), fc.constant(1000)),
};

const stepArbitrary = fc.oneof(
  ...todoSteps,
  ...backupSteps,
  ...commandSteps,
  ...systemSteps,
  ...calendarSteps,
  ...faultSteps,
  defineStep<RecoveryOptions>(
    'recover',
    4,
    recoveryArbitraries,
    recoverAndVerify,
  ),
);

/** A short pause starts the next step during a sync, and the longest outlasts a timeout. */
const pauseMsArbitrary = fc.oneof(
  fc.constant(200),
  fc.nat(15),
  fc.constant(5500),
);

async function runSequence(
  options: SimulationOptions,
  sequence: [step: Step, pauseMs: number][],
  recovery: RecoveryOptions,
): Promise<void> {
  const timers = installVirtualTimers();
  const restoreGlobals = isolateGlobals();
  try {
    const simulation = createSimulation(options, timers);
    simulation.getRuntime();
    for (const [step, pauseMs] of sequence) {
      await step.run(simulation);
      await timers.advance(pauseMs);
    }
    await recoverAndVerify(simulation, recovery);

    // A new process with every permission must reach the same result from storage.
    simulation.stopProcess();
    simulation.phone.setPermission('notifications', 'granted');
    simulation.phone.setPermission('calendar', 'granted');
    await recoverAndVerify(simulation, recovery);
  } finally {
    restoreGlobals();
    timers.uninstall();
  }
}

/** After any sequence of steps and a recovery, every invariant holds. */
export function createRuntimeProperty() {
  return fc.asyncProperty(
    optionsArbitrary,
    fc.array(fc.tuple(stepArbitrary, pauseMsArbitrary), {
      maxLength: MAX_STEP_COUNT,
      size: 'max',
    }),
    fc.record<RecoveryOptions>(recoveryArbitraries),
    runSequence,
  );
}
