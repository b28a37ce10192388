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

  function invalidateContent(): void {
    publishedContent = null;
  }

  return async function syncWidgets(awaitCall) {
    const snapshot = createWidgetSnapshot(
      source.getOpenTodos(),
      source.getTime(),
    );
    const content = JSON.stringify({ ...snapshot, generatedAt: null });
    if (content === publishedContent) {
      return;
    }
    publishedContent = content;
    const call = publisher.publishSnapshot(snapshot);
    try {
      await awaitCall(call);
    } catch (error) {
      // A call that timed out can still overwrite a later snapshot.
      invalidateContent();
      call.then(invalidateContent, invalidateContent);
      throw error;
    }
  };
}
