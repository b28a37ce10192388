import type { CommandQueue } from '../../../src/services/CommandQueue';
import type { FakeProcess } from '../createFakeProcess';
import type { FakeSystem } from '../FakeSystem';

export function createFakeCommandQueue(
  { state, defineCall, runEffect, subscribe }: FakeProcess,
  replyResolvers: FakeSystem['replyResolvers'],
): CommandQueue {
  return {
    readCommands: defineCall('commandQueue.readCommands', () =>
      state.queuedCommands.map(command => JSON.stringify(command)),
    ),
    removeCommand: defineCall('commandQueue.removeCommand', commandId => {
      state.queuedCommands = state.queuedCommands.filter(
        command => command.commandId !== commandId,
      );
    }),
    sendReply: (commandId, reply) =>
      runEffect(() => {
        replyResolvers.get(commandId)?.(reply);
        replyResolvers.delete(commandId);
      }),
    onCommandQueued: listener => subscribe('commandQueued', listener),
  };
}
