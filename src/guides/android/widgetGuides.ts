import { OPEN_ANDROID_SETTINGS } from '../actions';
import { createListPicture } from '../createListPicture';
import type { Guide } from '../Guide';
import {
  HOME_WIDGET_SUMMARY,
  LOCK_WIDGET_SUMMARY,
  USE_HOME_WIDGET_STEP,
} from '../widgetSteps';

export const homeWidget: Guide = {
  title: 'Home widget',
  summary: HOME_WIDGET_SUMMARY,
  action: { kind: 'addWidget', label: 'Add widget', widgetKind: 'list' },
  steps: [
    {
      instruction: 'Touch and hold an empty spot on the home screen',
      picture: { kind: 'homeScreen', scene: 'hold' },
    },
    {
      instruction: 'Tap *Widgets*',
      picture: {
        kind: 'homeMenu',
        anchor: 'wallpaper',
        rows: [
          { label: 'Wallpaper & style', icon: 'display' },
          { label: 'Widgets', icon: 'widgets', isTarget: true },
          { label: 'Home settings', icon: 'settings' },
        ],
      },
    },
    {
      instruction: 'Choose *Jotbell* and add *Up next*',
      detail: 'Resize it to show one to-do or three.',
      picture: { kind: 'gallery', scene: 'listWidget' },
    },
    USE_HOME_WIDGET_STEP,
  ],
};

export const lockWidget: Guide = {
  title: 'Lock widget',
  summary: LOCK_WIDGET_SUMMARY,
  minVersion: { value: 36, name: 'Android 16' },
  note: {
    title: 'Mainly for Pixel phones',
    message:
      'If your phone has no lock screen widgets, Next to-do also fits on the home screen.',
  },
  action: OPEN_ANDROID_SETTINGS,
  steps: [
    {
      instruction: 'In Settings, turn on *Widgets on lock screen*',
      detail: "It's under Display & touch, then Lock screen.",
      picture: createListPicture(
        'Lock screen',
        'Shortcuts',
        { label: 'Widgets on lock screen', control: 'switch', isTarget: true },
        { label: 'Dynamic clock', control: 'switch' },
      ),
    },
    {
      instruction:
        'Swipe left on the lock screen, then touch and hold to add a widget',
      picture: { kind: 'lockScreen', scene: 'widgetPage' },
    },
    {
      instruction: 'Under *Jotbell*, add *Next to-do*',
      detail: 'Anyone who sees your lock screen can read this to-do.',
      picture: { kind: 'gallery', scene: 'nextWidget' },
      action: {
        kind: 'addWidget',
        label: 'Add widget to home screen',
        widgetKind: 'next',
      },
    },
  ],
};
