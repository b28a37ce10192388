import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { ACCENT_NAMES, type AccentName } from '../../domain/settings';
import { getColors } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeContext';
import { styles } from './AccentPicker.styles';

const ACCENT_LABELS: Record<AccentName, string> = {
  emerald: 'Emerald',
  blue: 'Blue',
  violet: 'Violet',
  orange: 'Orange',
  pink: 'Pink',
};

interface AccentPickerProps {
  accent: AccentName;
  onChange: (accent: AccentName) => void;
}

export function AccentPicker({ accent, onChange }: AccentPickerProps) {
  const mode = useTheme().isDark ? 'dark' : 'light';
  return (
    <View role="radiogroup" aria-label="Color" style={styles.picker}>
      {ACCENT_NAMES.map(name => (
        <Touchable
          key={name}
          role="radio"
          label={ACCENT_LABELS[name]}
          aria-checked={name === accent}
          onPress={() => onChange(name)}
          style={styles.target}
        >
          <View
            style={[
              styles.swatch,
              { backgroundColor: getColors(mode, name).accent },
            ]}
          >
            {name === accent && (
              <Icon
                icon={Check}
                color="onAccentStrong"
                size={16}
                strokeWidth={3.5}
              />
            )}
          </View>
        </Touchable>
      ))}
    </View>
  );
}
