import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { AppText } from './AppText';
import { styles } from './Dialog.styles';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';

interface DialogProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  onDismiss: () => void;
  /** The buttons, main action first. */
  children: ReactNode;
}

export function Dialog({
  icon,
  tone,
  title,
  message,
  onDismiss,
  children,
}: DialogProps) {
  return (
    <Overlay
      label={title}
      position="center"
      onDismiss={onDismiss}
      panelStyle={styles.dialog}
    >
      <ScrollView
        keyboardShouldPersistTaps="always"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <IconTile icon={icon} tone={tone} isLarge />
        <AppText role="heading" variant="screenTitle" style={styles.title}>
          {title}
        </AppText>
        <AppText color="textMuted" style={styles.message}>
          {message}
        </AppText>
        <View style={styles.buttons}>{children}</View>
      </ScrollView>
    </Overlay>
  );
}
