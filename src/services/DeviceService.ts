import type { ThemePreference } from '../domain/settings';
import type { Unsubscribe } from './Unsubscribe';

export type DevicePlatform = 'ios' | 'android';

export type HapticKind = 'selection' | 'success';

export interface DeviceService {
  readonly platform: DevicePlatform;
  /** The major version on iOS, the API level on Android. */
  readonly systemVersion: number;
  readonly appVersion: string;
  onForeground(listener: () => void): Unsubscribe;
  /** Android: the window gained focus, so the keyboard can now be shown. */
  onWindowFocus(listener: () => void): Unsubscribe;
  playHaptic(kind: HapticKind): void;
  /** Applies the theme to the keyboard, pickers and other system views. */
  setSystemTheme(theme: ThemePreference): void;
}
