import { createRuntime, type Runtime } from '../../src/createRuntime';
import { DEFAULT_SETTINGS, type Settings } from '../../src/domain/settings';
import type { RecordChange } from '../../src/domain/undo';
import type { DevicePlatform } from '../../src/services/DeviceService';
import type { AppThunk } from '../../src/store/createStore';
import { createFakePhone } from '../fakes/createFakePhone';
import type { FakeEvent } from '../fakes/phoneState';
import {
  createOperationLog,
  type OperationRequest,
} from './createOperationLog';
import type { VirtualTimers } from './installVirtualTimers';
import { trackCommands } from './trackCommands';

/** Each native call takes this long, so that a step can start between any two. */
const CALL_DURATION_MS = 1;

export interface SimulationOptions {
  platform: DevicePlatform;
  /** ISO instant. */
  startTime: string;
  settings: Partial<Settings>;
}

export type Simulation = ReturnType<typeof createSimulation>;

/** The real runtime on a fake phone, and what the model remembers about both. */
export function createSimulation(
  options: SimulationOptions,
  timers: VirtualTimers,
) {
  // The time phrase parser loads through real I/O, which virtual time cannot order.
  const settings = {
    ...DEFAULT_SETTINGS,
    ...options.settings,
    isTimePhraseEnabled: false,
  };
  const phone = createFakePhone({
    platform: options.platform,
    nowMs: Date.parse(options.startTime),
    storage: { formatVersion: '1', settings: JSON.stringify(settings) },
  });
  const log = createOperationLog(phone);
  let runtime: Runtime | null = null;

  phone.calls.delay('*', CALL_DURATION_MS);
  phone.subscribe(
    'backgroundTaskRequested',
    () => void runtime?.runBackgroundSync(),
  );

  function getRuntime(): Runtime {
    runtime ??= createRuntime(
      trackCommands(phone.startProcess(), log, settings),
    );
    return runtime;
  }

  const simulation = {
    phone,
    timers,
    log,
    settings,
    /** The changes that the toast on screen can undo. */
    undoableChanges: [] as RecordChange[],
    queuedCommandIds: new Set<string>(),
    foreignEvents: [] as FakeEvent[],
    /** The notes of the app's events that were changed in the calendar app. */
    editedEventNotes: new Set<string>(),
    deletedEventNotes: new Set<string>(),
    faultRemovers: [] as (() => void)[],
    hungCallResumers: [] as (() => void)[],
    /** Something happened that the app can learn of only on foreground. */
    needsForeground: false,

    /** Starts the process if it is stopped. */
    getRuntime,
    stopProcess(): void {
      phone.stopProcess();
      timers.clearAll();
      log.abandonRunningOperations();
      runtime = null;
      simulation.undoableChanges = [];
    },
    /** Does not wait, so that later steps overlap the operation. */
    startOperation<T>(
      thunk: AppThunk<Promise<T>>,
      request: OperationRequest,
    ): Promise<T> {
      const result = getRuntime().store.dispatch(thunk);
      log.trackOperation(request, result);
      return result;
    },
  };
  return simulation;
}
