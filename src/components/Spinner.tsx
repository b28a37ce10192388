import { ActivityIndicator } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { styles } from './Spinner.styles';

/** `label` tells a screen reader what is loading. */
export function Spinner({ label }: { label: string }) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={label}
      size="large"
      color={colors.accent}
      style={styles.spinner}
    />
  );
}
