import BatteryFull from 'lucide-react-native/icons/battery-full';
import Wifi from 'lucide-react-native/icons/wifi';
import { formatDate } from '../../src/domain/formatTime';
import type { SimulatorProps } from '../simulator/createSimulator';
import { getTimeContext } from '../simulator/getTimeContext';
import { useSimulatorUpdates } from '../simulator/useSimulatorUpdates';

/** The status bar and the home indicator. */
export function SystemBars({ simulator }: SimulatorProps) {
  useSimulatorUpdates(simulator);
  const { state } = simulator.phone;
  const timeLabel = formatDate(
    state.nowMs,
    getTimeContext(state),
    state.is24Hour ? 'HH:mm' : 'h:mm',
  );

  return (
    <div
      className="system-bars"
      data-theme={simulator.getVisibleRuntime() ? state.systemTheme : 'dark'}
      aria-hidden
    >
      <div className="status-bar" data-time={timeLabel}>
        <Wifi size={18} />
        <BatteryFull size={23} />
      </div>
      <div className="home-indicator" />
    </div>
  );
}
