import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { TONES, type Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { styles } from './Badge.styles';
import { Icon } from './Icon';

interface BadgeProps {
  tone: Tone;
  icon?: LucideIcon;
  text?: string;
}

export function Badge({ tone, icon, text }: BadgeProps) {
  const { colors } = useTheme();
  const { background, content } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} color={content} size={12} strokeWidth={2.5} />}
      {text !== undefined && (
        <AppText variant="badge" color={content} style={styles.text}>
          {text}
        </AppText>
      )}
    </View>
  );
}
