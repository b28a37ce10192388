import type { Reminder, ReminderActionEvent } from '../domain/reminder';
import type { Unsubscribe } from './Unsubscribe';

export interface ScheduleOptions {
  todoId: string;
  body: string;
  /** The to-do's due time that this reminder stands for, in epoch ms. */
  scheduledDueAt: number;
  /** Lets native code snooze the notification before JavaScript has started. */
  snoozeMs: number;
}

export interface DeliveryRestrictions {
  /** Permission is granted, but the Android channel or the iOS alerts are off. */
  isAlertBlocked: boolean;
  /** Android restricts the app's battery use, or iOS its background refresh. */
  isBackgroundRestricted: boolean;
}

export type ReminderActionCommand =
  /** Each delivery of one button tap has the same `commandId`. */
  | (ReminderActionEvent & { commandId: string })
  /** A tap on a notification's body, or on a widget's row. */
  | { action: 'open'; todoId: string };

export type ReminderActionHandler = (
  event: ReminderActionCommand,
) => Promise<void>;

/** Local notifications. Times are epoch milliseconds. */
export interface ReminderScheduler {
  /** Replaces a pending reminder that has the same `id`. */
  schedule(
    id: string,
    title: string,
    dueAt: number,
    options: ScheduleOptions,
  ): Promise<'scheduled' | 'denied'>;
  /** Cancels a pending reminder. A delivered notification stays. */
  cancel(id: string): Promise<void>;
  /** Removes every pending reminder and every delivered notification. */
  cancelAll(): Promise<void>;
  pending(): Promise<Reminder[]>;
  listDelivered(): Promise<Reminder[]>;
  removeDelivered(id: string): Promise<void>;
  getRestrictions(): Promise<DeliveryRestrictions>;
  onAction(handler: ReminderActionHandler): Unsubscribe;
}
