import { OPEN_ANDROID_SETTINGS } from '../actions';
import { createListPicture } from '../createListPicture';
import type { Guide, GuideStep } from '../Guide';

const QUICK_ADD_ICON_STEP: GuideStep = {
  instruction: 'Turn on the *Add to-do* icon',
  detail:
    'This shortcut can only open an app, so Quick Add gets an icon of its own.',
  picture: { kind: 'homeScreen', scene: 'quickAdd' },
  hasQuickAddIconSwitch: true,
};

const APP_CHOOSER_PICTURE = createListPicture(
  'Apps',
  { label: 'Add to-do', icon: 'quickAdd', control: 'choice', isTarget: true },
  { label: 'Calendar', icon: 'calendar', control: 'choice' },
  { label: 'Camera', icon: 'camera', control: 'choice' },
);

export const actionButton: Guide = {
  title: 'Side button',
  summary: 'Press twice to add a to-do',
  note: {
    title: 'For Samsung Galaxy phones',
    message:
      'On a Pixel, use Quick Tap. On other phones, search Settings for “double press”.',
  },
  action: OPEN_ANDROID_SETTINGS,
  steps: [
    QUICK_ADD_ICON_STEP,
    {
      instruction: 'In Settings, open *Advanced features*',
      picture: createListPicture(
        'Settings',
        { label: 'Display', icon: 'display' },
        { label: 'Advanced features', icon: 'advanced', isTarget: true },
        { label: 'Accessibility', icon: 'accessibility' },
      ),
    },
    {
      instruction: 'Tap *Side button*, then turn on and tap *Double press*',
      detail: 'Older phones call it Side key.',
      picture: createListPicture(
        'Side button',
        {
          label: 'Double press',
          detail: 'Camera',
          control: 'switch',
          isTarget: true,
        },
        { label: 'Long press', detail: 'Power off menu' },
      ),
    },
    {
      instruction: 'Under *Apps* or *Open app*, find and choose *Add to-do*',
      picture: APP_CHOOSER_PICTURE,
    },
    {
      instruction: 'Press the button twice to try it',
      picture: { kind: 'hardware', scene: 'sideButton' },
    },
  ],
};

export const backTap: Guide = {
  title: 'Quick Tap',
  summary: 'Two taps on the back',
  minVersion: { value: 31, name: 'Android 12' },
  note: {
    title: 'For Pixel 4a (5G) and later',
    message: 'On a Samsung Galaxy, use the side button instead.',
  },
  action: OPEN_ANDROID_SETTINGS,
  steps: [
    {
      instruction: 'In Settings, tap *System*, *Gestures*, then *Quick Tap*',
      picture: createListPicture(
        'Gestures',
        { label: 'Quick Tap to start actions', isTarget: true },
        'Quickly open camera',
        'One-handed mode',
      ),
    },
    {
      instruction: 'Turn it on, then tap the gear beside *Open app*',
      picture: createListPicture(
        'Quick Tap',
        { label: 'Take screenshot', control: 'choice' },
        { label: 'Show notifications', control: 'choice' },
        { label: 'Open app', control: 'gear', isTarget: true },
      ),
    },
    {
      instruction: 'Tap the gear beside *Jotbell* and choose *Add to-do*',
      detail: 'To talk instead of typing, choose Speak a to-do.',
      picture: createListPicture(
        'Jotbell',
        { label: 'Jotbell', icon: 'jotbell', control: 'choice' },
        {
          label: 'Add to-do',
          icon: 'quickAdd',
          control: 'choice',
          isTarget: true,
        },
        { label: 'Speak a to-do', icon: 'speak', control: 'choice' },
      ),
    },
    {
      instruction: 'Tap the back twice to try it',
      picture: { kind: 'hardware', scene: 'back' },
    },
  ],
};

export const lockButton: Guide = {
  title: 'Lock screen button',
  summary: 'In a corner of the lock screen',
  note: {
    title: 'For Samsung Galaxy phones',
    message:
      'A Pixel allows only its own shortcuts there. Use the Quick Settings tile instead.',
  },
  steps: [
    QUICK_ADD_ICON_STEP,
    {
      instruction: 'Touch and hold the lock screen, then unlock',
      detail: 'On older phones, go to Settings, Lock screen, then Shortcuts.',
      picture: { kind: 'lockScreen', scene: 'hold' },
    },
    {
      instruction: 'Tap a shortcut in a bottom corner',
      picture: { kind: 'lockButtons', scene: 'replace' },
    },
    {
      instruction: 'Choose *Add to-do*, then tap *Done*',
      picture: APP_CHOOSER_PICTURE,
    },
    {
      instruction: 'Swipe the shortcut to try it',
      detail: 'Quick Add opens once your phone is unlocked.',
      picture: { kind: 'lockButtons', scene: 'button' },
    },
  ],
};
