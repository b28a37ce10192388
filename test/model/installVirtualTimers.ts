import { setImmediate as flushMicrotasks } from 'node:timers/promises';

/** Far more timers than any sequence needs, so reaching it means a retry loop. */
const MAX_TIMER_COUNT = 100_000;

export interface VirtualTimers {
  /** Fires the timers that are due within `durationMs`. Pass `Infinity` for all. */
  advance(durationMs: number): Promise<void>;
  clearAll(): void;
  uninstall(): void;
}

/** Replaces `setTimeout`. Jest's fake timers are not available to the soak run. */
export function installVirtualTimers(): VirtualTimers {
  const { setTimeout, clearTimeout } = globalThis;
  let timers: { id: number; dueMs: number; callback(): void }[] = [];
  let nowMs = 0;
  let timerCount = 0;

  Object.assign(globalThis, {
    setTimeout(callback: () => void, delayMs: number) {
      timerCount += 1;
      timers.push({ id: timerCount, dueMs: nowMs + delayMs, callback });
      timers.sort((left, right) => left.dueMs - right.dueMs);
      return timerCount;
    },
    clearTimeout(timerId: number) {
      timers = timers.filter(({ id }) => id !== timerId);
    },
  });

  return {
    async advance(durationMs) {
      const endMs = nowMs + durationMs;
      await flushMicrotasks();
      for (
        let next = timers[0];
        next && next.dueMs <= endMs;
        next = timers[0]
      ) {
        if (timerCount > MAX_TIMER_COUNT) {
          throw new Error(`The runtime set over ${MAX_TIMER_COUNT} timers`);
        }
        timers.shift();
        nowMs = next.dueMs;
        next.callback();
        await flushMicrotasks();
      }
      if (Number.isFinite(endMs)) {
        nowMs = endMs;
      }
    },
    clearAll() {
      timers = [];
    },
    uninstall() {
      Object.assign(globalThis, { setTimeout, clearTimeout });
    },
  };
}
