import { useMemo } from 'react';
import type { TextStyle, ViewStyle } from 'react-native';
import { usePhone } from '../../../hooks/usePhone';
import { useTheme } from '../../../theme/ThemeContext';

export const WHITE = '#FFFFFF';
export const BLACK = '#000000';

/** The translucent fill of controls on a wallpaper. */
export const GLASS = 'rgba(255, 255, 255, 0.2)';

const IOS_LIGHT = {
  isIos: true,
  background: '#F2F2F7',
  card: WHITE,
  fill: '#E3E3E8',
  text: BLACK,
  muted: '#8A8A8E',
  tint: '#007AFF',
  onTint: WHITE,
  switchOn: '#34C759',
  rim: '#B4B7BD',
  wallpaper: 'linear-gradient(160deg, #2557B8, #4F42AE 55%, #A2508F)',
  shade: 'linear-gradient(160deg, #27457F, #403A78 55%, #6C4369)',
};

/** The operating system's colors, which are independent of the app's theme colors. */
export type SystemLook = typeof IOS_LIGHT;

const IOS_DARK: SystemLook = {
  ...IOS_LIGHT,
  background: '#101012',
  card: '#252528',
  fill: '#3E3E42',
  text: WHITE,
  muted: '#98989F',
  tint: '#0A84FF',
  rim: '#5A5E66',
  wallpaper: 'linear-gradient(160deg, #14305F, #2F276B 55%, #66305A)',
  shade: 'linear-gradient(160deg, #111E38, #1D1A3A 55%, #341F32)',
};

const ANDROID_LIGHT: SystemLook = {
  isIos: false,
  background: '#ECEDF6',
  card: '#FBFAFF',
  fill: '#D9DDED',
  text: '#1A1B21',
  muted: '#5D5F6B',
  tint: '#445E91',
  onTint: WHITE,
  switchOn: '#445E91',
  rim: '#B4B7BD',
  wallpaper: 'linear-gradient(200deg, #5878BA, #3A5794 50%, #2B3F73)',
  shade: 'linear-gradient(#E2E5F3, #ECEDF6)',
};

const ANDROID_DARK: SystemLook = {
  isIos: false,
  background: '#15171D',
  card: '#292B33',
  fill: '#3C404D',
  text: '#E3E2E9',
  muted: '#A9ABB8',
  tint: '#ADC6FF',
  onTint: '#102F60',
  switchOn: '#ADC6FF',
  rim: '#5A5E66',
  wallpaper: 'linear-gradient(200deg, #344C7C, #1E2E54 50%, #111A33)',
  shade: 'linear-gradient(#1B1E28, #15171D)',
};

const LOOKS = {
  ios: { light: IOS_LIGHT, dark: IOS_DARK },
  android: { light: ANDROID_LIGHT, dark: ANDROID_DARK },
};

export function useSystemLook(): SystemLook {
  const { device } = usePhone();
  const { isDark } = useTheme();
  return LOOKS[device.platform][isDark ? 'dark' : 'light'];
}

/** Returns a hook that builds a picture's styles for the current platform and theme. */
export function createSystemStylesHook<
  const T extends Record<string, ViewStyle | TextStyle>,
>(createStyles: (look: SystemLook) => T): () => T {
  return function useStyles() {
    const look = useSystemLook();
    return useMemo(() => createStyles(look), [look]);
  };
}

export const CENTERED = {
  alignItems: 'center',
  justifyContent: 'center',
} as const;

export const ROW = { flexDirection: 'row', alignItems: 'center' } as const;

export function createCircleStyle(size: number, backgroundColor: string) {
  return {
    ...CENTERED,
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor,
  };
}
