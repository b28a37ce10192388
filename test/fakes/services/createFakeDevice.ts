import { version } from '../../../package.json';
import type { DeviceService } from '../../../src/services/DeviceService';
import type { FakeProcess } from '../createFakeProcess';

export function createFakeDevice({
  state,
  runEffect,
  subscribe,
}: FakeProcess): DeviceService {
  return {
    platform: state.platform,
    systemVersion: state.systemVersion,
    appVersion: version,
    onForeground: listener => subscribe('foreground', listener),
    onWindowFocus: listener => subscribe('windowFocus', listener),
    playHaptic: kind => runEffect(() => state.haptics.push(kind)),
    setSystemTheme: theme =>
      runEffect(() => {
        state.systemTheme = theme;
      }),
  };
}
