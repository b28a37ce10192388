import assert from 'node:assert/strict';
import type { Reminder } from '../../../src/domain/reminder';
import { planReminders } from '../../../src/domain/reminderPlan';
import type { Todo } from '../../../src/domain/todo';
import { createTodoLists } from '../../../src/domain/todoLists';
import { readTime } from '../../../src/store/clockThunks';
import { toReminder } from '../../fakes/notificationCenter';
import type { Simulation } from '../createSimulation';
import { readStoredTodos } from '../readStoredRecords';

const PLANNED_LIMIT = 60;
const SYSTEM_LIMIT = 64;

function serializeReminder(reminder: Reminder): string {
  return JSON.stringify(toReminder({ ...reminder, snoozeMs: 0 }));
}

/** Holds whatever `planReminders` returns. */
function assertNearestTodosScheduled(
  openTodos: readonly Todo[],
  pending: Reminder[],
  nowMs: number,
): void {
  const horizonMs = pending[PLANNED_LIMIT - 1]?.dueAt ?? Infinity;
  for (const { id, text, dueAt } of openTodos) {
    const dueAtMs = Date.parse(dueAt);
    if (dueAtMs > nowMs && dueAtMs < horizonMs) {
      const reminders = pending.filter(
        reminder => reminder.todoId === id && reminder.dueAt === dueAtMs,
      );
      assert.ok(
        reminders.length === 1 && reminders[0]?.title === text,
        `To-do ${id} has the reminders ${JSON.stringify(reminders)} at ${dueAt}`,
      );
    }
  }
}

/** The pending reminders equal the plan, and no notification outlives its to-do. */
export function assertRemindersMatchTodos(simulation: Simulation): void {
  const { state } = simulation.phone;
  const { pendingReminders: pending, peakPendingCount, nowMs } = state;
  const { open } = createTodoLists(readStoredTodos(state.storage));
  assert.ok(
    peakPendingCount <= SYSTEM_LIMIT,
    `${peakPendingCount} reminders were pending at once`,
  );
  assert.ok(
    pending.length <= PLANNED_LIMIT,
    `${pending.length} reminders are pending`,
  );
  for (const { id, todoId } of [...pending, ...state.deliveredReminders]) {
    assert.ok(
      open.some(todo => todo.id === todoId),
      `Reminder ${id} has no open to-do`,
    );
  }

  // An inexact Android alarm is still pending after its time, and keeps its slot.
  const upcoming = pending.filter(({ dueAt }) => dueAt > nowMs);
  const planned = planReminders(
    open,
    readTime(simulation.getRuntime().services.clock),
    PLANNED_LIMIT - (pending.length - upcoming.length),
  );
  // Without permission a reminder can be cancelled, but its text cannot be replaced.
  for (const { id, dueAt } of upcoming) {
    assert.ok(
      planned.some(reminder => reminder.id === id && reminder.dueAt === dueAt),
      `Reminder ${id} is pending at ${dueAt} but not planned`,
    );
  }
  if (state.permissions.notifications === 'granted') {
    assertNearestTodosScheduled(open, pending, nowMs);
    const actual = upcoming.map(serializeReminder);
    for (const reminder of planned.map(serializeReminder)) {
      assert.ok(actual.includes(reminder), `${reminder} is not pending`);
    }
  }
}
