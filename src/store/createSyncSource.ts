import { isTodo } from '../domain/todo';
import type { Services } from '../services/Services';
import type { Repository } from '../storage/createRepository';
import type { SyncSource } from '../sync/SyncSource';
import { readTime } from './clockThunks';
import type { AppStore } from './createStore';
import { refreshPermissions } from './permissionThunks';
import { selectSettings, selectTodoLists } from './selectors';
import { calendarProblemChanged } from './systemSlice';

export function createSyncSource(
  store: AppStore,
  repository: Repository,
  { clock, commandDispatcher }: Services,
): SyncSource {
  return {
    getTime: () => readTime(clock),
    getSettings: () => selectSettings(store.getState()),
    getOpenTodos: () => selectTodoLists(store.getState()).open,
    getRecord: repository.getRecord,
    isUnreadable: id => repository.isUnreadable(id),
    listUnsyncedRecords: () => repository.listUnsyncedRecords(),
    listUnappliedTodoIds: () => commandDispatcher.listUnappliedTodoIds(),
    async updateEventFields(id, fields) {
      const [change] = await repository.writeRecords(() => {
        const record = repository.getRecord(id);
        return isTodo(record) ? [{ ...record, ...fields }] : [];
      });
      return isTodo(change?.after) ? change.after : undefined;
    },
    removeTombstones: ids => repository.removeTombstones(ids),
    setAppCalendarId: appCalendarId =>
      repository.updateSettings({ appCalendarId }),
    reportCalendarProblem(problem) {
      store.dispatch(calendarProblemChanged(problem));
    },
    reportDeniedPermission() {
      void store.dispatch(refreshPermissions());
    },
  };
}
