import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';

interface IconProps {
  icon: LucideIcon;
  color: ColorName;
  size?: number;
  strokeWidth?: number;
}

function IconView({
  icon: Glyph,
  color,
  size = 20,
  strokeWidth = 2,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <Glyph
      aria-hidden
      color={colors[color]}
      size={size}
      strokeWidth={strokeWidth}
    />
  );
}

/** A decorative icon. The control around it carries the accessibility label. */
export const Icon = memo(IconView);
