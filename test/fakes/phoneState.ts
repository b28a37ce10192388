import type { Calendar } from '../../src/domain/calendar';
import type { Command } from '../../src/domain/command';
import { HOUR_MS } from '../../src/domain/durations';
import type { LaunchRequest } from '../../src/domain/launch';
import type { Reminder } from '../../src/domain/reminder';
import type { ThemePreference } from '../../src/domain/settings';
import type { WidgetSnapshot } from '../../src/domain/widgetSnapshot';
import type { ProviderEvent } from '../../src/services/CalendarProvider';
import type {
  DevicePlatform,
  HapticKind,
} from '../../src/services/DeviceService';
import type { LinkTarget } from '../../src/services/LinkOpener';
import type {
  PermissionKind,
  PermissionStatus,
} from '../../src/services/PermissionService';
import type { DeliveryRestrictions } from '../../src/services/ReminderScheduler';
import type { WidgetKind } from '../../src/services/ShortcutInstaller';

export interface StoredReminder extends Reminder {
  snoozeMs: number;
}

export interface Alert extends Reminder {
  deliveredAtMs: number;
}

export interface FakeCalendar extends Calendar {
  isWritable: boolean;
}

export interface FakeEvent extends ProviderEvent {
  title: string;
  startMs: number;
  endMs: number;
}

export interface FakeFile {
  name: string;
  text: string;
}

/** The system state that outlives the app process. It is JSON-serializable. */
export interface PhoneState {
  platform: DevicePlatform;
  systemVersion: number;
  nowMs: number;
  timeZone: string;
  is24Hour: boolean;
  /** The last number used for a command, calendar or event id. */
  lastSerialNumber: number;
  storage: Record<string, string>;

  permissions: Record<PermissionKind, PermissionStatus>;
  promptAnswer: 'granted' | 'denied';
  shownPrompts: PermissionKind[];

  /** Sorted by `dueAt`. */
  pendingReminders: StoredReminder[];
  deliveredReminders: StoredReminder[];
  /** Every notification ever shown, in delivery order. */
  alerts: Alert[];
  peakPendingCount: number;
  restrictions: DeliveryRestrictions;
  /** How late Android delivers while exact alarms are denied. */
  inexactAlarmDelayMs: number;

  queuedCommands: Command[];
  lastCommand: Command | null;
  launchRequests: LaunchRequest[];
  /** The `message` of each `returnToPreviousApp` call on Android. */
  returnsToPreviousApp: string[];

  calendars: FakeCalendar[];
  events: FakeEvent[];
  acceptsLocalCalendar: boolean;

  widgetSnapshot: WidgetSnapshot | null;
  pinnedWidgets: WidgetKind[];
  isTileAdded: boolean;
  isQuickAddIconEnabled: boolean;

  isTimeTreeInstalled: boolean;
  openedLinks: (LinkTarget | `${PermissionKind}Settings`)[];

  savedFiles: FakeFile[];
  isSaveDialogCancelled: boolean;
  /** Null makes the user cancel the open dialog. */
  nextPickedFile: FakeFile | null;

  haptics: HapticKind[];
  systemTheme: ThemePreference;
}

/** Initial values. `permissions` may name only some kinds. */
export type PhoneOptions = Partial<Omit<PhoneState, 'permissions'>> & {
  permissions?: Partial<PhoneState['permissions']>;
};

const DEFAULT_SYSTEM_VERSIONS = { ios: 26, android: 36 };

export function createPhoneState(options: PhoneOptions): PhoneState {
  const platform = options.platform ?? 'ios';
  return {
    platform,
    systemVersion: DEFAULT_SYSTEM_VERSIONS[platform],
    nowMs: Date.parse('2027-01-13T19:00:00Z'),
    timeZone: 'America/New_York',
    is24Hour: false,
    lastSerialNumber: 0,
    storage: {},
    promptAnswer: 'granted',
    shownPrompts: [],
    pendingReminders: [],
    deliveredReminders: [],
    alerts: [],
    peakPendingCount: 0,
    restrictions: { isAlertBlocked: false, isBackgroundRestricted: false },
    inexactAlarmDelayMs: HOUR_MS,
    queuedCommands: [],
    lastCommand: null,
    launchRequests: [],
    returnsToPreviousApp: [],
    calendars: [],
    events: [],
    acceptsLocalCalendar: true,
    widgetSnapshot: null,
    pinnedWidgets: [],
    isTileAdded: false,
    isQuickAddIconEnabled: false,
    isTimeTreeInstalled: false,
    openedLinks: [],
    savedFiles: [],
    isSaveDialogCancelled: false,
    nextPickedFile: null,
    haptics: [],
    systemTheme: 'system',
    ...options,
    permissions: {
      notifications: 'granted',
      calendar: 'granted',
      exactAlarms: 'granted',
      ...options.permissions,
    },
  };
}

export function takeSerialNumber(state: PhoneState): number {
  state.lastSerialNumber += 1;
  return state.lastSerialNumber;
}
