export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const ACCENT_NAMES = [
  'emerald',
  'blue',
  'violet',
  'orange',
  'pink',
] as const;
export const EVENT_MINUTES_OPTIONS = [5, 15, 30, 60, 120] as const;
export const REALERT_INTERVAL_OPTIONS = [5, 10, 30, 60] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];
export type AccentName = (typeof ACCENT_NAMES)[number];
export type EventMinutes = (typeof EVENT_MINUTES_OPTIONS)[number];
export type RealertInterval = (typeof REALERT_INTERVAL_OPTIONS)[number];

/** The settings that a backup carries to another phone. */
export interface Preferences {
  defaultWriteToCalendar: boolean;
  eventMinutes: EventMinutes;
  defaultRealertIntervalMinutes: RealertInterval | null;
  isTimePhraseEnabled: boolean;
  theme: ThemePreference;
  accent: AccentName;
}

export interface Settings extends Preferences {
  calendarTarget: 'appCalendar' | 'chosen';
  chosenCalendarId: string | null;
  /** Android reuses calendar ids after a reset, so the account must match too. */
  chosenCalendarAccount: string | null;
  appCalendarId: string | null;
  /** ISO instant at which the user last answered a permission prompt. */
  lastPermissionCheck: string | null;
  /** ISO instant. */
  lastExportAt: string | null;
  isFirstRunComplete: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  defaultWriteToCalendar: false,
  eventMinutes: 15,
  defaultRealertIntervalMinutes: null,
  isTimePhraseEnabled: true,
  theme: 'system',
  accent: 'emerald',
  calendarTarget: 'appCalendar',
  chosenCalendarId: null,
  chosenCalendarAccount: null,
  appCalendarId: null,
  lastPermissionCheck: null,
  lastExportAt: null,
  isFirstRunComplete: false,
};
