import type { WidgetSnapshot } from '../../../src/domain/widgetSnapshot';
import type { WidgetPublisher } from '../../../src/services/WidgetPublisher';
import type { FakeProcess } from '../createFakeProcess';

export function createFakeWidgetPublisher({
  state,
  defineCall,
}: FakeProcess): WidgetPublisher {
  return {
    publishSnapshot: defineCall('widgetPublisher.publishSnapshot', snapshot => {
      // Widgets receive only what survives JSON.
      state.widgetSnapshot = JSON.parse(
        JSON.stringify(snapshot),
      ) as WidgetSnapshot;
    }),
  };
}
