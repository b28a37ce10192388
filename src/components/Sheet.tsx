import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { ANIMATION_MS, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Overlay } from './Overlay';
import { useStyles } from './Sheet.styles';

const DISMISS_DISTANCE = 80;

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Keeps `title` as the accessibility label only. */
  isTitleHidden?: boolean;
  /** Buttons that stay visible below the scrolling content. */
  footer: ReactNode;
  onDismiss: () => void;
  children: ReactNode;
}

export function Sheet({
  title,
  subtitle,
  isTitleHidden,
  footer,
  onDismiss,
  children,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragGesture = usePanGesture({
    onUpdate: ({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, canceled }) => {
      'worklet';
      // The sheet moves back either way, because a form may ask before it closes.
      dragOffset.set(withTiming(0, { duration: ANIMATION_MS.short }));
      if (!canceled && translationY >= DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      }
    },
  });

  return (
    <Overlay
      label={title}
      position="bottom"
      onDismiss={onDismiss}
      dragOffset={dragOffset}
      panelStyle={[styles.sheet, { paddingBottom: insets.bottom + SPACING.md }]}
    >
      <View style={styles.keyboardFill} />
      <GestureDetector gesture={dragGesture}>
        <View style={styles.handleArea}>
          <View style={styles.handle} />
        </View>
      </GestureDetector>
      <ScrollView
        keyboardShouldPersistTaps="always"
        alwaysBounceVertical={false}
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        {!isTitleHidden && (
          <View style={styles.heading}>
            <AppText role="heading" variant="screenTitle">
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText color="textMuted" numberOfLines={3}>
                {subtitle}
              </AppText>
            )}
          </View>
        )}
        {children}
      </ScrollView>
      <View style={styles.footer}>{footer}</View>
    </Overlay>
  );
}
