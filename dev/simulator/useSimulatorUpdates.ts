import { useSyncExternalStore } from 'react';
import type { Simulator } from './createSimulator';

/** Renders again after each change, because the phone's state is mutable. */
export function useSimulatorUpdates(simulator: Simulator): void {
  useSyncExternalStore(simulator.subscribe, simulator.getRevision);
}
