import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type ReminderRecord = {
  reminderId: string;
  todoId: string;
  title: string;
  body: string;
  firesAtMs: number;
  scheduledDueAtMs: number;
};

export type RestrictionsRecord = {
  isAlertBlocked: boolean;
  isBackgroundRestricted: boolean;
};

export interface Spec extends TurboModule {
  /** Resolves to false when notifications are not permitted. */
  scheduleReminder(
    reminderId: string,
    todoId: string,
    title: string,
    body: string,
    firesAtMs: number,
    scheduledDueAtMs: number,
    snoozeMs: number,
  ): Promise<boolean>;
  cancelReminder(reminderId: string): Promise<void>;
  cancelAllReminders(): Promise<void>;
  listPendingReminders(): Promise<ReminderRecord[]>;
  listDeliveredReminders(): Promise<ReminderRecord[]>;
  removeDeliveredReminder(reminderId: string): Promise<void>;
  getRestrictions(): Promise<RestrictionsRecord>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('JotbellReminders');
