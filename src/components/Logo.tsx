import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../theme/ThemeContext';

/** The bell of src/assets/logo.svg on a tinted disc, in the user's accent. */
export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-14 -12 124 124">
      <Circle cx={48} cy={50} r={62} fill={colors.accentTint} />
      <G transform="rotate(-10 48 48)">
        <Circle cx={48} cy={78} r={8} fill={colors.onAccentTint} />
        <Circle cx={48} cy={14} r={5.5} fill={colors.accent} />
        <Path
          d="M48 15c-15 0-25 11-25 26v10c0 5-2 9-7 14-3 3-1 8 3 8h58c4 0 6-5 3-8-5-5-7-9-7-14V41c0-15-10-26-25-26z"
          fill={colors.accent}
        />
        <Path
          d="M37 46l8 8 15-17"
          fill="none"
          stroke={colors.onAccentStrong}
          strokeWidth={6.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
    </Svg>
  );
}
