import { OPEN_IOS_SETTINGS } from '../actions';
import {
  createGoogleCalendarGuide,
  createTimeTreeGuide,
} from '../createCalendarGuides';
import { createListPicture } from '../createListPicture';

export const googleCalendar = createGoogleCalendarGuide([
  {
    instruction: 'Add your Google account to this iPhone',
    detail:
      'In Settings, tap Apps, Calendar, Calendar Accounts, then Add Account. Before iOS 18, start at Calendar.',
    action: OPEN_IOS_SETTINGS,
    picture: createListPicture(
      'Calendar Accounts',
      'iCloud',
      'Subscribed Calendars',
      { label: 'Add Account', isTarget: true },
    ),
  },
  {
    instruction: 'Turn on *Calendars* for that account',
    detail:
      "If the Jotbell calendar doesn't arrive, select it at calendar.google.com/calendar/syncselect.",
    picture: createListPicture(
      'Gmail',
      { label: 'Mail', icon: 'mail', control: 'switch' },
      {
        label: 'Calendars',
        icon: 'calendar',
        control: 'switch',
        isTarget: true,
      },
    ),
  },
]);

export const timeTree = createTimeTreeGuide({
  instruction: 'Give TimeTree *Full Access* to your calendars',
  detail: 'In Settings, tap Privacy & Security, Calendars, then TimeTree.',
  picture: createListPicture(
    'TimeTree',
    { label: 'None', control: 'choice' },
    { label: 'Add Events Only', control: 'choice' },
    { label: 'Full Access', control: 'choice', isTarget: true },
  ),
});
