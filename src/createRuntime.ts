import type { Services } from './services/Services';
import { createRepository } from './storage/createRepository';
import {
  handleLaunchRequest,
  handleReminderAction,
  handleVoiceRequest,
  processCommands,
  refreshApp,
} from './store/commandThunks';
import { createStore, type AppStore } from './store/createStore';
import { createSyncSource } from './store/createSyncSource';
import { settingsChanged } from './store/settingsSlice';
import {
  loadFailed,
  recordsChanged,
  todosLoaded,
  unreadableCountChanged,
} from './store/todosSlice';
import { createSync } from './sync/createSync';

export interface Runtime {
  store: AppStore;
  services: Services;
  /** Applies the queued commands and syncs. Never rejects. */
  runBackgroundSync: () => Promise<void>;
  /** Unsubscribes from the services. */
  stop(): void;
}

/** Starts the app's logic, which runs with or without a mounted screen. */
export function createRuntime(services: Services): Runtime {
  const repository = createRepository(services.storage, {
    onSettingsChanged: (values, areUnreadable) =>
      store.dispatch(settingsChanged({ values, areUnreadable })),
    onLoaded: todos => store.dispatch(todosLoaded(todos)),
    onLoadFailed: failure => store.dispatch(loadFailed(failure)),
    onRecordsChanged: changes => store.dispatch(recordsChanged(changes)),
    onUnreadableCountChanged: count =>
      store.dispatch(unreadableCountChanged(count)),
  });
  const store: AppStore = createStore({ services, repository, runSync });
  const sync = createSync(
    services,
    createSyncSource(store, repository, services),
  );

  // Before a successful load the list is empty, and sync would cancel everything.
  function runSync(): Promise<void> {
    return repository.isLoaded() ? sync() : Promise.resolve();
  }

  const { dispatch } = store;
  const dispatchRefresh = () => dispatch(refreshApp());
  const subscriptions = [
    services.reminderScheduler.onAction(event =>
      dispatch(handleReminderAction(event)),
    ),
    services.shortcuts.onVoiceRequest(request =>
      dispatch(handleVoiceRequest(request)),
    ),
    services.shortcuts.onLaunch(request =>
      dispatch(handleLaunchRequest(request)),
    ),
    services.commandDispatcher.onCommandQueued(
      () => void dispatch(processCommands()),
    ),
    services.device.onForeground(() => void dispatchRefresh()),
    services.clock.onChange(() => void dispatchRefresh()),
  ];
  void dispatchRefresh();

  return {
    store,
    services,
    runBackgroundSync: dispatchRefresh,
    stop: () => subscriptions.forEach(unsubscribe => unsubscribe()),
  };
}
