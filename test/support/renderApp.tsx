import { act, render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { View } from 'react-native';
import { App } from '../../src/App';
import { createRuntime } from '../../src/createRuntime';
import { MINUTE_MS } from '../../src/domain/durations';
import { DEFAULT_SETTINGS, type Settings } from '../../src/domain/settings';
import { isTodo, type Todo, type TodoRecord } from '../../src/domain/todo';
import type { DateTimePickerProps } from '../../src/services/DateTimePickerProps';
import { createFakePhone, type FakePhone } from '../fakes/createFakePhone';
import type { PhoneOptions } from '../fakes/phoneState';
import './failOnConsoleOutput';

/** Longer than any animation or deferred load, and shorter than a toast. */
const SETTLE_MS = 500;

export interface AppOptions extends PhoneOptions {
  todos?: Todo[];
  settings?: Partial<Settings>;
}

// Timers run only inside `performAction`, so no result depends on machine speed.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

/** Exposes its props, so that a test can read the selection and fire "change". */
function FakeDateTimePicker(props: DateTimePickerProps) {
  return <View testID="date-time-picker" {...props} />;
}

async function runTimers(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, then the promises and short timers that follow. The phone's clock does not advance. */
export async function performAction(action: () => unknown): Promise<void> {
  await act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(0);
  });
  await runTimers(SETTLE_MS);
}

/** Lets time pass with the app in the foreground. */
export async function advanceMinutes(
  phone: FakePhone,
  minuteCount: number,
): Promise<void> {
  for (let index = 0; index < minuteCount; index += 1) {
    phone.advanceClock(MINUTE_MS);
    await runTimers(MINUTE_MS);
  }
}

/** By default it is Wednesday 13 January 2027, 2:00 PM in New York, and the first run is complete. */
export function createPhone({
  todos = [],
  settings,
  ...phoneOptions
}: AppOptions = {}): FakePhone {
  const storage: Record<string, string> = {
    formatVersion: '1',
    settings: JSON.stringify({
      ...DEFAULT_SETTINGS,
      isFirstRunComplete: true,
      ...settings,
    }),
  };
  for (const todo of todos) {
    storage[`todo:${todo.id}`] = JSON.stringify(todo);
  }
  return createFakePhone({ storage, ...phoneOptions });
}

/** Starts a process and renders its first frame. No promise or timer has run yet. */
export function renderFirstFrame(
  phone: FakePhone,
  DateTimePicker: ComponentType<DateTimePickerProps> = FakeDateTimePicker,
): void {
  const runtime = createRuntime(phone.startProcess());
  render(<App runtime={runtime} DateTimePicker={DateTimePicker} />);
}

export async function startApp(
  ...args: Parameters<typeof renderFirstFrame>
): Promise<void> {
  renderFirstFrame(...args);
  await performAction(() => {});
}

export async function restartApp(phone: FakePhone): Promise<void> {
  screen.unmount();
  await startApp(phone);
}

/** Creates a phone and starts the app on it. */
export async function renderApp(options?: AppOptions): Promise<FakePhone> {
  const phone = createPhone(options);
  await startApp(phone);
  return phone;
}

export function listStoredTodos(phone: FakePhone): Todo[] {
  return Object.entries(phone.state.storage)
    .filter(([key]) => key.startsWith('todo:'))
    .map(([, value]) => JSON.parse(value) as TodoRecord)
    .filter(isTodo);
}

/** The ISO instants of the pending reminders, soonest first. */
export function listReminderTimes(phone: FakePhone): string[] {
  return phone.state.pendingReminders.map(({ dueAt }) =>
    new Date(dueAt).toISOString(),
  );
}
