import type { Unsubscribe } from '../../src/services/Unsubscribe';
import type { CallInterceptor, CallName } from './createCallInterceptor';
import type { FakeSystem, SystemEvent } from './FakeSystem';
import type { PhoneState } from './phoneState';

/** One app process's access to the system. Nothing passes once it has stopped. */
export interface FakeProcess {
  state: PhoneState;
  subscribe(eventName: SystemEvent, listener: () => void): Unsubscribe;
  /** Wraps `effect` as an async native method that tests can intercept. */
  defineCall<Args extends unknown[], Result>(
    name: CallName,
    effect: (...args: Args) => Result,
  ): (...args: Args) => Promise<Result>;
  /** Runs the effect of a synchronous native method. */
  runEffect(effect: () => void): void;
  stop(): void;
}

export function createFakeProcess(
  { state, events }: FakeSystem,
  interceptor: CallInterceptor,
): FakeProcess {
  const unsubscribers: Unsubscribe[] = [];
  let isRunning = true;

  const createUnsettledPromise = () => new Promise<never>(() => {});

  return {
    state,

    subscribe(eventName, listener) {
      if (!isRunning) {
        return () => {};
      }
      const unsubscribe = events.subscribe(eventName, listener);
      unsubscribers.push(unsubscribe);
      return unsubscribe;
    },

    defineCall:
      (name, effect) =>
      async (...args) => {
        if (!isRunning) {
          return createUnsettledPromise();
        }
        const runHooks = interceptor.beginCall({ name, args });
        try {
          await runHooks('beforeEffect');
          if (!isRunning) {
            return createUnsettledPromise();
          }
          const result = effect(...args);
          events.emit('stateChanged');
          await runHooks('afterEffect');
          return result;
        } finally {
          if (!isRunning) {
            await createUnsettledPromise();
          }
        }
      },

    runEffect(effect) {
      if (isRunning) {
        effect();
        events.emit('stateChanged');
      }
    },

    stop() {
      isRunning = false;
      unsubscribers.forEach(unsubscribe => unsubscribe());
    },
  };
}
