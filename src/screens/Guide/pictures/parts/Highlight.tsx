import { View } from 'react-native';
import { RADII } from '../../../../theme/metrics';
import { RING_OFFSET, useStyles } from './Highlight.styles';

/** A ring around the parent view. `radius` is the parent's corner radius. */
export function Highlight({ radius = RADII.pill }: { radius?: number }) {
  const styles = useStyles();
  return <View style={[styles.ring, { borderRadius: radius + RING_OFFSET }]} />;
}

/** Marks where a finger touches a surface that has no control. */
export function TouchPoint() {
  const styles = useStyles();
  return (
    <View style={styles.touchArea}>
      <View style={styles.touchPoint}>
        <Highlight />
      </View>
    </View>
  );
}
