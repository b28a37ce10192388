import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/colors';
import type { TextVariant } from '../theme/typography';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { styles } from './Row.styles';
import { Switch } from './Switch';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  titleVariant?: TextVariant;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Shown in place of the icon. */
  leading?: ReactNode;
  /** A value or control. It wraps below the title when the text is large. */
  children?: ReactNode;
}

export function Row({
  title,
  titleVariant = 'row',
  subtitle,
  icon,
  tone,
  leading,
  children,
}: RowProps) {
  return (
    <View style={styles.row}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText
            variant={titleVariant}
            color={tone === 'danger' ? 'danger' : 'text'}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="metadata" color="textMuted">
              {subtitle}
            </AppText>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

function getRowLabel(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}

interface LinkRowProps extends Omit<RowProps, 'children'> {
  value?: string;
  /** Names what a press does, in place of the chevron. */
  actionLabel?: string;
  /** Set for a row that opens a panel below itself. */
  isExpanded?: boolean;
  onPress: () => void;
}

export function LinkRow({
  value,
  actionLabel,
  isExpanded,
  onPress,
  ...rowProps
}: LinkRowProps) {
  return (
    <Touchable
      label={getRowLabel(rowProps.title, rowProps.subtitle, value, actionLabel)}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.control}
    >
      <Row {...rowProps}>
        {value !== undefined && (
          <AppText variant="control" color="textMuted" style={styles.value}>
            {value}
          </AppText>
        )}
        {actionLabel !== undefined && (
          <AppText variant="control" color="accentStrong">
            {actionLabel}
          </AppText>
        )}
      </Row>
      {actionLabel === undefined && (
        <Icon
          icon={isExpanded ? ChevronDown : ChevronRight}
          color="textMuted"
          size={18}
        />
      )}
    </Touchable>
  );
}

interface ChoiceRowProps extends Omit<RowProps, 'children'> {
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  isSelected,
  onPress,
  ...rowProps
}: ChoiceRowProps) {
  return (
    <Touchable
      role="radio"
      label={getRowLabel(rowProps.title, rowProps.subtitle)}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.control}
    >
      <Row {...rowProps} />
      {isSelected && <Icon icon={Check} color="accentStrong" strokeWidth={3} />}
    </Touchable>
  );
}

interface SwitchRowProps extends RowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps) {
  return (
    <View style={styles.control}>
      <Row {...rowProps} />
      <Switch
        label={rowProps.title}
        isOn={isOn}
        onChange={onChange}
        isDisabled={isDisabled}
      />
    </View>
  );
}
