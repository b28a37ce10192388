export interface DeliveryConditions {
  canNotify: boolean;
  canUseExactAlarms: boolean;
  isAlertBlocked: boolean;
  /** Android only: iOS delivers a scheduled notification whatever the app may do. */
  isBatteryRestricted: boolean;
  /** The phone does not hold the reminder that should ring next. */
  isNextMissing: boolean;
  pendingCount: number;
}

export type ReminderVerdict =
  'blocked' | 'notScheduled' | 'mayBeLate' | 'nothingUpcoming' | 'onTime';

/** Answers "will my next reminder ring?" with the worst condition that holds. */
export function getReminderVerdict(
  conditions: DeliveryConditions,
): ReminderVerdict {
  if (!conditions.canNotify || conditions.isAlertBlocked) {
    return 'blocked';
  }
  if (conditions.isNextMissing) {
    return 'notScheduled';
  }
  if (!conditions.canUseExactAlarms || conditions.isBatteryRestricted) {
    return 'mayBeLate';
  }
  return conditions.pendingCount > 0 ? 'onTime' : 'nothingUpcoming';
}
