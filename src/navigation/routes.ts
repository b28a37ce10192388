import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RowRoutes } from '../components/TodoList/TodoList';
import type { GuideId } from '../domain/guideIds';
import type { ShortcutLaunch } from '../domain/launch';

export type TabParamList = {
  List: undefined;
  Setup: undefined;
  Settings: undefined;
};

export type ChoiceSetting =
  'theme' | 'eventMinutes' | 'defaultRealertIntervalMinutes';

export type RootStackParamList = RowRoutes & {
  Home: NavigatorScreenParams<TabParamList> | undefined;
  QuickAdd: ShortcutLaunch;
  Search: undefined;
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
