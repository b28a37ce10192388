import { Text, type TextProps } from 'react-native';
import { useSystemLook } from '../systemLook';

interface SystemTextProps extends TextProps {
  size?: number;
  color?: string;
  isBold?: boolean;
}

/** Text in the system font. It does not scale, because a picture has a fixed size. */
export function SystemText({
  size = 12,
  color,
  isBold,
  style,
  ...textProps
}: SystemTextProps) {
  const look = useSystemLook();
  const fontWeight = isBold ? '600' : '400';
  return (
    <Text
      allowFontScaling={false}
      {...textProps}
      style={[{ fontSize: size, fontWeight, color: color ?? look.text }, style]}
    />
  );
}
