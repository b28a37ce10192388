export interface WidgetItem {
  id: string;
  text: string;
  /** ISO instant. */
  dueAt: string;
  /** The due time as widgets show it, such as "Today 6:00 PM" or "Mar 19". */
  timeLabel: string;
  isOverdue: boolean;
}

export interface WidgetContent {
  /** Three at most. Empty only when no to-do is open. */
  items: WidgetItem[];
  overdueCount: number;
}

export interface WidgetTimelineEntry extends WidgetContent {
  /** The epoch milliseconds from which this entry replaces the one before. */
  startsAtMs: number;
}

/** The JSON file that the widgets read. They hold no rule of their own. */
export interface WidgetSnapshot extends WidgetContent {
  /** ISO instant. */
  generatedAt: string;
  /** Later content in time order, so that widgets advance while the app is stopped. */
  timeline: WidgetTimelineEntry[];
}
