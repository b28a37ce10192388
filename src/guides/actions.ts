import type { GuideAction } from './Guide';

/** iOS has no public link to Settings other than the app's own page. */
export const OPEN_IOS_SETTINGS: GuideAction = {
  kind: 'openLink',
  label: 'Open Settings',
  target: 'appSettings',
};

export const IOS_SETTINGS_DETAIL =
  "If Settings opens on Jotbell's page, go back to the main list.";

export const OPEN_ANDROID_SETTINGS: GuideAction = {
  kind: 'openLink',
  label: 'Open Settings',
  target: 'systemSettings',
};

export const OPEN_SHORTCUTS: GuideAction = {
  kind: 'openLink',
  label: 'Open Shortcuts',
  target: 'shortcutsApp',
};
