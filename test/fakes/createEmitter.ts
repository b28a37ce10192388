import type { Unsubscribe } from '../../src/services/Unsubscribe';

export interface Emitter<EventName> {
  subscribe(eventName: EventName, listener: () => void): Unsubscribe;
  emit(eventName: EventName): void;
}

export function createEmitter<EventName>(): Emitter<EventName> {
  const subscriptions = new Set<{ eventName: EventName; listener(): void }>();
  return {
    subscribe(eventName, listener) {
      const subscription = { eventName, listener };
      subscriptions.add(subscription);
      return () => {
        subscriptions.delete(subscription);
      };
    },
    emit(eventName) {
      [...subscriptions]
        .filter(subscription => subscription.eventName === eventName)
        .forEach(subscription => subscription.listener());
    },
  };
}
