import type { SimulatorProps } from '../simulator/createSimulator';
import { useSimulatorUpdates } from '../simulator/useSimulatorUpdates';
import { CalendarSection } from './CalendarSection';
import { ClockSection } from './ClockSection';
import { NotificationSection } from './NotificationSection';
import './panel.css';
import { PermissionSection } from './PermissionSection';
import { ProcessSection } from './ProcessSection';
import { ShortcutSection } from './ShortcutSection';
import { WidgetSection } from './WidgetSection';

export function DevicePanel({ simulator }: SimulatorProps) {
  useSimulatorUpdates(simulator);
  return (
    <aside className="panel" aria-label="Device panel" data-testid="panel">
      <div className="panel-column">
        <ClockSection simulator={simulator} />
        <NotificationSection simulator={simulator} />
        <CalendarSection simulator={simulator} />
        <PermissionSection simulator={simulator} />
      </div>
      <div className="panel-column">
        <WidgetSection simulator={simulator} />
        <ShortcutSection simulator={simulator} />
        <ProcessSection simulator={simulator} />
      </div>
    </aside>
  );
}
