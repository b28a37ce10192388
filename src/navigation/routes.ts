import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { GuideId } from '../domain/guideIds';
import type { ShortcutLaunch } from '../domain/launch';

export type TabParamList = {
  List: undefined;
  Setup: undefined;
  Settings: undefined;
};

export type ChoiceSetting =
  'theme' | 'eventMinutes' | 'defaultRealertIntervalMinutes';

export type RootStackParamList = {
  Home: NavigatorScreenParams<TabParamList> | undefined;
  QuickAdd: ShortcutLaunch;
  Edit: { todoId: string; isAboveOverlay?: boolean };
  Search: undefined;
  /** A null `todoId` moves every overdue to-do. */
  Postpone: { todoId: string | null };
  ClearDone: undefined;
  Guide: { guideId: GuideId };
  CalendarAccess: undefined;
  CalendarPicker: undefined;
  SettingChoice: { setting: ChoiceSetting };
  ReminderCheck: undefined;
  ImportBackup: undefined;
  DeleteAll: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export const IN_APP_LAUNCH: ShortcutLaunch = {
  source: 'inApp',
  prefillText: null,
};

/** The sheets and dialogs, which leave the screen below visible. */
const OVERLAY_ROUTE_NAMES = [
  'QuickAdd',
  'Postpone',
  'ClearDone',
  'CalendarAccess',
  'SettingChoice',
  'DeleteAll',
] satisfies (keyof RootStackParamList)[];

export function isOverlayRoute({ name }: { name: string }): boolean {
  return OVERLAY_ROUTE_NAMES.some(overlayName => overlayName === name);
}
