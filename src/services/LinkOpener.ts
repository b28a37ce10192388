export type LinkTarget =
  | 'appSettings'
  /** Android: the Settings home screen. iOS has no public link to it. */
  | 'systemSettings'
  /** Android: the accounts screen. */
  | 'accountSettings'
  /** Android: the reminder channel. iOS: the app's notification settings. */
  | 'alertSettings'
  /** The app's own page, which holds its battery or background refresh setting. */
  | 'backgroundSettings'
  /** iOS: the Shortcuts app. */
  | 'shortcutsApp'
  | 'googleCalendarSite'
  | 'timeTree'
  | 'timeTreeStorePage';

export interface LinkOpener {
  /** Resolves to false when nothing on the phone opens `target`. */
  openLink(target: LinkTarget): Promise<boolean>;
}
