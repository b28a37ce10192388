import { View } from 'react-native';
import { useTheme } from '../../../../theme/ThemeContext';
import { useSystemLook, WHITE } from '../systemLook';
import { Glyph } from './AppIcon';
import { RoundButton } from './controls';
import { Highlight } from './Highlight';
import { SystemText } from './SystemText';
import { NEXT_WIDGET_RADIUS, useStyles } from './widgets.styles';

const EXAMPLE_ROWS = [
  { text: 'Buy milk', time: '6:00' },
  { text: 'Water the plants', time: 'Wed' },
  { text: 'Renew passport', time: 'Mar 19' },
];

export function ListWidget({ isAddTarget }: { isAddTarget?: boolean }) {
  const styles = useStyles();
  const look = useSystemLook();
  const { colors } = useTheme();
  return (
    <View style={styles.listWidget}>
      <View style={styles.row}>
        <SystemText isBold color={colors.accentStrong} style={styles.rowText}>
          Up next
        </SystemText>
        <RoundButton
          size={20}
          color={colors.accentStrong}
          isTarget={isAddTarget}
        >
          <Glyph name="quickAdd" size={13} color={colors.onAccentStrong} />
        </RoundButton>
      </View>
      {EXAMPLE_ROWS.map(({ text, time }) => (
        <View key={text} style={styles.row}>
          <View
            style={[styles.rowMarker, { backgroundColor: colors.accent }]}
          />
          <SystemText size={11} style={styles.rowText}>
            {text}
          </SystemText>
          <SystemText size={10} color={look.muted}>
            {time}
          </SystemText>
        </View>
      ))}
    </View>
  );
}

/** On iOS the widget itself is the tap target. Android has an Add button. */
export function NextWidget({ isOnWallpaper }: { isOnWallpaper?: boolean }) {
  const styles = useStyles();
  const look = useSystemLook();
  const color = isOnWallpaper ? WHITE : look.text;
  return (
    <View style={[styles.nextWidget, isOnWallpaper && styles.translucent]}>
      <SystemText size={10} color={color}>
        Today 6:00
      </SystemText>
      <SystemText isBold size={13} color={color}>
        Buy milk
      </SystemText>
      {look.isIos && <Highlight radius={NEXT_WIDGET_RADIUS} />}
    </View>
  );
}
