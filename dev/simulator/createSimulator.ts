import { createRuntime, type Runtime } from '../../src/createRuntime';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import { createEmitter } from '../../test/fakes/createEmitter';
import { browserBackupFiles } from './browserBackupFiles';
import { createPersistentPhone } from './createPersistentPhone';
import type { PreviewQuery } from './parseQuery';

export type Simulator = ReturnType<typeof createSimulator>;

export interface SimulatorProps {
  simulator: Simulator;
}

/** Starts and stops the app on a fake phone, at the moments a phone would. */
export function createSimulator(query: PreviewQuery) {
  const { phone, resetPhone } = createPersistentPhone(query);
  const events = createEmitter<'changed'>();
  let runtime: Runtime | null = null;
  let hasWindow = false;
  let removeStorageFailure: Unsubscribe | null = null;
  let revision = 0;

  function notifyChange(): void {
    revision += 1;
    // The app can change the phone's state during a React render.
    queueMicrotask(() => events.emit('changed'));
  }

  function startRuntime(): Runtime {
    runtime ??= createRuntime({
      ...phone.startProcess(),
      backupFiles: browserBackupFiles,
    });
    notifyChange();
    return runtime;
  }

  function showWindow(): void {
    hasWindow = true;
    startRuntime();
  }

  // On a phone, storage answers from another thread, in a later macrotask.
  phone.calls.delay('storage', 0);
  phone.subscribe('stateChanged', notifyChange);
  phone.subscribe('launchRequested', showWindow);
  phone.subscribe('commandQueued', startRuntime);
  phone.subscribe(
    'backgroundTaskRequested',
    () => void startRuntime().runBackgroundSync(),
  );

  return {
    phone,
    resetPhone,
    subscribe: (listener: () => void) => events.subscribe('changed', listener),
    getRevision: () => revision,
    getRuntime: () => runtime,
    /** Null while the app is stopped or runs in the background. */
    getVisibleRuntime: () => (hasWindow ? runtime : null),

    openApp: () => {
      if (runtime) {
        phone.foregroundApp();
      }
      showWindow();
    },

    stopApp: () => {
      runtime?.stop();
      runtime = null;
      hasWindow = false;
      phone.stopProcess();
    },

    /** Sends the clock event too, since the app's own timers follow real time. */
    skipToTime: (epochMs: number) => {
      phone.advanceClockTo(epochMs);
      phone.setClock(epochMs);
    },

    isStorageFailing: () => removeStorageFailure !== null,
    setStorageFailing: (isFailing: boolean) => {
      removeStorageFailure?.();
      removeStorageFailure = isFailing ? phone.calls.fail('storage') : null;
      notifyChange();
    },
  };
}
