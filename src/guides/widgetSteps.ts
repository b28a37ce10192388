import type { GuideStep } from './Guide';

export const HOME_WIDGET_SUMMARY = "See what's next at a glance";

export const LOCK_WIDGET_SUMMARY = 'No need to unlock';

export const USE_HOME_WIDGET_STEP: GuideStep = {
  instruction: 'Tap *+* to add a to-do',
  detail: 'Tap a row to open that to-do.',
  picture: { kind: 'homeScreen', scene: 'widget' },
};
