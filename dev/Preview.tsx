import { DevicePanel } from './panel/DevicePanel';
import { PhoneScreen } from './phone/PhoneScreen';
import type { Simulator } from './simulator/createSimulator';
import type { PreviewQuery } from './simulator/parseQuery';

interface Props {
  simulator: Simulator;
  query: PreviewQuery;
}

export function Preview({ simulator, query }: Props) {
  const { showPanel, showStatusBar } = query;
  return (
    <div className={showPanel ? 'preview preview-with-panel' : 'preview'}>
      <PhoneScreen
        simulator={simulator}
        hasSystemBars={showPanel || showStatusBar}
      />
      {showPanel && <DevicePanel simulator={simulator} />}
    </div>
  );
}
