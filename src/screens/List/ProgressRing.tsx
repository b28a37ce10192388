import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { useTheme } from '../../theme/ThemeContext';
import { RING_SIZE, styles } from './ProgressRing.styles';

const STROKE_WIDTH = 6;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** A longer count does not fit inside the ring. */
const MAX_COUNT_LENGTH = 5;

interface ProgressRingProps {
  doneCount: number;
  totalCount: number;
}

export function ProgressRing({ doneCount, totalCount }: ProgressRingProps) {
  const { colors } = useTheme();
  const fraction = doneCount / totalCount;
  const count = `${doneCount}/${totalCount}`;
  const circle = {
    cx: CENTER,
    cy: CENTER,
    r: RADIUS,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={`${doneCount} of ${totalCount} done today`}
      style={styles.ring}
    >
      <View style={styles.graphic}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...circle} stroke={colors.accentTint} />
          {doneCount > 0 && (
            <Circle
              {...circle}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <AppText allowFontScaling={false} variant="label" style={styles.count}>
        {count.length <= MAX_COUNT_LENGTH
          ? count
          : `${Math.floor(fraction * 100)}%`}
      </AppText>
    </View>
  );
}
