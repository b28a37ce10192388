import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { SPACING, TAB_BAR_CLEARANCE } from '../theme/metrics';
import { useStyles } from './Screen.styles';

/** The background of a screen, with a tinted strip that keeps content out of the status bar. */
export function Screen({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <View style={[styles.statusBarFill, { height: insets.top }]} />
      {children}
    </View>
  );
}

interface ScrollScreenProps {
  header: ReactNode;
  /** Buttons that stay visible below the scrolling content. */
  footer?: ReactNode;
  /** On a tab, the header scrolls and the content ends above the tab bar. */
  isTab?: boolean;
  hasScrollingHeader?: boolean;
  children: ReactNode;
}

export function ScrollScreen({
  header,
  footer,
  isTab,
  hasScrollingHeader,
  children,
}: ScrollScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const isHeaderFixed = !isTab && !hasScrollingHeader && !isShortScreen;
  const bottomPadding = insets.bottom + (isTab ? TAB_BAR_CLEARANCE : 0);
  return (
    <Screen>
      {isHeaderFixed && header}
      <ScrollView
        // Makes content without a control reachable for keyboard navigation.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.scrollContent,
          !footer && { paddingBottom: bottomPadding },
        ]}
      >
        {!isHeaderFixed && header}
        <View style={styles.content}>{children}</View>
      </ScrollView>
      {footer && (
        <View
          style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}
        >
          {footer}
        </View>
      )}
    </Screen>
  );
}
