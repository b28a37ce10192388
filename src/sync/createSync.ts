import type { Services } from '../services/Services';
import { createSyncRunner } from './createSyncRunner';
import { syncCalendar } from './syncCalendar';
import { syncReminders } from './syncReminders';
import type { SyncSource } from './SyncSource';
import { createWidgetSync } from './syncWidgets';

/**
 * Returns a function that brings reminders, calendar and widgets up to date.
 * The three run independently, and the promise never rejects.
 */
export function createSync(
  { reminderScheduler, calendarStore, widgetPublisher }: Services,
  source: SyncSource,
): () => Promise<void> {
  let shouldReplaceAll = true;
  const runners = [
    createSyncRunner('syncReminders', async awaitCall => {
      await syncReminders({
        scheduler: reminderScheduler,
        source,
        awaitCall,
        shouldReplaceAll,
      });
      shouldReplaceAll = false;
    }),
    createSyncRunner('syncCalendar', awaitCall =>
      syncCalendar({ calendarStore, source, awaitCall }),
    ),
    createSyncRunner('syncWidgets', createWidgetSync(widgetPublisher, source)),
  ];
  return async () => {
    await Promise.all(runners.map(requestRun => requestRun()));
  };
}
