import { parseCommand, type Command } from '../domain/command';
import { createSerialQueue } from '../utils/createSerialQueue';
import { withTimeout } from '../utils/withTimeout';
import type { CommandQueue } from './CommandQueue';
import type { ReminderActionHandler } from './ReminderScheduler';
import type { VoiceRequestHandler } from './ShortcutService';
import type { Unsubscribe } from './Unsubscribe';

const RETRY_REPLY =
  "Jotbell couldn't save that yet. It will try again when you open the app.";

/** Routes the native command queue to `onAction` and `onVoiceRequest`. */
export interface CommandDispatcher {
  onAction(handler: ReminderActionHandler): Unsubscribe;
  onVoiceRequest(handler: VoiceRequestHandler): Unsubscribe;
  onCommandQueued(listener: () => void): Unsubscribe;
  /**
   * Applies the queued commands in order, awaits `beforeAcknowledge`, then
   * acknowledges them. A command whose handler rejects stays queued, and so do
   * the later ones, which may depend on it.
   */
  dispatchCommands(beforeAcknowledge: () => Promise<void>): Promise<void>;
  /** Opening a to-do changes nothing, so it bypasses the queue. */
  dispatchOpenAction(todoId: string): void;
  /** Lists the ids of the to-dos whose queued command is not yet stored. */
  listUnappliedTodoIds(): Promise<string[]>;
}

export function createCommandDispatcher(
  queue: CommandQueue,
): CommandDispatcher {
  const enqueue = createSerialQueue();
  const repliesByCommandId = new Map<string, string>();
  let actionHandler: ReminderActionHandler | null = null;
  let voiceHandler: VoiceRequestHandler | null = null;

  async function readCommands(): Promise<Command[]> {
    const texts = await withTimeout(queue.readCommands());
    return texts.flatMap(text => parseCommand(text) ?? []);
  }

  async function applyCommand(command: Command): Promise<string> {
    if (!actionHandler || !voiceHandler) {
      throw new Error('onAction and onVoiceRequest must precede dispatch');
    }
    switch (command.type) {
      case 'refresh':
        return '';
      case 'voice':
        return voiceHandler(command);
      default:
        await actionHandler({ ...command, action: command.type });
        return '';
    }
  }

  async function applyUntilFailure(commands: Command[]): Promise<void> {
    try {
      for (const command of commands) {
        if (!repliesByCommandId.has(command.commandId)) {
          const reply = await applyCommand(command);
          repliesByCommandId.set(command.commandId, reply);
        }
      }
    } catch (error) {
      console.warn('A command failed and stays queued', error);
    }
  }

  async function acknowledgeCommands(commands: Command[]): Promise<void> {
    for (const { commandId } of commands) {
      const reply = repliesByCommandId.get(commandId);
      queue.sendReply(commandId, reply ?? RETRY_REPLY);
    }
    for (const { commandId } of commands) {
      if (repliesByCommandId.has(commandId)) {
        await withTimeout(queue.removeCommand(commandId));
        repliesByCommandId.delete(commandId);
      }
    }
  }

  return {
    onAction(handler) {
      actionHandler = handler;
      return () => {
        actionHandler = null;
      };
    },
    onVoiceRequest(handler) {
      voiceHandler = handler;
      return () => {
        voiceHandler = null;
      };
    },
    onCommandQueued: listener => queue.onCommandQueued(listener),
    dispatchCommands: beforeAcknowledge =>
      enqueue(async () => {
        const commands = await readCommands();
        await applyUntilFailure(commands);
        await beforeAcknowledge();
        await acknowledgeCommands(commands);
      }),
    dispatchOpenAction(todoId) {
      void actionHandler?.({ action: 'open', todoId });
    },
    async listUnappliedTodoIds() {
      const commands = await readCommands();
      return commands
        .filter(command => command.type !== 'refresh')
        .filter(command => !repliesByCommandId.has(command.commandId))
        .map(command =>
          command.type === 'voice' ? command.commandId : command.todoId,
        );
    },
  };
}
