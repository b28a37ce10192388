import { OPEN_ANDROID_SETTINGS } from '../actions';
import {
  createGoogleCalendarGuide,
  createTimeTreeGuide,
} from '../createCalendarGuides';
import { createListPicture } from '../createListPicture';

export const googleCalendar = createGoogleCalendarGuide([
  {
    instruction:
      "In the Google Calendar app's settings, turn on *Sync* for Jotbell",
    detail:
      "If it isn't listed, tap Show more, or check that your Google account is on this phone.",
    action: {
      kind: 'openLink',
      label: 'Open account settings',
      target: 'accountSettings',
    },
    picture: createListPicture(
      'Jotbell',
      { label: 'Sync', control: 'switch', isTarget: true },
      { label: 'Color', detail: 'Basil' },
    ),
  },
  {
    instruction: 'Under *General*, turn on sharing with other apps',
    detail: "Without it, Jotbell can't see your Google calendars.",
    picture: createListPicture(
      'General',
      { label: 'Show week number', control: 'switch' },
      {
        label: 'Share Google Calendar data with other apps',
        control: 'switch',
        isTarget: true,
      },
    ),
  },
]);

export const timeTree = createTimeTreeGuide({
  instruction: 'Allow TimeTree to use your calendar',
  detail: 'In Settings, tap Apps, TimeTree, Permissions, then Calendar.',
  action: OPEN_ANDROID_SETTINGS,
  picture: createListPicture(
    'Calendar permission',
    { label: 'Allow', control: 'choice', isTarget: true },
    { label: "Don't allow", control: 'choice' },
  ),
});
