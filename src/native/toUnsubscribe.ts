import type { Unsubscribe } from '../services/Unsubscribe';

export function toUnsubscribe(subscription: { remove(): void }): Unsubscribe {
  return () => subscription.remove();
}
