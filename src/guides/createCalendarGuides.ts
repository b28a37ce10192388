import { createListPicture } from './createListPicture';
import type { Guide, GuideStep } from './Guide';

const CREATE_CALENDAR_STEP: GuideStep = {
  instruction:
    'On the Google Calendar website, create a calendar named *Jotbell*',
  detail: 'Already have one with that name? Skip this step.',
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
  instruction: "In that calendar's settings, remove its *Event notifications*",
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
    'The calendar can take a few minutes to reach this phone. New to-dos then go there, unless you chose another one.',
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
    summary: 'To-dos on all your devices',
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
    summary: 'To-dos beside your plans',
    note: {
      title: 'Only you will see them',
      message:
        "TimeTree shows a phone's calendars only to their owner, not to the people you share with.",
    },
    action: { kind: 'openTimeTree', label: 'Open TimeTree' },
    steps: [
      accessStep,
      {
        instruction: 'In TimeTree, open the *Home Calendar* and tap the filter',
        picture: { kind: 'month', scene: 'filter' },
      },
      {
        instruction: 'Turn on *Jotbell* and save',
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
        instruction: 'Find your to-dos in the calendar',
        detail:
          "They update by themselves. Don't import them: an import is a copy that never changes.",
        picture: { kind: 'month', scene: 'event' },
      },
    ],
  };
}
