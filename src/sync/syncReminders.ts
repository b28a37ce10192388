import { SNOOZE_MS } from '../domain/dueTimes';
import { MINUTE_MS } from '../domain/durations';
import { TEST_REMINDER_ID, type Reminder } from '../domain/reminder';
import { findRemindedTodo } from '../domain/reminderActions';
import { MAX_PENDING_COUNT, planReminders } from '../domain/reminderPlan';
import type { ReminderScheduler } from '../services/ReminderScheduler';
import type { AwaitCall } from './createSyncRunner';
import { runForEach } from './runForEach';
import type { SyncSource } from './SyncSource';

interface ReminderSyncOptions {
  scheduler: ReminderScheduler;
  source: SyncSource;
  awaitCall: AwaitCall;
  /** Also replaces unchanged reminders, as the first run after launch does. */
  shouldReplaceAll: boolean;
}

function isSameReminder(left: Reminder, right: Reminder | undefined): boolean {
  return (
    left.title === right?.title &&
    left.body === right.body &&
    left.dueAt === right.dueAt &&
    left.scheduledDueAt === right.scheduledDueAt
  );
}

export function scheduleReminder(
  scheduler: ReminderScheduler,
  { id, title, dueAt, todoId, body, scheduledDueAt }: Reminder,
): Promise<'scheduled' | 'denied'> {
  return scheduler.schedule(id, title, dueAt, {
    todoId,
    body,
    scheduledDueAt,
    snoozeMs: SNOOZE_MS,
  });
}

/** Makes the pending reminders equal the plan, and removes obsolete delivered ones. */
export async function syncReminders({
  scheduler,
  source,
  awaitCall,
  shouldReplaceAll,
}: ReminderSyncOptions): Promise<void> {
  // The order matters. Native code queues a snooze before it schedules it, and
  // a reminder that fires after `time` is read must already be in `pending`.
  const pending = await awaitCall(scheduler.pending());
  const unappliedTodoIds = await source.listUnappliedTodoIds();
  const time = source.getTime();

  const isProtected = ({ todoId }: Reminder) =>
    todoId === TEST_REMINDER_ID ||
    source.isUnreadable(todoId) ||
    unappliedTodoIds.includes(todoId);
  const isCurrent = ({ todoId, scheduledDueAt }: Reminder) =>
    findRemindedTodo(source.getRecord(todoId), scheduledDueAt, time.zone) !==
    null;
  // Android delivers an inexact alarm late. Cancelling it would lose the alert.
  const isLate = (reminder: Reminder) =>
    reminder.dueAt <= time.nowMs && isCurrent(reminder);

  const kept = pending.filter(item => isProtected(item) || isLate(item));
  const slotCount = Math.max(0, MAX_PENDING_COUNT - kept.length);
  const planned = planReminders(source.getOpenTodos(), time, slotCount).filter(
    reminder => !isProtected(reminder),
  );
  const expectedIds = new Set([...kept, ...planned].map(({ id }) => id));
  const pendingById = new Map(pending.map(reminder => [reminder.id, reminder]));
  // Replacing a reminder that is about to fire could make it alert twice.
  const needsScheduling = (reminder: Reminder) =>
    !isSameReminder(reminder, pendingById.get(reminder.id)) ||
    (shouldReplaceAll && reminder.dueAt > time.nowMs + MINUTE_MS);

  const cancelReminders = (reminders: Reminder[]) =>
    runForEach(reminders, ({ id }) => awaitCall(scheduler.cancel(id)));
  const isPendingAtOtherTime = ({ id, dueAt }: Reminder) =>
    pendingById.has(id) && pendingById.get(id)?.dueAt !== dueAt;

  // Cancelling comes first, and must succeed, to stay under the system's limit.
  await cancelReminders(pending.filter(({ id }) => !expectedIds.has(id)));
  await runForEach(planned.filter(needsScheduling), async reminder => {
    const result = await awaitCall(scheduleReminder(scheduler, reminder));
    if (result === 'denied') {
      source.reportDeniedPermission();
      // These would alert at their old time once the permission returns.
      await cancelReminders(planned.filter(isPendingAtOtherTime));
      return 'stop';
    }
  });

  // Read last, because an obsolete reminder can fire until it is cancelled.
  const delivered = await awaitCall(scheduler.listDelivered());
  await runForEach(
    delivered.filter(
      reminder => !isProtected(reminder) && !isCurrent(reminder),
    ),
    ({ id }) => awaitCall(scheduler.removeDelivered(id)),
  );
}
