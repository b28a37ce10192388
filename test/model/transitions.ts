/** What each operation does to one to-do, stated without the code under test. */
import type { BackupTodo } from '../../src/domain/backup';
import type { ReminderActionEvent } from '../../src/domain/reminder';
import { isTodo } from '../../src/domain/todo';
import type { TodoFields } from '../../src/domain/todoChanges';
import type { RecordChange } from '../../src/domain/undo';

const MINUTE_MS = 60_000;

export interface ModelTodo {
  status: 'open' | 'done';
  text: string;
  /** Null once a repeat has advanced. The unit tests cover the date arithmetic. */
  dueAtMs: number | null;
  isRepeating: boolean;
  snoozeCount: number;
  realertIntervalMinutes: number | null;
  writeToCalendar: boolean;
  updatedAtMs: number;
}

/** Null stands for a to-do that is deleted or was never stored. */
export type TodoState = ModelTodo | null;

/** Lists the possible results. There are several only where `dueAtMs` cannot decide. */
export type Transition = (state: TodoState, nowMs: number) => TodoState[];

export function toModelTodo(todo: BackupTodo): ModelTodo {
  return {
    status: todo.status,
    text: todo.text,
    dueAtMs: Date.parse(todo.dueAt),
    isRepeating: todo.repeat !== null,
    snoozeCount: todo.snoozeCount,
    realertIntervalMinutes: todo.realertIntervalMinutes,
    writeToCalendar: todo.writeToCalendar,
    updatedAtMs: Date.parse(todo.updatedAt),
  };
}

export function addTodo({ repeatRule, ...fields }: TodoFields): Transition {
  const isRepeating = repeatRule !== null;
  return (_state, updatedAtMs) => [
    { ...fields, status: 'open', isRepeating, snoozeCount: 0, updatedAtMs },
  ];
}

export function editTodo(changes: Partial<TodoFields>): Transition {
  const { repeatRule, ...fields } = changes;
  const repeat = repeatRule === undefined ? {} : { isRepeating: !!repeatRule };
  return (state, updatedAtMs) => [
    state && { ...state, ...fields, ...repeat, updatedAtMs },
  ];
}

export const completeTodo: Transition = (state, updatedAtMs) => {
  if (state?.status !== 'open') {
    return [state];
  }
  return state.isRepeating
    ? [{ ...state, dueAtMs: null, snoozeCount: 0, updatedAtMs }]
    : [{ ...state, status: 'done', updatedAtMs }];
};

export const reopenTodo: Transition = (state, updatedAtMs) => [
  state?.status === 'done' ? { ...state, status: 'open', updatedAtMs } : state,
];

export const deleteTodo: Transition = () => [null];

export const deleteTodoIfDone: Transition = state => [
  state?.status === 'done' ? null : state,
];

export const postponeOneHour: Transition = (state, nowMs) => [
  state?.status === 'open'
    ? { ...state, dueAtMs: nowMs + 60 * MINUTE_MS, updatedAtMs: nowMs }
    : state,
];

/** A repeat stops at its next occurrence if that comes sooner. */
const postponeOverdueTodo: Transition = (state, nowMs) =>
  postponeOneHour(state, nowMs).map(postponed =>
    postponed?.status === 'open' && postponed.isRepeating
      ? { ...postponed, dueAtMs: null }
      : postponed,
  );

export const postponeOneHourIfOverdue: Transition = (state, nowMs) => {
  if (state?.dueAtMs === null) {
    return [state, ...postponeOverdueTodo(state, nowMs)];
  }
  return state && state.dueAtMs < nowMs
    ? postponeOverdueTodo(state, nowMs)
    : [state];
};

export function importTodo(todo: BackupTodo): Transition {
  const imported = toModelTodo(todo);
  return state => [
    state && state.updatedAtMs >= imported.updatedAtMs ? state : imported,
  ];
}

export function undoChange({ before, after }: RecordChange): Transition {
  return (state, updatedAtMs) => {
    const restored = isTodo(before)
      ? { ...toModelTodo(before), updatedAtMs }
      : null;
    if (!isTodo(after)) {
      return [state ?? restored];
    }
    const changed = toModelTodo(after);
    if (
      state?.updatedAtMs !== changed.updatedAtMs ||
      state.status !== changed.status
    ) {
      return [state];
    }
    const { writeToCalendar } = state;
    const reverted = restored && { ...restored, writeToCalendar };
    if (state.dueAtMs === null) {
      return [state, reverted];
    }
    return [state.dueAtMs === changed.dueAtMs ? reverted : state];
  };
}

export function applyReminderAction(event: ReminderActionEvent): Transition {
  const { action, tappedAt, scheduledDueAt } = event;
  const applyAction: Transition = (state, updatedAtMs) =>
    action === 'got-it'
      ? completeTodo(state, updatedAtMs)
      : [
          state && {
            ...state,
            dueAtMs: tappedAt + 10 * MINUTE_MS,
            snoozeCount: state.snoozeCount + 1,
            updatedAtMs,
          },
        ];

  return (state, nowMs) => {
    if (state?.status !== 'open') {
      return [state];
    }
    const { dueAtMs, isRepeating } = state;
    if (dueAtMs === scheduledDueAt) {
      return applyAction(state, nowMs);
    }
    const mayBeLaterOccurrence =
      dueAtMs === null || (isRepeating && scheduledDueAt > dueAtMs);
    return mayBeLaterOccurrence
      ? [
          state,
          ...applyAction(state, nowMs),
          ...applyAction({ ...state, snoozeCount: 0 }, nowMs),
        ]
      : [state];
  };
}

/** `spokenAtTimesMs` lists the clock readings from which the default time may count. */
export function addSpokenTodo(
  fields: Omit<TodoFields, 'dueAtMs'>,
  spokenAtTimesMs: readonly number[],
): Transition {
  return (state, nowMs) =>
    spokenAtTimesMs.flatMap(spokenAtMs => {
      const dueAtMs = (Math.ceil(spokenAtMs / MINUTE_MS) + 15) * MINUTE_MS;
      return state ? [state] : addTodo({ ...fields, dueAtMs })(state, nowMs);
    });
}
