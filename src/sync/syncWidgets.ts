import { createWidgetSnapshot } from '../domain/widgetTimeline';
import type { WidgetPublisher } from '../services/WidgetPublisher';
import type { AwaitCall } from './createSyncRunner';
import type { SyncSource } from './SyncSource';

/** Returns a function that publishes the snapshot if its content has changed. iOS rations widget reloads. */
export function createWidgetSync(
  publisher: WidgetPublisher,
  source: SyncSource,
): (awaitCall: AwaitCall) => Promise<void> {
  let publishedContent: string | null = null;

  return async function syncWidgets(awaitCall) {
    const snapshot = createWidgetSnapshot(
      source.getOpenTodos(),
      source.getTime(),
    );
    const content = JSON.stringify({ ...snapshot, generatedAt: null });
    if (content === publishedContent) {
      return;
    }
    // Until a call succeeds, the file may hold any snapshot that was sent.
    publishedContent = null;
    const call = publisher.publishSnapshot(snapshot);
    try {
      await awaitCall(call);
      publishedContent = content;
    } catch (error) {
      const forgetContent = () => {
        publishedContent = null;
      };
      call.then(forgetContent, forgetContent);
      throw error;
    }
  };
}
