import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { TONES, type Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';
import { Icon } from './Icon';
import { styles } from './IconTile.styles';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  /** The round illustration of a dialog or an empty state. */
  isLarge?: boolean;
}

export function IconTile({ icon, tone = 'accent', isLarge }: IconTileProps) {
  const { colors } = useTheme();
  const { background, content } = TONES[tone];
  return (
    <View
      style={[
        styles.tile,
        isLarge && styles.large,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon icon={icon} color={content} size={isLarge ? 32 : 20} />
    </View>
  );
}
