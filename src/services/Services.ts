import type { BackupFileService } from './BackupFileService';
import type { CalendarStore } from './CalendarStore';
import type { Clock } from './Clock';
import type { CommandDispatcher } from './createCommandDispatcher';
import type { DeviceService } from './DeviceService';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LinkOpener } from './LinkOpener';
import type { PermissionService } from './PermissionService';
import type { ReminderScheduler } from './ReminderScheduler';
import type { ShortcutInstaller } from './ShortcutInstaller';
import type { ShortcutService } from './ShortcutService';
import type { WidgetPublisher } from './WidgetPublisher';

/** Everything that the app needs from the phone. */
export interface Services {
  backupFiles: BackupFileService;
  calendarStore: CalendarStore;
  clock: Clock;
  commandDispatcher: CommandDispatcher;
  device: DeviceService;
  linkOpener: LinkOpener;
  permissions: PermissionService;
  reminderScheduler: ReminderScheduler;
  /** Null on iOS. */
  shortcutInstaller: ShortcutInstaller | null;
  shortcuts: ShortcutService;
  storage: KeyValueStorage;
  widgetPublisher: WidgetPublisher;
}
