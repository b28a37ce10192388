import { createRoot } from 'react-dom/client';
import type { FakePhone } from '../test/fakes/createFakePhone';
import './global.css';
import { Preview } from './Preview';
import { createSimulator, type Simulator } from './simulator/createSimulator';
import { parseQuery } from './simulator/parseQuery';

declare global {
  /** For browser tests and screenshots. */
  interface Window {
    fakePhone: FakePhone;
    simulator: Simulator;
  }
}

const root = createRoot(document.getElementById('root')!);
const result = parseQuery(location.search);

if (result.success) {
  const simulator = createSimulator(result.output);
  window.simulator = simulator;
  window.fakePhone = simulator.phone;
  simulator.openApp();
  root.render(<Preview simulator={simulator} query={result.output} />);
} else {
  root.render(<p role="alert">Invalid query: {result.issues[0].message}</p>);
}
