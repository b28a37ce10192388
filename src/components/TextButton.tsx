import type { ColorName } from '../theme/colors';
import { AppText } from './AppText';
import { styles } from './TextButton.styles';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  isInToast?: boolean;
}

/** A compact action at the end of a row, heading, banner or toast. */
export function TextButton({
  label,
  onPress,
  color = 'accentStrong',
  isInToast,
}: TextButtonProps) {
  return (
    // A toast's swipe gesture would otherwise take over a tap that moves slightly.
    <Touchable
      label={label}
      onPress={onPress}
      cancelable={!isInToast}
      style={styles.button}
    >
      <AppText variant="button" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}
