import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useStyles } from './ScreenHeader.styles';

/** The tinted area at the top of every screen. */
export function HeaderSurface({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.surface}>
      <View style={styles.overscrollFill} />
      {children}
    </View>
  );
}

interface ScreenHeaderProps {
  title: string;
  /** A line above the title. */
  overline?: string;
  subtitle?: string;
  /** Adds a back button and makes the title smaller. */
  onBack?: () => void;
  accessory?: ReactNode;
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  overline,
  subtitle,
  onBack,
  accessory,
  children,
}: ScreenHeaderProps) {
  const styles = useStyles();
  return (
    <HeaderSurface>
      <View style={styles.titleRow}>
        {onBack && (
          <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
        )}
        <View style={styles.texts}>
          {overline !== undefined && (
            <AppText color="onAccentTint">{overline}</AppText>
          )}
          <AppText
            role="heading"
            variant={onBack ? 'screenTitle' : 'title'}
            color="onAccentTint"
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText color="onAccentTint">{subtitle}</AppText>
          )}
        </View>
        {accessory}
      </View>
      {children}
    </HeaderSurface>
  );
}
