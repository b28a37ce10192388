import type { ColorName } from '../theme/colors';
import { AppText } from './AppText';
import { styles } from './TextButton.styles';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
}

/** A compact action at the end of a row, heading, banner or toast. */
export function TextButton({
  label,
  onPress,
  color = 'accentStrong',
}: TextButtonProps) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <AppText variant="button" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}
