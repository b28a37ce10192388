import { Appearance, AppState, Platform } from 'react-native';
import type { Clock } from '../services/Clock';
import type { DeviceService } from '../services/DeviceService';
import NativeDevice from './specs/NativeJotbellDevice';
import { toUnsubscribe } from './toUnsubscribe';

export const clock: Clock = {
  getCurrentEpochMs: () => Date.now(),
  getUtcOffsetMinutes: epochMs => NativeDevice.getUtcOffsetMinutes(epochMs),
  is24HourFormat: () => NativeDevice.is24HourFormat(),
  onChange: listener => toUnsubscribe(NativeDevice.onClockChanged(listener)),
};

export const device: DeviceService = {
  platform: Platform.OS === 'android' ? 'android' : 'ios',
  systemVersion: Number.parseInt(String(Platform.Version), 10),
  appVersion: NativeDevice.getAppVersion(),
  onForeground: listener =>
    toUnsubscribe(
      AppState.addEventListener('change', state => {
        if (state === 'active') {
          listener();
        }
      }),
    ),
  // Only Android has the "focus" event.
  onWindowFocus: listener =>
    Platform.OS === 'android'
      ? toUnsubscribe(AppState.addEventListener('focus', listener))
      : () => undefined,
  playHaptic: kind => NativeDevice.playHaptic(kind),
  setSystemTheme: theme =>
    Appearance.setColorScheme(theme === 'system' ? 'auto' : theme),
};
