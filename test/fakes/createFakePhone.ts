import type { Services } from '../../src/services/Services';
import { createCalendarControls } from './controls/createCalendarControls';
import { createClockControls } from './controls/createClockControls';
import { createCommandControls } from './controls/createCommandControls';
import { createLaunchControls } from './controls/createLaunchControls';
import { createSettingControls } from './controls/createSettingControls';
import { createCallInterceptor } from './createCallInterceptor';
import { createEmitter } from './createEmitter';
import { createFakeProcess, type FakeProcess } from './createFakeProcess';
import { updateState, type FakeSystem, type SystemEvent } from './FakeSystem';
import { getWidgetContent } from './getWidgetContent';
import { createPhoneState, type PhoneOptions } from './phoneState';
import { createFakeServices } from './services/createFakeServices';

export type FakePhone = ReturnType<typeof createFakePhone>;

/**
 * A phone without the app. Read results from `state`, act through the controls,
 * and inject faults through `calls`. The phone never starts a process itself:
 * a host that wants that subscribes to "commandQueued", "launchRequested" and
 * "backgroundTaskRequested", which is Android's headless task.
 */
export function createFakePhone(options: PhoneOptions = {}) {
  const state = createPhoneState(options);
  const events = createEmitter<SystemEvent>();
  const system: FakeSystem = { state, events, replyResolvers: new Map() };
  const interceptor = createCallInterceptor(stopProcess);
  let appProcess: FakeProcess | null = null;

  function stopProcess(): void {
    if (appProcess) {
      appProcess.stop();
      appProcess = null;
      updateState(system, { launchRequests: [] });
    }
  }

  return {
    state,
    calls: interceptor.controls,
    subscribe: events.subscribe,

    /** Stops the running process, if any, and returns the services of a new one. */
    startProcess(): Services {
      stopProcess();
      appProcess = createFakeProcess(system, interceptor);
      return createFakeServices(system, appProcess);
    },
    /** Drops the process's listeners. Its calls never take effect or settle. */
    stopProcess,
    isProcessRunning: () => appProcess !== null,

    getWidgetContent: () => getWidgetContent(state),
    ...createCalendarControls(system),
    ...createClockControls(system),
    ...createCommandControls(system),
    ...createLaunchControls(system),
    ...createSettingControls(system),
  };
}
