import assert from 'node:assert/strict';
import type { Simulation } from '../createSimulation';

/** Every operation has ended, and every command was applied and acknowledged. */
export function assertCommandsApplied(simulation: Simulation): void {
  const { phone, log, queuedCommandIds } = simulation;
  assert.equal(log.countRunningOperations(), 0, 'An operation never settled');
  assert.equal(
    phone.state.queuedCommands.length,
    0,
    'A command is still queued',
  );
  for (const commandId of queuedCommandIds) {
    assert.ok(
      log.operations.some(
        operation =>
          operation.commandId === commandId &&
          operation.outcome === 'confirmed',
      ),
      `Command ${commandId} was removed without being applied`,
    );
  }
}
