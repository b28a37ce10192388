import type { LaunchRequest } from '../../../src/domain/launch';
import type { LaunchQueue } from '../../../src/services/LaunchQueue';
import type { FakeProcess } from '../createFakeProcess';

export function createFakeLaunchQueue({
  state,
  runEffect,
  subscribe,
}: FakeProcess): LaunchQueue {
  return {
    takeLaunchRequests() {
      let requests: LaunchRequest[] = [];
      runEffect(() => {
        requests = state.launchRequests.splice(0);
      });
      return requests;
    },
    onLaunchRequested: listener => subscribe('launchRequested', listener),
  };
}
