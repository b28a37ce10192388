import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Zap from 'lucide-react-native/icons/zap';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { IN_APP_LAUNCH } from './routes';
import { useStyles } from './TabBar.styles';

const TABS = [
  { name: 'List', icon: ListChecks },
  { name: 'Setup', icon: Zap },
  { name: 'Settings', icon: Settings },
] as const;

/** Like the system's tab bars, this one keeps its height when text is large. */
const MAX_LABEL_SCALE = 1.2;

/** Fades out the content that scrolls beneath the bar. */
function ContentFade() {
  const styles = useStyles();
  const { background } = useTheme().colors;
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="contentFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={background} stopOpacity={0} />
            <Stop offset="0.6" stopColor={background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#contentFade)" />
      </Svg>
    </View>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const activeName = state.routes[state.index]?.name;

  function openTab(name: string): void {
    // On this event, a tab that is already open scrolls to its top.
    const target = state.routes.find(route => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + SPACING.sm }]}>
      <ContentFade />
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
              onPress={() => openTab(name)}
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
