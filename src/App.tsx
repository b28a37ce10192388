import { useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ThemeProvider } from './components/ThemeProvider';
import { ToastHost } from './components/ToastHost';
import type { Runtime } from './createRuntime';
import { useClockTick } from './hooks/useClockTick';
import { PhoneContext, type Phone } from './hooks/usePhone';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './screens/Crash/CrashScreen';

interface AppProps {
  runtime: Runtime;
  DateTimePicker: Phone['DateTimePicker'];
}

/** A component of its own, so that a tick renders nothing else. */
function ClockTicker() {
  useClockTick();
  return null;
}

export function App({ runtime, DateTimePicker }: AppProps) {
  const phone = useMemo(
    () => ({ ...runtime.services, DateTimePicker }),
    [runtime, DateTimePicker],
  );
  return (
    <Provider store={runtime.store}>
      <PhoneContext value={phone}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider preload={false}>
              <ThemeProvider>
                <ErrorBoundary FallbackComponent={CrashScreen}>
                  <ClockTicker />
                  <RootNavigator />
                  <ToastHost />
                </ErrorBoundary>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </PhoneContext>
    </Provider>
  );
}
