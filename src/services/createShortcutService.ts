import type { CommandDispatcher } from './createCommandDispatcher';
import type { LaunchQueue } from './LaunchQueue';
import type { ShortcutService } from './ShortcutService';

export function createShortcutService(
  launchQueue: LaunchQueue,
  dispatcher: CommandDispatcher,
  returnToPreviousApp: (message: string) => void,
): ShortcutService {
  return {
    onLaunch(handler) {
      const deliverRequests = () =>
        launchQueue.takeLaunchRequests().forEach(request => handler(request));
      // Native events are not buffered, so the subscription precedes the read.
      const unsubscribe = launchQueue.onLaunchRequested(deliverRequests);
      deliverRequests();
      return unsubscribe;
    },
    onVoiceRequest: handler => dispatcher.onVoiceRequest(handler),
    returnToPreviousApp,
  };
}
