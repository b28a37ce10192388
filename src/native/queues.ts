import { SHORTCUT_SOURCES } from '../domain/launch';
import type { CommandQueue } from '../services/CommandQueue';
import type { LaunchQueue } from '../services/LaunchQueue';
import NativeCommands from './specs/NativeJotbellCommands';
import { toUnsubscribe } from './toUnsubscribe';

export const commandQueue: CommandQueue = {
  readCommands: () => NativeCommands.readCommands(),
  removeCommand: commandId => NativeCommands.removeCommand(commandId),
  sendReply: (commandId, reply) => NativeCommands.sendReply(commandId, reply),
  onCommandQueued: listener =>
    toUnsubscribe(NativeCommands.onCommandQueued(listener)),
};

export const launchQueue: LaunchQueue = {
  takeLaunchRequests: () =>
    NativeCommands.takeLaunchRequests().map(record => ({
      ...record,
      source:
        SHORTCUT_SOURCES.find(source => source === record.source) ?? 'widget',
    })),
  onLaunchRequested: listener =>
    toUnsubscribe(NativeCommands.onLaunchRequested(listener)),
};
