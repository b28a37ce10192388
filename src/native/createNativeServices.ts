import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createCalendarStore } from '../services/createCalendarStore';
import { createCommandDispatcher } from '../services/createCommandDispatcher';
import { createShortcutService } from '../services/createShortcutService';
import type { Services } from '../services/Services';
import { backupFiles } from './backupFiles';
import { calendarProvider } from './calendarProvider';
import { createPermissionService } from './createPermissionService';
import { createReminderScheduler } from './createReminderScheduler';
import { clock, device } from './device';
import { linkOpener } from './linkOpener';
import { commandQueue, launchQueue } from './queues';
import NativeSystemAndroid from './specs/NativeJotbellSystemAndroid';
import NativeWidgets from './specs/NativeJotbellWidgets';

export function createNativeServices(): Services {
  const storage = createAsyncStorage('jotbell');
  const commandDispatcher = createCommandDispatcher(commandQueue);
  return {
    backupFiles,
    calendarStore: createCalendarStore(calendarProvider),
    clock,
    commandDispatcher,
    device,
    linkOpener,
    permissions: createPermissionService(storage),
    reminderScheduler: createReminderScheduler(commandDispatcher),
    shortcutInstaller: NativeSystemAndroid ?? null,
    shortcuts: createShortcutService(launchQueue, commandDispatcher, message =>
      NativeSystemAndroid?.returnToPreviousApp(message),
    ),
    storage,
    widgetPublisher: {
      publishSnapshot: snapshot =>
        NativeWidgets.publishSnapshot(JSON.stringify(snapshot)),
    },
  };
}
