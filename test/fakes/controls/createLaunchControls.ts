import type { LaunchRequest, ShortcutSource } from '../../../src/domain/launch';
import { updateState, type FakeSystem } from '../FakeSystem';

export const QUICK_ADD_URL = 'jotbell://add';

function foregroundApp({ state, events }: FakeSystem): void {
  events.emit('foreground');
  if (state.platform === 'android') {
    events.emit('windowFocus');
  }
}

/** While no process runs, the request waits for the next one. */
export function requestLaunch(
  system: FakeSystem,
  request: Pick<LaunchRequest, 'url' | 'source'> & Partial<LaunchRequest>,
): void {
  updateState(system, {
    launchRequests: [
      ...system.state.launchRequests,
      { sharedText: '', ...request },
    ],
  });
  system.events.emit('launchRequested');
  foregroundApp(system);
}

export function createLaunchControls(system: FakeSystem) {
  return {
    foregroundApp: () => foregroundApp(system),
    openLink: (url: string, source: ShortcutSource = 'actionButton') =>
      requestLaunch(system, { url, source }),
    shareText: (sharedText: string) =>
      requestLaunch(system, {
        url: QUICK_ADD_URL,
        sharedText,
        source: 'actionButton',
      }),
  };
}
