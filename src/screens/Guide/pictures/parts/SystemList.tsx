import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import type { PictureRow } from '../../../../guides/Picture';
import { useSystemLook } from '../systemLook';
import { AppIcon, Glyph } from './AppIcon';
import { Highlight } from './Highlight';
import { ROW_RADIUS, useStyles } from './SystemList.styles';
import { SystemText } from './SystemText';

function RadioButton({ isOn }: { isOn?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.radio, isOn && styles.radioOn]}>
      {isOn && <View style={styles.radioDot} />}
    </View>
  );
}

function TrailingControl({ control, isTarget }: PictureRow) {
  const styles = useStyles();
  const look = useSystemLook();
  switch (control) {
    case 'switch':
      return (
        <View style={[styles.track, isTarget && styles.trackOn]}>
          <View style={[styles.thumb, isTarget && styles.thumbOn]} />
        </View>
      );
    case 'checkbox':
      return (
        <View style={[styles.checkbox, isTarget && styles.checkboxOn]}>
          {isTarget && <Check size={11} color={look.onTint} strokeWidth={4} />}
        </View>
      );
    case 'choice':
      return (
        look.isIos &&
        isTarget && <Check size={15} color={look.tint} strokeWidth={3} />
      );
    case 'gear':
      return <Glyph name="settings" size={16} color={look.tint} />;
    case undefined:
      return look.isIos && <ChevronRight size={14} color={look.muted} />;
  }
}

interface SystemListProps {
  rows: PictureRow[];
  /** A menu's rows have no trailing control, and their symbols have no tile. */
  isMenu?: boolean;
}

export function SystemList({ rows, isMenu }: SystemListProps) {
  const styles = useStyles();
  const look = useSystemLook();
  return (
    <View style={[styles.list, isMenu && styles.menu]}>
      {rows.map((row, index) => (
        <View
          key={row.label}
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === rows.length - 1 && styles.lastRow,
            row.isTarget && styles.targetRow,
          ]}
        >
          {!look.isIos &&
            (row.control === 'choice' || row.control === 'gear') && (
              <RadioButton isOn={row.isTarget} />
            )}
          {row.icon &&
            (isMenu && row.icon !== 'jotbell' ? (
              <Glyph name={row.icon} size={15} color={look.text} />
            ) : (
              <AppIcon name={row.icon} />
            ))}
          <View style={styles.texts}>
            <SystemText>{row.label}</SystemText>
            {row.detail !== undefined && (
              <SystemText size={10} color={look.muted}>
                {row.detail}
              </SystemText>
            )}
          </View>
          {!isMenu && <TrailingControl {...row} />}
          {row.isTarget && <Highlight radius={ROW_RADIUS} />}
        </View>
      ))}
    </View>
  );
}
