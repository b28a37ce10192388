import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styles } from './KeyboardAvoider.styles';

/** Fills the screen down to the keyboard. The keyboard may cover the children's safe-area padding. */
export function KeyboardAvoider({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
