import { useEffect, useMemo, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { usePhone } from '../hooks/usePhone';
import { useAppSelector } from '../hooks/useStore';
import { selectSettings } from '../store/selectors';
import { getColors } from '../theme/colors';
import { ThemeContext } from '../theme/ThemeContext';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { device } = usePhone();
  const preference = useAppSelector(state => selectSettings(state).theme);
  const accent = useAppSelector(state => selectSettings(state).accent);
  const systemScheme = useColorScheme();
  const isDark =
    (preference === 'system' ? systemScheme : preference) === 'dark';
  const theme = useMemo(
    () => ({ colors: getColors(isDark ? 'dark' : 'light', accent), isDark }),
    [isDark, accent],
  );

  useEffect(() => device.setSystemTheme(preference), [device, preference]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
