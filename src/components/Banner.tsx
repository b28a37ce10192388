import type { LucideIcon } from 'lucide-react-native';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { TONES, type Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { styles } from './Banner.styles';
import { Icon } from './Icon';
import { TextButton } from './TextButton';

interface BannerProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** A lasting condition, with its fix. */
export function Banner({
  icon,
  title,
  message,
  tone = 'warning',
  action,
  style,
}: BannerProps) {
  const { colors } = useTheme();
  const { background, content } = TONES[tone];
  return (
    <View
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <Icon icon={icon} color={content} size={22} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText variant="row" color={content}>
            {title}
          </AppText>
          <AppText variant="metadata" color={content}>
            {message}
          </AppText>
        </View>
        {action && <TextButton {...action} color={content} />}
      </View>
    </View>
  );
}
