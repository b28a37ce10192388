import type { Calendar } from '../domain/calendar';
import type { Settings } from '../domain/settings';
import { withTimeout } from '../utils/withTimeout';
import type { AppThunk } from './createStore';

export function updateSettings(changes: Partial<Settings>): AppThunk {
  return async (_dispatch, _getState, { repository, runSync }) => {
    await repository.updateSettings(changes);
    void runSync();
  };
}

export function listCalendars(): AppThunk<Promise<Calendar[] | 'denied'>> {
  return (_dispatch, _getState, { services }) =>
    withTimeout(services.calendarStore.listWritable());
}

/** Pass null for the app's own calendar. */
export function chooseCalendar(calendar: Calendar | null): AppThunk {
  return updateSettings({
    calendarTarget: calendar ? 'chosen' : 'appCalendar',
    chosenCalendarId: calendar?.id ?? null,
    chosenCalendarAccount: calendar?.accountName ?? null,
  });
}

/** Removes every to-do, notification and event. Settings stay. */
export function deleteAllData(): AppThunk<
  Promise<{ remainingEventCount: number }>
> {
  return async (_dispatch, _getState, { services, repository, runSync }) => {
    await repository.deleteAll();
    // A slow call could also cancel a later to-do's reminder, so a sync follows it.
    services.reminderScheduler.cancelAll().then(runSync, runSync);
    await runSync();
    const remainingEvents = repository
      .listUnsyncedRecords()
      .filter(record => record.status === 'deleted' && record.eventStartAt);
    return { remainingEventCount: remainingEvents.length };
  };
}
