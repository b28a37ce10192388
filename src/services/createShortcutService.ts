import { parseTodoUrl } from '../domain/launch';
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
      function deliverRequests(): void {
        for (const request of launchQueue.takeLaunchRequests()) {
          const todoId = parseTodoUrl(request.url);
          if (todoId === null) {
            handler(request);
          } else {
            dispatcher.dispatchOpenAction(todoId);
          }
        }
      }
      // Native events are not buffered, so the subscription precedes the read.
      const unsubscribe = launchQueue.onLaunchRequested(deliverRequests);
      deliverRequests();
      return unsubscribe;
    },
    onVoiceRequest: handler => dispatcher.onVoiceRequest(handler),
    returnToPreviousApp,
  };
}
