import { useEffect, useRef, useState, type ComponentRef } from 'react';
import {
  Keyboard,
  useWindowDimensions,
  View,
  type TextInput,
} from 'react-native';
import { getTextLength, MAX_TEXT_LENGTH } from '../../domain/todoText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePhone } from '../../hooks/usePhone';
import { useTheme } from '../../theme/ThemeContext';
import { formatCount } from '../../utils/formatCount';
import { AppText } from '../AppText';
import { AppTextInput } from '../AppTextInput';
import { useStyles } from './TodoTextField.styles';

const COUNTER_THRESHOLD = 450;

interface TodoTextFieldProps {
  /** The input is uncontrolled. Change the `key` to replace its text. */
  text: string;
  onChangeText: (text: string) => void;
  shouldFocus?: boolean;
  /** Longer text scrolls inside the input. */
  maxHeight?: number;
}

function LengthCounter({ length }: { length: number }) {
  const styles = useStyles();
  const excessCount = length - MAX_TEXT_LENGTH;
  useAnnouncement(excessCount > 0 ? 'The text is too long' : null);
  const count = `${length}/${MAX_TEXT_LENGTH}`;
  return (
    <AppText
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

/** React Native writes `defaultValue` back into the input when its text style changes, so it must be current then. */
function useDefaultText(text: string): string {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [snapshot, setSnapshot] = useState({ colors, fontScale, text });
  if (snapshot.colors !== colors || snapshot.fontScale !== fontScale) {
    setSnapshot({ colors, fontScale, text });
  }
  return snapshot.text;
}

/** The input has no `value` or `maxLength`, because both break IME composition on iOS. */
export function TodoTextField({
  text,
  onChangeText,
  shouldFocus,
  maxHeight,
}: TodoTextFieldProps) {
  const styles = useStyles();
  const { device } = usePhone();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const defaultText = useDefaultText(text);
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
      <AppTextInput
        ref={inputRef}
        aria-label="To-do text"
        placeholder="What do you need to do?"
        defaultValue={defaultText}
        onChangeText={onChangeText}
        autoFocus={shouldFocus}
        multiline
        style={[styles.input, { maxHeight }]}
      />
      {length >= COUNTER_THRESHOLD && <LengthCounter length={length} />}
    </View>
  );
}
