import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useDeferredValue, useState } from 'react';
import { useSettings } from '../hooks/useSettings';
import { useAppSelector } from '../hooks/useStore';
import { FirstRunScreen } from '../screens/FirstRun/FirstRunScreen';
import { ListScreen } from '../screens/List/ListScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SetupScreen } from '../screens/Setup/SetupScreen';
import { selectLoadStatus } from '../store/selectors';
import type { RootScreenProps, TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

/** The tabs, or the first-run screen until the user has passed it. */
export function HomeTabs({ navigation }: RootScreenProps<'Home'>) {
  const { settings, changeSettings } = useSettings();
  const { isLoaded, areUnreadable } = useAppSelector(state => state.settings);
  const isLoading = useAppSelector(
    state => selectLoadStatus(state) === 'loading',
  );
  // A failed write must not hold the user on the first-run screen.
  const [isFirstRunPassed, setIsFirstRunPassed] = useState(false);
  // After a shortcut, the screen above the tabs renders first.
  const canRender = useDeferredValue(true, navigation.isFocused());

  if (!canRender || (isLoading && !isLoaded)) {
    return null;
  }
  if (
    isLoaded &&
    !areUnreadable &&
    !settings.isFirstRunComplete &&
    !isFirstRunPassed
  ) {
    return (
      <FirstRunScreen
        onFinish={() => {
          setIsFirstRunPassed(true);
          changeSettings({ isFirstRunComplete: true });
        }}
      />
    );
  }
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="List" component={ListScreen} />
      <Tab.Screen name="Setup" component={SetupScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
