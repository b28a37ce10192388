import type { Emitter } from './createEmitter';
import type { PhoneState } from './phoneState';

export type SystemEvent =
  | 'backgroundTaskRequested'
  | 'clockChanged'
  | 'commandQueued'
  | 'foreground'
  | 'launchRequested'
  | 'stateChanged'
  | 'windowFocus';

/** What the phone's controls and its processes share. */
export interface FakeSystem {
  state: PhoneState;
  events: Emitter<SystemEvent>;
  /** The native callers that wait for a reply, by `commandId`. */
  replyResolvers: Map<string, (reply: string) => void>;
}

export function updateState(
  { state, events }: FakeSystem,
  changes: Partial<PhoneState>,
): void {
  Object.assign(state, changes);
  events.emit('stateChanged');
}
