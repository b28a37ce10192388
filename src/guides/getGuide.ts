import type { GuideId } from '../domain/guideIds';
import type { DevicePlatform } from '../services/DeviceService';
import * as androidButtons from './android/buttonGuides';
import * as androidCalendars from './android/calendarGuides';
import * as androidShortcuts from './android/shortcutGuides';
import * as androidWidgets from './android/widgetGuides';
import type { Guide, SystemVersion } from './Guide';
import * as iosButtons from './ios/buttonGuides';
import * as iosCalendars from './ios/calendarGuides';
import * as iosControls from './ios/controlGuides';
import * as iosWidgets from './ios/widgetGuides';

const GUIDES: Record<GuideId, Record<DevicePlatform, Guide>> = {
  actionButton: {
    ios: iosButtons.actionButton,
    android: androidButtons.actionButton,
  },
  backTap: { ios: iosButtons.backTap, android: androidButtons.backTap },
  controlCenter: {
    ios: iosControls.controlCenter,
    android: androidShortcuts.controlCenter,
  },
  lockButton: {
    ios: iosControls.lockButton,
    android: androidButtons.lockButton,
  },
  voice: { ios: iosButtons.voice, android: androidShortcuts.voice },
  homeWidget: {
    ios: iosWidgets.homeWidget,
    android: androidWidgets.homeWidget,
  },
  lockWidget: {
    ios: iosWidgets.lockWidget,
    android: androidWidgets.lockWidget,
  },
  googleCalendar: {
    ios: iosCalendars.googleCalendar,
    android: androidCalendars.googleCalendar,
  },
  timeTree: { ios: iosCalendars.timeTree, android: androidCalendars.timeTree },
};

export function getGuide(guideId: GuideId, platform: DevicePlatform): Guide {
  return GUIDES[guideId][platform];
}

/** Returns the version that `guide` needs when `systemVersion` is lower, otherwise null. */
export function getMissingVersion(
  { minVersion }: Guide,
  systemVersion: number,
): SystemVersion | null {
  return minVersion && systemVersion < minVersion.value ? minVersion : null;
}
