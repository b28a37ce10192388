import { Platform } from 'react-native';
import {
  canScheduleExactAlarms,
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import type {
  PermissionKind,
  PermissionService,
  PermissionStatus,
} from '../services/PermissionService';

const IS_ANDROID = Platform.OS === 'android';

const CALENDAR_PERMISSIONS = IS_ANDROID
  ? [PERMISSIONS.ANDROID.READ_CALENDAR, PERMISSIONS.ANDROID.WRITE_CALENDAR]
  : [PERMISSIONS.IOS.CALENDARS];

const SETTINGS_PAGES = {
  notifications: 'notifications',
  calendar: 'application',
  exactAlarms: 'alarms',
} as const;

async function checkSystemStatuses(
  kind: PermissionKind,
): Promise<SystemStatus[]> {
  switch (kind) {
    case 'notifications':
      return [(await checkNotifications()).status];
    case 'calendar':
      return Object.values(await checkMultiple(CALENDAR_PERMISSIONS));
    case 'exactAlarms':
      return !IS_ANDROID || (await canScheduleExactAlarms())
        ? ['granted']
        : ['blocked'];
  }
}

async function requestSystemStatuses(
  kind: PermissionKind,
): Promise<SystemStatus[]> {
  switch (kind) {
    case 'notifications':
      return [(await requestNotifications(['alert', 'sound'])).status];
    case 'calendar':
      return Object.values(await requestMultiple(CALENDAR_PERMISSIONS));
    case 'exactAlarms':
      return checkSystemStatuses(kind);
  }
}

/** Android has a notification prompt from API level 33. */
function hasPrompt(kind: PermissionKind): boolean {
  return !(
    kind === 'notifications' &&
    IS_ANDROID &&
    Number(Platform.Version) < 33
  );
}

const isGranted = (status: SystemStatus) => status === 'granted';

// react-native-permissions calls a permission "denied" while it can be requested.
const isRequestable = (status: SystemStatus) => status === 'denied';

/**
 * Android's check does not tell "never asked" from "refused", so a refusal is
 * remembered in `storage`. After one, the fix link opens the system settings.
 */
export function createPermissionService(
  storage: KeyValueStorage,
): PermissionService {
  const getRefusalKey = (kind: PermissionKind) => `permissionRefused:${kind}`;

  async function wasRefused(kind: PermissionKind): Promise<boolean> {
    const key = getRefusalKey(kind);
    return IS_ANDROID && Boolean((await storage.getMany([key]))[key]);
  }

  return {
    async getStatus(kind): Promise<PermissionStatus> {
      const statuses = await checkSystemStatuses(kind);
      if (statuses.every(isGranted)) {
        return 'granted';
      }
      return hasPrompt(kind) &&
        statuses.some(isRequestable) &&
        !(await wasRefused(kind))
        ? 'undetermined'
        : 'denied';
    },
    async request(kind): Promise<PermissionStatus> {
      const statuses = await requestSystemStatuses(kind);
      if (statuses.every(isGranted)) {
        return 'granted';
      }
      if (IS_ANDROID) {
        await storage.setMany({ [getRefusalKey(kind)]: 'true' });
      }
      return 'denied';
    },
    openSettings: kind => openSettings(SETTINGS_PAGES[kind]),
  };
}
