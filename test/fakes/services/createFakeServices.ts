import { createCalendarStore } from '../../../src/services/createCalendarStore';
import { createCommandDispatcher } from '../../../src/services/createCommandDispatcher';
import { createShortcutService } from '../../../src/services/createShortcutService';
import type { Services } from '../../../src/services/Services';
import type { FakeProcess } from '../createFakeProcess';
import type { FakeSystem } from '../FakeSystem';
import { createFakeBackupFiles } from './createFakeBackupFiles';
import { createFakeCalendarProvider } from './createFakeCalendarProvider';
import { createFakeClock } from './createFakeClock';
import { createFakeCommandQueue } from './createFakeCommandQueue';
import { createFakeDevice } from './createFakeDevice';
import { createFakeLaunchQueue } from './createFakeLaunchQueue';
import { createFakeLinkOpener } from './createFakeLinkOpener';
import { createFakePermissions } from './createFakePermissions';
import { createFakeReminderScheduler } from './createFakeReminderScheduler';
import { createFakeShortcutInstaller } from './createFakeShortcutInstaller';
import { createFakeStorage } from './createFakeStorage';
import { createFakeWidgetPublisher } from './createFakeWidgetPublisher';

/** Only the native layer is fake. The rules above it are those of `src/services`. */
export function createFakeServices(
  { state, replyResolvers }: FakeSystem,
  appProcess: FakeProcess,
): Services {
  const isAndroid = state.platform === 'android';
  const commandDispatcher = createCommandDispatcher(
    createFakeCommandQueue(appProcess, replyResolvers),
  );

  function returnToPreviousApp(message: string): void {
    if (isAndroid) {
      appProcess.runEffect(() => state.returnsToPreviousApp.push(message));
    }
  }

  return {
    backupFiles: createFakeBackupFiles(appProcess),
    calendarStore: createCalendarStore(createFakeCalendarProvider(appProcess)),
    clock: createFakeClock(appProcess),
    commandDispatcher,
    device: createFakeDevice(appProcess),
    linkOpener: createFakeLinkOpener(appProcess),
    permissions: createFakePermissions(appProcess),
    reminderScheduler: createFakeReminderScheduler(
      appProcess,
      commandDispatcher,
    ),
    shortcutInstaller: isAndroid
      ? createFakeShortcutInstaller(appProcess)
      : null,
    shortcuts: createShortcutService(
      createFakeLaunchQueue(appProcess),
      commandDispatcher,
      returnToPreviousApp,
    ),
    storage: createFakeStorage(appProcess),
    widgetPublisher: createFakeWidgetPublisher(appProcess),
  };
}
