import type { Simulation } from './createSimulation';
import { assertCommandsApplied } from './invariants/assertCommandsApplied';
import { assertEventsMatchTodos } from './invariants/assertEventsMatchTodos';
import { assertRemindersMatchTodos } from './invariants/assertRemindersMatchTodos';
import { assertTodosMatchModel } from './invariants/assertTodosMatchModel';
import { assertWidgetMatchesTodos } from './invariants/assertWidgetMatchesTodos';

export interface RecoveryOptions {
  resumeOrder: 'oldestFirst' | 'newestFirst';
  resumeIntervalMs: number;
}

/**
 * Ends every fault, lets the runtime become idle and checks the invariants.
 * The app is foregrounded only if it could not have caught up by itself.
 */
export async function recoverAndVerify(
  simulation: Simulation,
  { resumeOrder, resumeIntervalMs }: RecoveryOptions,
): Promise<void> {
  const { phone, timers, hungCallResumers } = simulation;
  simulation.faultRemovers.splice(0).forEach(removeFault => removeFault());
  // A call that started before its fault was removed can still hang or stop the process.
  do {
    simulation.getRuntime();
    const resumers = hungCallResumers.splice(0);
    for (const resumeCall of resumeOrder === 'oldestFirst'
      ? resumers
      : resumers.toReversed()) {
      resumeCall();
      await timers.advance(resumeIntervalMs);
    }
    await timers.advance(Infinity);
  } while (hungCallResumers.length > 0 || !phone.isProcessRunning());
  if (simulation.needsForeground) {
    simulation.needsForeground = false;
    phone.foregroundApp();
    await timers.advance(Infinity);
  }

  assertCommandsApplied(simulation);
  assertTodosMatchModel(simulation);
  assertRemindersMatchTodos(simulation);
  assertEventsMatchTodos(simulation);
  assertWidgetMatchesTodos(simulation);
}
