import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { hideToast, type ToastOptions } from '../hooks/toast';
import { TAB_BAR_CLEARANCE } from '../theme/metrics';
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
  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + TAB_BAR_CLEARANCE}
    />
  );
}
