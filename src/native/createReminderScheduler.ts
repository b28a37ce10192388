import type { Reminder } from '../domain/reminder';
import type { CommandDispatcher } from '../services/createCommandDispatcher';
import type { ReminderScheduler } from '../services/ReminderScheduler';
import NativeReminders, {
  type ReminderRecord,
} from './specs/NativeJotbellReminders';

function toReminders(records: ReminderRecord[]): Reminder[] {
  return records.map(record => ({
    id: record.reminderId,
    todoId: record.todoId,
    title: record.title,
    body: record.body,
    dueAt: record.firesAtMs,
    scheduledDueAt: record.scheduledDueAtMs,
  }));
}

export function createReminderScheduler(
  dispatcher: CommandDispatcher,
): ReminderScheduler {
  return {
    async schedule(id, title, dueAt, options) {
      const isScheduled = await NativeReminders.scheduleReminder(
        id,
        options.todoId,
        title,
        options.body,
        dueAt,
        options.scheduledDueAt,
        options.snoozeMs,
      );
      return isScheduled ? 'scheduled' : 'denied';
    },
    cancel: id => NativeReminders.cancelReminder(id),
    cancelAll: () => NativeReminders.cancelAllReminders(),
    pending: () => NativeReminders.listPendingReminders().then(toReminders),
    listDelivered: () =>
      NativeReminders.listDeliveredReminders().then(toReminders),
    removeDelivered: id => NativeReminders.removeDeliveredReminder(id),
    getRestrictions: () => NativeReminders.getRestrictions(),
    onAction: handler => dispatcher.onAction(handler),
  };
}
