import type { Command } from '../../../src/domain/command';
import { getTodoUrl } from '../../../src/domain/launch';
import { updateState, type FakeSystem } from '../FakeSystem';
import { omitReminder, scheduleReminder } from '../notificationCenter';
import { takeSerialNumber, type StoredReminder } from '../phoneState';
import { QUICK_ADD_URL, requestLaunch } from './createLaunchControls';

/**
 * Notification taps, voice and background refresh, as docs/native-contract.md
 * describes them. A returned promise resolves to the reply. While no process
 * runs, the command stays queued and the promise waits for the next process.
 */
export function createCommandControls(system: FakeSystem) {
  const { state, events, replyResolvers } = system;

  function createCommonFields() {
    const suffix = takeSerialNumber(state).toString(16).padStart(12, '0');
    return {
      commandId: `00000000-0000-4000-8000-${suffix}`,
      tappedAt: state.nowMs,
    };
  }

  function queueCommand(command: Command): Promise<string> {
    const { commandId } = command;
    const resolveEarlierCaller = replyResolvers.get(commandId);
    const reply = new Promise<string>(resolve => {
      replyResolvers.set(commandId, text => {
        resolveEarlierCaller?.(text);
        resolve(text);
      });
    });
    updateState(system, {
      queuedCommands: [...state.queuedCommands, command],
      lastCommand: command,
    });
    events.emit('commandQueued');
    if (state.platform === 'android') {
      events.emit('backgroundTaskRequested');
    }
    return reply;
  }

  function dismissNotification(reminderId: string): StoredReminder {
    const reminder = state.deliveredReminders.find(
      ({ id }) => id === reminderId,
    );
    if (!reminder) {
      throw new Error(`No delivered notification has id "${reminderId}"`);
    }
    updateState(system, {
      deliveredReminders: omitReminder(state.deliveredReminders, reminderId),
    });
    return reminder;
  }

  return {
    dismissNotification,

    tapNotificationAction(
      reminderId: string,
      type: 'got-it' | 'snooze-10',
    ): Promise<string> {
      const reminder = dismissNotification(reminderId);
      if (type === 'snooze-10') {
        const dueAt = state.nowMs + reminder.snoozeMs;
        scheduleReminder(state, { ...reminder, dueAt, scheduledDueAt: dueAt });
      }
      const { todoId, scheduledDueAt } = reminder;
      return queueCommand({
        ...createCommonFields(),
        type,
        todoId,
        scheduledDueAt,
      });
    },

    tapNotificationBody(reminderId: string): void {
      const { todoId } = dismissNotification(reminderId);
      requestLaunch(system, {
        url: getTodoUrl(todoId),
        source: 'widget',
      });
    },

    /** Blank `text` opens Quick Add, and the reply is empty. */
    speakVoiceRequest(text: string): Promise<string> {
      if (text.trim() === '') {
        requestLaunch(system, { url: QUICK_ADD_URL, source: 'voice' });
        return Promise.resolve('');
      }
      return queueCommand({ ...createCommonFields(), type: 'voice', text });
    },

    requestBackgroundRefresh: () =>
      queueCommand({ ...createCommonFields(), type: 'refresh' }),

    /** Delivers the most recent command again, with the same `commandId`. */
    repeatLastCommand(): Promise<string> {
      if (!state.lastCommand) {
        throw new Error('lastCommand is null: no command has been queued');
      }
      return queueCommand(state.lastCommand);
    },
  };
}
