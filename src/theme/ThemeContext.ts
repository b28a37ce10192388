import { createContext, useContext } from 'react';
import { getColors, type Colors } from './colors';

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

export const ThemeContext = createContext<Theme>({
  colors: getColors('light', 'emerald'),
  isDark: false,
});

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
