import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Overlay } from './Overlay';
import { styles } from './Sheet.styles';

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
  const insets = useSafeAreaInsets();
  return (
    <Overlay
      label={title}
      position="bottom"
      onDismiss={onDismiss}
      panelStyle={[styles.sheet, { paddingBottom: insets.bottom + SPACING.md }]}
    >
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
