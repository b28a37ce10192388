import type { ComponentPropsWithRef } from 'react';
import { TextInput } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { MAX_FONT_SCALE } from '../theme/typography';

export function AppTextInput(props: ComponentPropsWithRef<typeof TextInput>) {
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accentStrong}
      selectionColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
    />
  );
}
