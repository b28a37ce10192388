import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import type { Colors } from './colors';
import { useTheme } from './ThemeContext';

type Styles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Returns a hook that builds the styles once per theme, for all of a component's instances. */
export function createStylesHook<const T extends Styles>(
  createStyles: (colors: Colors) => T,
): () => T {
  const stylesByColors = new WeakMap<Colors, T>();
  return function useStyles() {
    const { colors } = useTheme();
    const styles = stylesByColors.get(colors) ?? createStyles(colors);
    stylesByColors.set(colors, styles);
    return styles;
  };
}
