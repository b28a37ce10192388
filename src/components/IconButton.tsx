import type { LucideIcon } from 'lucide-react-native';
import { Icon } from './Icon';
import { useStyles } from './IconButton.styles';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={styles.button}
    >
      <Icon icon={icon} color="accentStrong" size={22} />
    </Touchable>
  );
}
