import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createCircleStyle, GLASS, useSystemLook, WHITE } from '../systemLook';
import { useStyles } from './controls.styles';
import { Highlight } from './Highlight';
import { SystemText } from './SystemText';

interface PillButtonProps {
  label: string;
  /** Uses the system's tint instead of the translucent fill. */
  isFilled?: boolean;
  isTarget?: boolean;
}

export function PillButton({ label, isFilled, isTarget }: PillButtonProps) {
  const styles = useStyles();
  const look = useSystemLook();
  return (
    <View style={[styles.pill, isFilled && styles.filledPill]}>
      <SystemText isBold size={11} color={isFilled ? look.onTint : WHITE}>
        {label}
      </SystemText>
      {isTarget && <Highlight />}
    </View>
  );
}

interface RoundButtonProps {
  size?: number;
  color?: string;
  isTarget?: boolean;
  children?: ReactNode;
}

export function RoundButton({
  size = 40,
  color = GLASS,
  isTarget,
  children,
}: RoundButtonProps) {
  return (
    <View style={createCircleStyle(size, color)}>
      {children}
      {isTarget && <Highlight />}
    </View>
  );
}

/** A search field that holds the app's name. */
export function SearchField() {
  const styles = useStyles();
  const look = useSystemLook();
  return (
    <View style={styles.searchField}>
      <Search size={13} color={look.muted} />
      <SystemText>Jotbell</SystemText>
    </View>
  );
}

export function SystemSheet({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.sheet}>
      <View style={styles.grabber} />
      {children}
    </View>
  );
}
