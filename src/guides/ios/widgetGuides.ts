import type { Guide } from '../Guide';
import {
  HOME_WIDGET_SUMMARY,
  LOCK_WIDGET_SUMMARY,
  USE_HOME_WIDGET_STEP,
} from '../widgetSteps';
import { CUSTOMIZE_LOCK_SCREEN_STEP } from './controlGuides';

export const homeWidget: Guide = {
  title: 'Home widget',
  summary: HOME_WIDGET_SUMMARY,
  steps: [
    {
      instruction: 'Touch and hold an empty spot on the Home Screen',
      picture: { kind: 'homeScreen', scene: 'hold' },
    },
    {
      instruction: 'Tap *Edit*, then *Add Widget*',
      detail: 'Before iOS 18, tap + in the top corner.',
      picture: {
        kind: 'homeMenu',
        anchor: 'edit',
        rows: [
          { label: 'Add Widget', icon: 'widgets', isTarget: true },
          { label: 'Customize', icon: 'display' },
          { label: 'Edit Pages', icon: 'actionButton' },
        ],
      },
    },
    {
      instruction: 'Choose *Jotbell*, swipe to a size and tap *Add Widget*',
      detail: 'Small shows one to-do, and medium shows three.',
      picture: { kind: 'gallery', scene: 'listWidget' },
    },
    USE_HOME_WIDGET_STEP,
  ],
};

export const lockWidget: Guide = {
  title: 'Lock widget',
  summary: LOCK_WIDGET_SUMMARY,
  steps: [
    CUSTOMIZE_LOCK_SCREEN_STEP,
    {
      instruction: 'Tap *Add Widgets*',
      picture: { kind: 'lockScreen', scene: 'widgetArea' },
    },
    {
      instruction: 'Choose *Jotbell*, then *Next to-do*',
      detail: 'The round Add to-do widget beside it opens Quick Add.',
      picture: { kind: 'gallery', scene: 'nextWidget' },
    },
    {
      instruction: 'Close the list and tap *Done*',
      detail: 'Anyone who sees your Lock Screen can read this to-do.',
      picture: { kind: 'lockScreen', scene: 'widget' },
    },
  ],
};
