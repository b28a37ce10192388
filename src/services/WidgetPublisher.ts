import type { WidgetSnapshot } from '../domain/widgetSnapshot';

export interface WidgetPublisher {
  /** Writes the snapshot file atomically, then reloads every widget. */
  publishSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}
