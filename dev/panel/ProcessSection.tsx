import type { Simulator, SimulatorProps } from '../simulator/createSimulator';
import { Checkbox, Section } from './controls';

function getProcessStatus(simulator: Simulator): string {
  if (simulator.getVisibleRuntime()) {
    return 'running';
  }
  return simulator.getRuntime() ? 'running without a window' : 'stopped';
}

export function ProcessSection({ simulator }: SimulatorProps) {
  const { phone } = simulator;
  const { isTimeTreeInstalled, openedLinks, returnsToPreviousApp } =
    phone.state;

  return (
    <Section title={`App · ${getProcessStatus(simulator)}`}>
      <div className="panel-buttons">
        <button
          disabled={simulator.getVisibleRuntime() !== null}
          onClick={simulator.openApp}
        >
          Start app
        </button>
        <button disabled={!simulator.getRuntime()} onClick={simulator.stopApp}>
          Stop app
        </button>
        <button onClick={simulator.resetPhone}>Reset phone</button>
      </div>
      <Checkbox
        label="Storage fails"
        isChecked={simulator.isStorageFailing()}
        onChange={simulator.setStorageFailing}
      />
      <Checkbox
        label="TimeTree is installed"
        isChecked={isTimeTreeInstalled}
        onChange={phone.setTimeTreeInstalled}
      />
      <div className="panel-row">
        Last opened link
        <code data-testid="opened-link">{openedLinks.at(-1) ?? 'none'}</code>
      </div>
      {phone.state.platform === 'android' && (
        <div className="panel-row">
          Returns to the previous app
          <code>{returnsToPreviousApp.length}</code>
        </div>
      )}
    </Section>
  );
}
