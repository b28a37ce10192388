import assert from 'node:assert/strict';
import { formatWidgetTime } from '../../../src/domain/formatTime';
import { readTime } from '../../../src/store/clockThunks';
import type { Simulation } from '../createSimulation';
import { readStoredTodos } from '../readStoredRecords';

/** The widget shows the next three open to-dos, then the most recently overdue. */
export function assertWidgetMatchesTodos(simulation: Simulation): void {
  const { phone } = simulation;
  const time = readTime(simulation.getRuntime().services.clock);
  const openTodos = readStoredTodos(phone.state.storage).filter(
    ({ status }) => status === 'open',
  );
  const dueTimes = openTodos.map(({ dueAt }) => dueAt).sort();
  const overdueTimes = dueTimes.filter(
    dueAt => Date.parse(dueAt) <= time.nowMs,
  );
  const expectedTimes = dueTimes
    .slice(overdueTimes.length)
    .concat(overdueTimes.toReversed())
    .slice(0, 3);

  const content = phone.getWidgetContent();
  const message = `The widget is out of date: ${JSON.stringify(content)}`;
  assert.equal(content?.overdueCount, overdueTimes.length, message);
  assert.equal(
    content.items.map(({ dueAt }) => dueAt).join(),
    expectedTimes.join(),
    message,
  );
  for (const { id, text, dueAt, timeLabel } of content.items) {
    const todo = openTodos.find(candidate => candidate.id === id);
    assert.ok(todo?.text === text && todo.dueAt === dueAt, message);
    assert.equal(timeLabel, formatWidgetTime(Date.parse(dueAt), time), message);
  }
}
