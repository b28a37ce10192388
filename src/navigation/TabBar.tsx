import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Zap from 'lucide-react-native/icons/zap';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { SPACING } from '../theme/metrics';
import { IN_APP_LAUNCH } from './routes';
import { useStyles } from './TabBar.styles';

const TABS = [
  { name: 'List', icon: ListChecks },
  { name: 'Setup', icon: Zap },
  { name: 'Settings', icon: Settings },
] as const;

/** Like the system's tab bars, this one keeps its height when text is large. */
const MAX_LABEL_SCALE = 1.2;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const activeName = state.routes[state.index]?.name;
  return (
    <View style={[styles.bar, { bottom: insets.bottom + SPACING.sm }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon }) => {
          const isActive = name === activeName;
          const color = isActive ? 'onAccentTint' : 'textMuted';
          return (
            <Touchable
              key={name}
              role="tab"
              label={name}
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isActive && styles.activeTab]}
            >
              <Icon icon={icon} color={color} size={22} />
              <AppText
                variant="badge"
                color={color}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <Touchable
        label="Add to-do"
        onPress={() => navigation.navigate('QuickAdd', IN_APP_LAUNCH)}
        style={styles.addButton}
      >
        <Icon icon={Plus} color="onAccentStrong" size={30} strokeWidth={2.5} />
      </Touchable>
    </View>
  );
}
