import { Linking, Platform } from 'react-native';
import { openSettings } from 'react-native-permissions';
import type { LinkOpener, LinkTarget } from '../services/LinkOpener';
import NativeSystemAndroid from './specs/NativeJotbellSystemAndroid';

const TIMETREE_PACKAGE = 'works.jubilee.timetree';

const TIMETREE_STORE_URL =
  Platform.OS === 'android'
    ? `https://play.google.com/store/apps/details?id=${TIMETREE_PACKAGE}`
    : 'https://apps.apple.com/app/id952578473';

/** Each rejects, or resolves to false, when nothing opens. */
const OPENERS: Record<LinkTarget, () => Promise<unknown>> = {
  appSettings: () => Linking.openSettings(),
  backgroundSettings: () => Linking.openSettings(),
  systemSettings: () => Linking.sendIntent('android.settings.SETTINGS'),
  accountSettings: () => Linking.sendIntent('android.settings.SYNC_SETTINGS'),
  alertSettings: () =>
    NativeSystemAndroid?.openReminderChannelSettings() ??
    openSettings('notifications'),
  shortcutsApp: () => Linking.openURL('shortcuts://'),
  googleCalendarSite: () =>
    Linking.openURL(
      'https://calendar.google.com/calendar/r/settings/createcalendar',
    ),
  timeTree: () =>
    NativeSystemAndroid?.openApp(TIMETREE_PACKAGE) ??
    Linking.openURL('timetree://'),
  timeTreeStorePage: () => Linking.openURL(TIMETREE_STORE_URL),
};

export const linkOpener: LinkOpener = {
  openLink: target =>
    OPENERS[target]().then(
      result => result !== false,
      () => false,
    ),
};
