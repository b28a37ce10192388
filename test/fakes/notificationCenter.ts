import type { Reminder } from '../../src/domain/reminder';
import type { PhoneState, StoredReminder } from './phoneState';

const IOS_PENDING_LIMIT = 64;

export function toReminder(reminder: StoredReminder): Reminder {
  const { id, todoId, title, body, dueAt, scheduledDueAt } = reminder;
  return { id, todoId, title, body, dueAt, scheduledDueAt };
}

export function omitReminder(
  reminders: StoredReminder[],
  reminderId: string,
): StoredReminder[] {
  return reminders.filter(({ id }) => id !== reminderId);
}

function getDeliveryTimeMs(state: PhoneState, { dueAt }: Reminder): number {
  const isInexact =
    state.platform === 'android' && state.permissions.exactAlarms !== 'granted';
  return dueAt + (isInexact ? state.inexactAlarmDelayMs : 0);
}

/** Returns null when no reminder is pending. */
export function getNextDeliveryTimeMs(state: PhoneState): number | null {
  const [reminder] = state.pendingReminders;
  return reminder ? getDeliveryTimeMs(state, reminder) : null;
}

/** Returns the number of reminders that fired. Without permission they show nothing. */
export function deliverDueReminders(state: PhoneState): number {
  const dueReminders = state.pendingReminders.filter(
    reminder => getDeliveryTimeMs(state, reminder) <= state.nowMs,
  );
  state.pendingReminders = state.pendingReminders.slice(dueReminders.length);
  if (state.permissions.notifications === 'granted') {
    for (const reminder of dueReminders) {
      state.deliveredReminders = [
        ...omitReminder(state.deliveredReminders, reminder.id),
        reminder,
      ];
      state.alerts.push({
        ...toReminder(reminder),
        deliveredAtMs: state.nowMs,
      });
    }
  }
  return dueReminders.length;
}

/** Returns false when notifications are not permitted. */
export function scheduleReminder(
  state: PhoneState,
  reminder: StoredReminder,
): boolean {
  if (state.permissions.notifications !== 'granted') {
    return false;
  }
  const reminders = [
    ...omitReminder(state.pendingReminders, reminder.id),
    reminder,
  ];
  state.peakPendingCount = Math.max(state.peakPendingCount, reminders.length);
  // iOS does not reliably keep the soonest requests, and reports no error.
  if (state.platform !== 'ios' || reminders.length <= IOS_PENDING_LIMIT) {
    state.pendingReminders = reminders.sort((a, b) => a.dueAt - b.dueAt);
  }
  deliverDueReminders(state);
  return true;
}
