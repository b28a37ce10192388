import type { CalendarProvider } from '../../src/services/CalendarProvider';
import type { CommandQueue } from '../../src/services/CommandQueue';
import type { Services } from '../../src/services/Services';
import type { Unsubscribe } from '../../src/services/Unsubscribe';

type InterceptedServices = Pick<
  Services,
  | 'backupFiles'
  | 'linkOpener'
  | 'permissions'
  | 'reminderScheduler'
  | 'storage'
  | 'widgetPublisher'
> & {
  calendarProvider: CalendarProvider;
  commandQueue: CommandQueue;
  pickedFile: { readText: unknown };
  shortcutInstaller: NonNullable<Services['shortcutInstaller']>;
};

type ServiceName = keyof InterceptedServices;

/** A service and a method, such as "storage.setMany". */
export type CallName = {
  [Name in ServiceName]: `${Name}.${keyof InterceptedServices[Name] & string}`;
}[ServiceName];

/** One method, every method of one service, or "*" for every call. */
export type CallPattern = CallName | ServiceName | '*';

export type CallTiming = 'beforeEffect' | 'afterEffect';

export interface Call {
  name: CallName;
  args: unknown[];
}

/** The call waits for a returned promise, and fails if the hook throws. */
type CallHook = (call: Call) => void | Promise<void>;

interface HookOptions {
  /** "beforeEffect" by default. */
  timing?: CallTiming;
  /** The number of matching calls to let through first. */
  skipCount?: number;
  /** The number of calls to affect. Unlimited by default. */
  count?: number;
}

interface Rule extends Required<HookOptions> {
  pattern: CallPattern;
  hook: CallHook;
}

/** Each method that adds a hook returns the function that removes it. */
export interface CallControls {
  /** The async calls of every process, in call order. */
  list(pattern?: CallPattern): Call[];
  clearLog(): void;
  intercept(
    pattern: CallPattern,
    hook: CallHook,
    options?: HookOptions,
  ): Unsubscribe;
  fail(pattern: CallPattern, options?: HookOptions): Unsubscribe;
  delay(
    pattern: CallPattern,
    delayMs: number,
    options?: HookOptions,
  ): Unsubscribe;
  /** Suspends matching calls. The returned function also resumes them. */
  hold(pattern: CallPattern, options?: HookOptions): Unsubscribe;
  /** Stops the process at the next matching call, after `skipCount` of them. */
  stopProcessAt(
    pattern: CallPattern,
    options?: Omit<HookOptions, 'count'>,
  ): Unsubscribe;
}

export interface CallInterceptor {
  controls: CallControls;
  /** Logs `call` and returns the function that runs its hooks for one timing. */
  beginCall(call: Call): (timing: CallTiming) => Promise<void>;
}

function isMatch(pattern: CallPattern, name: CallName): boolean {
  return pattern === '*' || pattern === name || name.startsWith(`${pattern}.`);
}

/** Counts one matching call against `rule`, and says whether the rule applies. */
function consumeRule(rule: Rule): boolean {
  if (rule.skipCount > 0) {
    rule.skipCount -= 1;
    return false;
  }
  rule.count -= 1;
  return rule.count >= 0;
}

export function createCallInterceptor(
  stopProcess: () => void,
): CallInterceptor {
  const rules = new Set<Rule>();
  let log: Call[] = [];

  function intercept(
    pattern: CallPattern,
    hook: CallHook,
    {
      timing = 'beforeEffect',
      skipCount = 0,
      count = Infinity,
    }: HookOptions = {},
  ): Unsubscribe {
    const rule = { pattern, hook, timing, skipCount, count };
    rules.add(rule);
    return () => {
      rules.delete(rule);
    };
  }

  return {
    controls: {
      list: (pattern = '*') => log.filter(({ name }) => isMatch(pattern, name)),
      clearLog() {
        log = [];
      },
      intercept,
      fail: (pattern, options) =>
        intercept(
          pattern,
          ({ name }) => {
            throw new Error(`Injected failure in ${name}`);
          },
          options,
        ),
      delay: (pattern, delayMs, options) =>
        intercept(
          pattern,
          () => new Promise(resolve => setTimeout(() => resolve(), delayMs)),
          options,
        ),
      hold(pattern, options) {
        let resumeCalls: () => void;
        const resumption = new Promise<void>(resolve => {
          resumeCalls = resolve;
        });
        const removeHook = intercept(pattern, () => resumption, options);
        return () => {
          removeHook();
          resumeCalls();
        };
      },
      stopProcessAt: (pattern, options) =>
        intercept(pattern, stopProcess, { ...options, count: 1 }),
    },

    beginCall(call) {
      log.push(call);
      const activeRules = [...rules].filter(
        rule => isMatch(rule.pattern, call.name) && consumeRule(rule),
      );
      return async timing => {
        for (const rule of activeRules) {
          if (rule.timing === timing) {
            await rule.hook(call);
          }
        }
      };
    },
  };
}
