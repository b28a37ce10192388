import { View } from 'react-native';
import { Logo } from '../../../../components/Logo';
import type { AppIconName } from '../../../../guides/Picture';
import { useTheme } from '../../../../theme/ThemeContext';
import { createCircleStyle, useSystemLook, WHITE } from '../systemLook';
import { APP_ICONS } from './appIcons';
import { Highlight } from './Highlight';

interface GlyphProps {
  name: Exclude<AppIconName, 'jotbell'>;
  size: number;
  color?: string;
}

/** An icon's symbol without its tile. */
export function Glyph({ name, size, color = WHITE }: GlyphProps) {
  const { glyph: LucideGlyph } = APP_ICONS[name];
  return <LucideGlyph size={size} color={color} strokeWidth={2.25} />;
}

interface AppIconProps {
  name: AppIconName;
  size?: number;
  isTarget?: boolean;
}

export function AppIcon({ name, size = 22, isTarget }: AppIconProps) {
  const { colors } = useTheme();
  const { isIos } = useSystemLook();
  const borderRadius = size * (isIos ? 0.24 : 0.5);
  const color = name === 'jotbell' ? colors.accentTint : APP_ICONS[name].color;
  return (
    <View style={[createCircleStyle(size, color), { borderRadius }]}>
      {name === 'jotbell' ? (
        <Logo size={size} />
      ) : (
        <Glyph name={name} size={size * 0.6} />
      )}
      {isTarget && <Highlight radius={borderRadius} />}
    </View>
  );
}
