export const GUIDE_IDS = [
  'actionButton',
  'backTap',
  'controlCenter',
  'lockButton',
  'voice',
  'homeWidget',
  'lockWidget',
  'googleCalendar',
  'timeTree',
] as const;

export type GuideId = (typeof GUIDE_IDS)[number];
