import { View } from 'react-native';
import type { PictureProps } from '../../../guides/Picture';
import { AppIcon, Glyph } from './parts/AppIcon';
import { PillButton, SearchField, SystemSheet } from './parts/controls';
import { PhoneFrame } from './parts/PhoneFrame';
import { SystemList } from './parts/SystemList';
import { SystemText } from './parts/SystemText';
import { useStyles } from './ShortcutPictures.styles';
import { useSystemLook, WHITE } from './systemLook';

const PAGE_INDEXES = [0, 1, 2, 3, 4, 5, 6];
const SHORTCUT_PAGE_INDEX = 5;

export function ActionButtonChooserPicture() {
  const styles = useStyles();
  return (
    <PhoneFrame backdrop="black">
      <View style={styles.phoneEdge}>
        <View style={styles.actionButton}>
          <Glyph name="widgets" size={18} />
        </View>
      </View>
      <SystemText isBold size={16} color={WHITE} style={styles.modeName}>
        Shortcut
      </SystemText>
      <View style={styles.pageDots}>
        {PAGE_INDEXES.map(index => (
          <View
            key={index}
            style={
              index === SHORTCUT_PAGE_INDEX ? styles.currentDot : styles.dot
            }
          />
        ))}
      </View>
      <PillButton isTarget label="Choose a Shortcut…" />
    </PhoneFrame>
  );
}

export function ShortcutEditorPicture({
  scene,
}: PictureProps<'shortcutEditor'>) {
  const styles = useStyles();
  const look = useSystemLook();
  const isDone = scene === 'done';
  return (
    <PhoneFrame>
      <View style={styles.editorBar}>
        <SystemText isBold>{isDone ? 'Add to-do' : 'New Shortcut'}</SystemText>
        <PillButton isFilled isTarget={isDone} label="Done" />
      </View>
      {isDone ? (
        <View style={styles.actionCard}>
          <AppIcon name="jotbell" />
          <SystemText size={13}>Add</SystemText>
          <SystemText size={13} color={look.tint} style={styles.parameter}>
            To-do
          </SystemText>
        </View>
      ) : (
        <SystemSheet>
          <SearchField />
          <SystemList
            isMenu
            rows={[
              {
                label: 'Add to-do',
                icon: 'jotbell',
                isTarget: true,
              },
              { label: 'Open Quick Add', icon: 'jotbell' },
            ]}
          />
        </SystemSheet>
      )}
    </PhoneFrame>
  );
}
