import { createListPicture } from './createListPicture';
import type { Guide, GuideStep } from './Guide';

const CREATE_CALENDAR_STEP: GuideStep = {
  instruction:
    'On the Google Calendar website, create a calendar named Jotbell',
  detail:
    'Only Google can add a calendar to your account. If you have one by that name, skip this.',
  picture: {
    kind: 'webForm',
    title: 'Create new calendar',
    fields: [
      { label: 'Name', value: 'Jotbell', isTarget: true },
      { label: 'Description', value: 'My to-dos' },
    ],
    button: 'Create calendar',
  },
};

const REMOVE_NOTIFICATIONS_STEP: GuideStep = {
  instruction: "In that calendar's settings, remove its event notifications",
  detail: "Jotbell already reminds you, so you'd get each alert twice.",
  picture: {
    kind: 'webForm',
    title: 'Event notifications',
    fields: [
      {
        label: 'Notification',
        value: '30 minutes',
        isRemovable: true,
        isTarget: true,
      },
    ],
    button: 'Add notification',
  },
};

const CHOOSE_CALENDAR_STEP: GuideStep = {
  instruction: 'Check that Jotbell writes to it',
  detail:
    'New to-dos go there once the calendar reaches this phone, which can take a few minutes.',
  action: { kind: 'chooseCalendar', label: 'Choose calendar' },
  picture: createListPicture(
    'Calendar',
    {
      label: 'Jotbell',
      detail: 'Google',
      icon: 'jotbell',
      control: 'choice',
      isTarget: true,
    },
    {
      label: 'Personal',
      detail: 'Google',
      icon: 'calendar',
      control: 'choice',
    },
  ),
};

/** `syncSteps` bring the calendar from the Google account to the phone. */
export function createGoogleCalendarGuide(syncSteps: GuideStep[]): Guide {
  return {
    title: 'Google Calendar',
    summary: 'See your to-dos on every device',
    action: {
      kind: 'openLink',
      label: 'Open Google Calendar',
      target: 'googleCalendarSite',
    },
    steps: [
      CREATE_CALENDAR_STEP,
      REMOVE_NOTIFICATIONS_STEP,
      ...syncSteps,
      CHOOSE_CALENDAR_STEP,
    ],
  };
}

/** `accessStep` grants TimeTree the calendar permission. */
export function createTimeTreeGuide(accessStep: GuideStep): Guide {
  return {
    title: 'TimeTree',
    summary: 'See your to-dos beside your plans',
    note: {
      title: 'Only you will see them',
      message:
        "TimeTree shows a phone's calendars only to their owner, not to the people you share with.",
    },
    action: { kind: 'openTimeTree', label: 'Open TimeTree' },
    steps: [
      accessStep,
      {
        instruction: 'In TimeTree, open the Home Calendar and tap the filter',
        picture: { kind: 'month', scene: 'filter' },
      },
      {
        instruction: 'Turn on the Jotbell calendar and save',
        detail:
          "It's listed once you've saved a to-do to the calendar. If Jotbell writes to another calendar, turn on that one.",
        picture: createListPicture(
          'Calendars to show',
          { label: 'Family', control: 'checkbox' },
          { label: 'Jotbell', control: 'checkbox', isTarget: true },
          { label: 'Holidays', control: 'checkbox' },
        ),
      },
      {
        instruction: 'Your to-dos appear and stay up to date',
        detail:
          "There's no need to import them. An import is a copy that never updates.",
        picture: { kind: 'month', scene: 'event' },
      },
    ],
  };
}
