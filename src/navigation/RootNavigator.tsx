import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationContainerRef,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useEffect, useMemo, useState } from 'react';
import type { LaunchTarget } from '../domain/launch';
import { useAppDispatch, useAppSelector, useAppStore } from '../hooks/useStore';
import { CalendarAccessScreen } from '../screens/CalendarAccess/CalendarAccessScreen';
import { CalendarPickerScreen } from '../screens/CalendarPicker/CalendarPickerScreen';
import { ClearDoneScreen } from '../screens/ClearDone/ClearDoneScreen';
import { DeleteAllScreen } from '../screens/DeleteAll/DeleteAllScreen';
import { EditScreen } from '../screens/Edit/EditScreen';
import { GuideScreen } from '../screens/Guide/GuideScreen';
import { ImportBackupScreen } from '../screens/ImportBackup/ImportBackupScreen';
import { PostponeScreen } from '../screens/Postpone/PostponeScreen';
import { QuickAddScreen } from '../screens/QuickAdd/QuickAddScreen';
import { ReminderCheckScreen } from '../screens/ReminderCheck/ReminderCheckScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import { SettingChoiceScreen } from '../screens/SettingChoice/SettingChoiceScreen';
import { launchTargetChanged } from '../store/systemSlice';
import { useTheme } from '../theme/ThemeContext';
import { HomeTabs } from './HomeTabs';
import { getInitialState, openLaunchTarget } from './launchNavigation';
import {
  isOverlayRoute,
  type RootScreenProps,
  type RootStackParamList,
} from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

function getScreenOptions({
  route,
}: {
  route: { name: string };
}): NativeStackNavigationOptions {
  // An overlay animates itself, so that its field can take focus at once.
  return isOverlayRoute(route)
    ? {
        headerShown: false,
        presentation: 'transparentModal',
        animation: 'none',
      }
    : { headerShown: false };
}

/** Above a modal, iOS would present Edit as a page sheet, whose keyboard covers Save. */
function getEditOptions({
  route,
}: Pick<RootScreenProps<'Edit'>, 'route'>): NativeStackNavigationOptions {
  return route.params.isAboveOverlay ? { presentation: 'fullScreenModal' } : {};
}

/** From iOS 26 the back gesture covers the whole screen, and would take a row's swipe. */
const SEARCH_OPTIONS = { fullScreenGestureEnabled: false };

function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.background },
    };
  }, [colors, isDark]);
}

interface LaunchTargetOpenerProps {
  navigationRef: NavigationContainerRef<RootStackParamList>;
  initialTarget: LaunchTarget | null;
}

/** A component of its own, so that a launch does not render every screen again. */
function LaunchTargetOpener({
  navigationRef,
  initialTarget,
}: LaunchTargetOpenerProps) {
  const dispatch = useAppDispatch();
  const target = useAppSelector(state => state.system.launchTarget);

  useEffect(() => {
    if (!target) {
      return;
    }
    // The initial state already holds the screen of a cold launch.
    if (target !== initialTarget || target.screen === 'list') {
      openLaunchTarget(navigationRef, target);
    }
    dispatch(launchTargetChanged(null));
  }, [dispatch, initialTarget, navigationRef, target]);
  return null;
}

export function RootNavigator() {
  const store = useAppStore();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [initialTarget] = useState(store.getState().system.launchTarget);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      initialState={getInitialState(initialTarget)}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={getScreenOptions}>
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen
          name="Edit"
          component={EditScreen}
          options={getEditOptions}
        />
        <Stack.Screen
          name="Search"
          component={SearchScreen}
          options={SEARCH_OPTIONS}
        />
        <Stack.Screen name="Guide" component={GuideScreen} />
        <Stack.Screen name="CalendarPicker" component={CalendarPickerScreen} />
        <Stack.Screen name="ReminderCheck" component={ReminderCheckScreen} />
        <Stack.Screen name="ImportBackup" component={ImportBackupScreen} />
        <Stack.Screen name="QuickAdd" component={QuickAddScreen} />
        <Stack.Screen name="Postpone" component={PostponeScreen} />
        <Stack.Screen name="ClearDone" component={ClearDoneScreen} />
        <Stack.Screen name="CalendarAccess" component={CalendarAccessScreen} />
        <Stack.Screen name="SettingChoice" component={SettingChoiceScreen} />
        <Stack.Screen name="DeleteAll" component={DeleteAllScreen} />
      </Stack.Navigator>
      <LaunchTargetOpener
        navigationRef={navigationRef}
        initialTarget={initialTarget}
      />
    </NavigationContainer>
  );
}
