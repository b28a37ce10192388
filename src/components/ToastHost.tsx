import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { hideToast, type ToastOptions } from './toast';
import { ANIMATION_MS, SPACING, TAB_BAR_CLEARANCE } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';
import { useStyles } from './ToastHost.styles';

function ToastCard({ title, detail, isError, onUndo }: ToastOptions) {
  const styles = useStyles();
  return (
    <View role="status" style={styles.toast}>
      <Icon
        icon={isError ? CircleAlert : CircleCheck}
        color={isError ? 'dangerTint' : 'accentTint'}
      />
      <View style={styles.texts}>
        <AppText variant="control" color="background">
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText
            variant="metadata"
            color="border"
            numberOfLines={isError ? 3 : 1}
          >
            {detail}
          </AppText>
        )}
      </View>
      {onUndo && (
        <TextButton
          label="Undo"
          color="accentTint"
          isInToast
          onPress={() => {
            hideToast();
            onUndo();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG = {
  // The library keeps a hidden toast mounted, where a screen reader would find its Undo.
  message: ({ isVisible, props }: ToastConfigParams<ToastOptions>) =>
    isVisible ? <ToastCard {...props} /> : null,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state => state.height);
  const duration = useReducedMotion() ? 0 : ANIMATION_MS.long;
  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      position="bottom"
      animationConfig={{ type: 'timing', duration }}
      // The library avoids the keyboard on iOS only.
      avoidKeyboard={false}
      bottomOffset={Math.max(
        insets.bottom + TAB_BAR_CLEARANCE,
        keyboardHeight + SPACING.sm,
      )}
    />
  );
}
