import { useSyncExternalStore } from 'react';
import { App } from '../../src/App';
import logoUrl from '../../src/assets/logo.svg';
import { DialogPicker, InlinePicker } from '../picker/pickers';
import type { SimulatorProps } from '../simulator/createSimulator';
import './phone.css';
import { SystemBars } from './SystemBars';

interface Props extends SimulatorProps {
  hasSystemBars: boolean;
}

export function PhoneScreen({ simulator, hasSystemBars }: Props) {
  const runtime = useSyncExternalStore(
    simulator.subscribe,
    simulator.getVisibleRuntime,
  );
  const isAndroid = simulator.phone.state.platform === 'android';

  return (
    <main className="phone" data-testid="app">
      {runtime ? (
        <App
          runtime={runtime}
          DateTimePicker={isAndroid ? DialogPicker : InlinePicker}
        />
      ) : (
        <div className="home-screen">
          <button aria-label="Open Jotbell" onClick={simulator.openApp}>
            <img src={logoUrl} alt="" />
            Jotbell
          </button>
        </div>
      )}
      {hasSystemBars && <SystemBars simulator={simulator} />}
    </main>
  );
}
