import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { useStyles } from './Chip.styles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Shown in place of `label`, which stays the accessibility label. */
  content?: string | LucideIcon;
  role?: 'button' | 'radio' | 'checkbox';
  isExpanded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  isSelected,
  onPress,
  content = label,
  role = 'button',
  isExpanded,
  style,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onAccentTint' : 'text';
  const isText = typeof content === 'string';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[
        styles.chip,
        isText && styles.textChip,
        isSelected && styles.selected,
        style,
      ]}
    >
      {isText ? (
        <AppText variant="control" color={color}>
          {content}
        </AppText>
      ) : (
        <Icon icon={content} color={color} />
      )}
    </Touchable>
  );
}

export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.row}>{children}</View>;
}
