import type { CommandDispatcher } from '../../../src/services/createCommandDispatcher';
import type { ReminderScheduler } from '../../../src/services/ReminderScheduler';
import type { FakeProcess } from '../createFakeProcess';
import {
  omitReminder,
  scheduleReminder,
  toReminder,
} from '../notificationCenter';

export function createFakeReminderScheduler(
  { state, defineCall }: FakeProcess,
  dispatcher: CommandDispatcher,
): ReminderScheduler {
  return {
    schedule: defineCall(
      'reminderScheduler.schedule',
      (id, title, dueAt, options) =>
        scheduleReminder(state, { id, title, dueAt, ...options })
          ? 'scheduled'
          : 'denied',
    ),
    cancel: defineCall('reminderScheduler.cancel', id => {
      state.pendingReminders = omitReminder(state.pendingReminders, id);
    }),
    cancelAll: defineCall('reminderScheduler.cancelAll', () => {
      state.pendingReminders = [];
      state.deliveredReminders = [];
    }),
    pending: defineCall('reminderScheduler.pending', () =>
      state.pendingReminders.map(toReminder),
    ),
    listDelivered: defineCall('reminderScheduler.listDelivered', () =>
      state.deliveredReminders.map(toReminder),
    ),
    removeDelivered: defineCall('reminderScheduler.removeDelivered', id => {
      state.deliveredReminders = omitReminder(state.deliveredReminders, id);
    }),
    getRestrictions: defineCall('reminderScheduler.getRestrictions', () => ({
      ...state.restrictions,
    })),
    onAction: handler => dispatcher.onAction(handler),
  };
}
