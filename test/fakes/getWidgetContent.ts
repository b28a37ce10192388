import type { WidgetContent } from '../../src/domain/widgetSnapshot';
import type { PhoneState } from './phoneState';

/** What the widgets show at `nowMs`. Null until a snapshot is published. */
export function getWidgetContent({
  widgetSnapshot,
  nowMs,
}: PhoneState): WidgetContent | null {
  if (!widgetSnapshot) {
    return null;
  }
  const { items, overdueCount } =
    widgetSnapshot.timeline.filter(entry => entry.startsAtMs <= nowMs).at(-1) ??
    widgetSnapshot;
  return { items, overdueCount };
}
