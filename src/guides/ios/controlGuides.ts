import type { Guide, GuideStep, SystemVersion } from '../Guide';

const CONTROLS_VERSION: SystemVersion = { value: 18, name: 'iOS 18' };

export const CUSTOMIZE_LOCK_SCREEN_STEP: GuideStep = {
  instruction: 'Touch and hold the Lock Screen, then tap *Customize*',
  detail: "If you're asked which screen, choose Lock Screen.",
  picture: { kind: 'lockScreen', scene: 'customize' },
};

export const controlCenter: Guide = {
  title: 'Control Center',
  summary: 'One swipe away in every app',
  minVersion: CONTROLS_VERSION,
  steps: [
    {
      instruction: 'Swipe down from the top right corner and tap *+*',
      detail: 'On an iPhone with a Home button, swipe up from the bottom.',
      picture: { kind: 'controlCenter', scene: 'edit' },
    },
    {
      instruction: 'Tap *Add a Control*',
      picture: { kind: 'controlCenter', scene: 'addControl' },
    },
    {
      instruction:
        'Search for Jotbell, then choose *Add to-do* from the results',
      picture: { kind: 'gallery', scene: 'control' },
    },
    {
      instruction: 'Tap the new control to try it',
      picture: { kind: 'controlCenter', scene: 'control' },
    },
  ],
};

export const lockButton: Guide = {
  title: 'Lock Screen button',
  summary: 'Right beside the flashlight',
  minVersion: CONTROLS_VERSION,
  note: {
    title: 'For iPhones with Face ID',
    message:
      'With a Home button, or before iOS 18, use the round Add to-do lock widget instead.',
  },
  steps: [
    CUSTOMIZE_LOCK_SCREEN_STEP,
    {
      instruction:
        'Tap *−* to remove a bottom button, then tap *+* in its place',
      picture: { kind: 'lockButtons', scene: 'replace' },
    },
    {
      instruction: 'Search for Jotbell, then tap *Add to-do* and *Done*',
      picture: { kind: 'gallery', scene: 'control' },
    },
    {
      instruction: 'Press and hold the button to try it',
      detail: 'Quick Add opens once your iPhone is unlocked.',
      picture: { kind: 'lockButtons', scene: 'button' },
    },
  ],
};
