import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { Keyboard, TextInput, View } from 'react-native';
import { getTextLength, MAX_TEXT_LENGTH } from '../../domain/todoText';
import { usePhone } from '../../hooks/usePhone';
import { useTheme } from '../../theme/ThemeContext';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { formatCount } from '../../utils/formatCount';
import { AppText } from '../AppText';
import { useStyles } from './TodoTextField.styles';

const COUNTER_THRESHOLD = 450;

interface TodoTextFieldProps {
  /** Only the value at mount reaches the input. Change the `key` to replace it. */
  text: string;
  onChangeText: (text: string) => void;
  shouldFocus?: boolean;
  /** Longer text scrolls inside the input. */
  maxHeight?: number;
}

function LengthCounter({ length }: { length: number }) {
  const styles = useStyles();
  const excessCount = length - MAX_TEXT_LENGTH;
  const count = `${length}/${MAX_TEXT_LENGTH}`;
  return (
    <AppText
      aria-live="polite"
      variant="metadata"
      color={excessCount > 0 ? 'danger' : 'textMuted'}
      style={styles.counter}
    >
      {excessCount > 0
        ? `${formatCount(excessCount, 'character')} too long · ${count}`
        : count}
    </AppText>
  );
}

/** The input has no `value` or `maxLength`, because both break IME composition on iOS. */
export function TodoTextField({
  text,
  onChangeText,
  shouldFocus,
  maxHeight,
}: TodoTextFieldProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { device } = usePhone();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [initialText] = useState(text);
  const length = getTextLength(text);

  // Android drops a keyboard request that comes before the window has focus.
  useEffect(
    () =>
      device.onWindowFocus(() => {
        const input = inputRef.current;
        if (input?.isFocused() && !Keyboard.isVisible()) {
          input.blur();
          input.focus();
        }
      }),
    [device],
  );

  return (
    <View>
      <TextInput
        ref={inputRef}
        aria-label="To-do text"
        placeholder="What do you need to do?"
        placeholderTextColor={colors.textMuted}
        defaultValue={initialText}
        onChangeText={onChangeText}
        autoFocus={shouldFocus}
        multiline
        cursorColor={colors.accentStrong}
        selectionColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, { maxHeight }]}
      />
      {length >= COUNTER_THRESHOLD && <LengthCounter length={length} />}
    </View>
  );
}
