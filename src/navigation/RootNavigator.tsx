import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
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
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Sheets and dialogs animate themselves, so a field can take focus at once. */
const OVERLAY_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'none',
} as const;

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

export function RootNavigator() {
  const dispatch = useAppDispatch();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const launchTarget = useAppSelector(state => state.system.launchTarget);
  const [initialState] = useState(() => getInitialState(launchTarget));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady && launchTarget) {
      openLaunchTarget(navigationRef, launchTarget);
      dispatch(launchTargetChanged(null));
    }
  }, [dispatch, isReady, launchTarget, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      initialState={initialState}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="Edit" component={EditScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Guide" component={GuideScreen} />
        <Stack.Screen name="CalendarPicker" component={CalendarPickerScreen} />
        <Stack.Screen name="ReminderCheck" component={ReminderCheckScreen} />
        <Stack.Screen name="ImportBackup" component={ImportBackupScreen} />
        <Stack.Group screenOptions={OVERLAY_OPTIONS}>
          <Stack.Screen name="QuickAdd" component={QuickAddScreen} />
          <Stack.Screen name="Postpone" component={PostponeScreen} />
          <Stack.Screen name="ClearDone" component={ClearDoneScreen} />
          <Stack.Screen
            name="CalendarAccess"
            component={CalendarAccessScreen}
          />
          <Stack.Screen name="SettingChoice" component={SettingChoiceScreen} />
          <Stack.Screen name="DeleteAll" component={DeleteAllScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
