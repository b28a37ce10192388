export type GuideId =
  | 'actionButton'
  | 'backTap'
  | 'controlCenter'
  | 'lockButton'
  | 'voice'
  | 'homeWidget'
  | 'lockWidget'
  | 'googleCalendar'
  | 'timeTree';
