/** One pending or delivered notification. Times are epoch milliseconds. */
export interface Reminder {
  /** The to-do's id for its first reminder, `todoId:epochMs` for any further one. */
  id: string;
  todoId: string;
  title: string;
  body: string;
  /** When the notification appears. */
  dueAt: number;
  /** The to-do's due time that it stands for. Earlier than `dueAt` for a follow-up alert. */
  scheduledDueAt: number;
}

export interface ReminderActionEvent {
  action: 'got-it' | 'snooze-10';
  todoId: string;
  tappedAt: number;
  scheduledDueAt: number;
}

/** The id and `todoId` of the reminder that the Reminder check sends. */
export const TEST_REMINDER_ID = 'test-reminder';
