import { SECOND_MS } from '../domain/durations';
import { TEST_REMINDER_ID, type Reminder } from '../domain/reminder';
import { planReminders } from '../domain/reminderPlan';
import {
  getReminderVerdict,
  type ReminderVerdict,
} from '../domain/reminderVerdict';
import type { DeliveryRestrictions } from '../services/ReminderScheduler';
import { scheduleReminder } from '../sync/syncReminders';
import { withTimeout } from '../utils/withTimeout';
import { readTime } from './clockThunks';
import type { AppThunk } from './createStore';
import { refreshPermissions } from './permissionThunks';
import { selectPermissions, selectTodoLists } from './selectors';

export const TEST_REMINDER_DELAY_SECONDS = 5;

export interface ReminderStatus extends DeliveryRestrictions {
  /** What the system holds for to-dos, soonest first. */
  pendingReminders: Reminder[];
  verdict: ReminderVerdict;
}

/** Syncs, then reads the phone's state. It also refreshes the permissions in the store. */
export function readReminderStatus(): AppThunk<Promise<ReminderStatus>> {
  return async (dispatch, getState, { services, runSync }) => {
    const scheduler = services.reminderScheduler;
    await Promise.all([dispatch(refreshPermissions()), runSync()]);
    const [restrictions, pending] = await withTimeout(
      Promise.all([scheduler.getRestrictions(), scheduler.pending()]),
    );
    const pendingReminders = pending
      .filter(reminder => reminder.todoId !== TEST_REMINDER_ID)
      .sort((left, right) => left.dueAt - right.dueAt);
    const { notifications, exactAlarms } = selectPermissions(getState());
    const { open } = selectTodoLists(getState());
    const [next] = planReminders(open, readTime(services.clock));
    const verdict = getReminderVerdict({
      canNotify: notifications === 'granted',
      canUseExactAlarms: exactAlarms === 'granted',
      isAlertBlocked: restrictions.isAlertBlocked,
      isBatteryRestricted:
        restrictions.isBackgroundRestricted &&
        services.device.platform === 'android',
      isNextMissing:
        next !== undefined &&
        !pending.some(
          ({ id, dueAt }) => id === next.id && dueAt === next.dueAt,
        ),
      pendingCount: pendingReminders.length,
    });
    return { ...restrictions, pendingReminders, verdict };
  };
}

export function sendTestReminder(): AppThunk<Promise<'scheduled' | 'denied'>> {
  return (_dispatch, _getState, { services }) => {
    const dueAt =
      services.clock.getCurrentEpochMs() +
      TEST_REMINDER_DELAY_SECONDS * SECOND_MS;
    return withTimeout(
      scheduleReminder(services.reminderScheduler, {
        id: TEST_REMINDER_ID,
        todoId: TEST_REMINDER_ID,
        title: 'Test reminder',
        body: 'Your reminders will arrive like this one.',
        dueAt,
        scheduledDueAt: dueAt,
      }),
    );
  };
}
