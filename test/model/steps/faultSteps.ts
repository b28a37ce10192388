import fc from 'fast-check';
import type { CallPattern } from '../../fakes/createCallInterceptor';
import { defineStep } from './defineStep';

const patternArbitrary = fc.constantFrom<CallPattern>(
  '*',
  'storage',
  'storage.setMany',
  'reminderScheduler',
  'reminderScheduler.schedule',
  'reminderScheduler.cancel',
  'calendarProvider',
  'calendarProvider.insertEvent',
  'calendarProvider.removeEvent',
  'commandQueue',
  'commandQueue.removeCommand',
  'permissions',
  'widgetPublisher',
);

const stopArbitraries = {
  pattern: patternArbitrary,
  timing: fc.constantFrom('beforeEffect', 'afterEffect'),
  skipCount: fc.oneof(fc.constant(0), fc.nat(3), fc.nat(25)),
};

const faultArbitraries = {
  ...stopArbitraries,
  count: fc.constantFrom(1, 2, 5, 1000),
};

export const faultSteps = [
  defineStep(
    'failCalls',
    3,
    faultArbitraries,
    (simulation, { pattern, ...options }) => {
      const removeFault = simulation.phone.calls.intercept(
        pattern,
        ({ name }) => {
          // A storage call is one transaction, so a failed one has no effect.
          if (options.timing === 'afterEffect' && name.startsWith('storage')) {
            return;
          }
          simulation.needsForeground = true;
          throw new Error(`Injected failure in ${name}`);
        },
        options,
      );
      simulation.faultRemovers.push(removeFault);
    },
  ),
  defineStep(
    'hangCalls',
    5,
    faultArbitraries,
    (simulation, { pattern, ...options }) => {
      const removeFault = simulation.phone.calls.intercept(
        pattern,
        ({ name }) => {
          // The runtime follows up a late sync call, but not a late queue call.
          simulation.needsForeground ||= name.startsWith('commandQueue');
          return new Promise(resolve => {
            simulation.hungCallResumers.push(resolve);
          });
        },
        options,
      );
      simulation.faultRemovers.push(removeFault);
    },
  ),
  defineStep(
    'slowCalls',
    1,
    { ...faultArbitraries, delayMs: fc.constantFrom(20, 4000, 6000) },
    (simulation, { pattern, delayMs, ...options }) => {
      simulation.needsForeground = true;
      simulation.faultRemovers.push(
        simulation.phone.calls.delay(pattern, delayMs, options),
      );
    },
  ),
  defineStep(
    'stopProcessAtCall',
    4,
    stopArbitraries,
    (simulation, { pattern, ...options }) => {
      simulation.faultRemovers.push(
        simulation.phone.calls.intercept(pattern, simulation.stopProcess, {
          ...options,
          count: 1,
        }),
      );
    },
  ),
  defineStep('stopProcess', 2, {}, simulation => simulation.stopProcess()),
];
