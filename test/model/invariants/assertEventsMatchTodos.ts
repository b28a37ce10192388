import assert from 'node:assert/strict';
import type { Simulation } from '../createSimulation';
import { readStoredRecords, readStoredTodos } from '../readStoredRecords';
import { FOREIGN_NOTES } from '../steps/calendarSteps';

export function hasNotesFor(notesList: Iterable<string>, todoId: string) {
  return [...notesList].some(notes => notes.includes(`[${todoId}]`));
}

/** Each mirrored to-do has exactly one event, and no other event is added or changed. */
export function assertEventsMatchTodos(simulation: Simulation): void {
  const { phone, foreignEvents, editedEventNotes, deletedEventNotes } =
    simulation;
  const { events, storage, permissions } = phone.state;
  assert.equal(
    JSON.stringify(events.filter(({ notes }) => notes === FOREIGN_NOTES)),
    JSON.stringify(foreignEvents),
    'A foreign event changed',
  );
  const appEvents = events.filter(({ notes }) => notes !== FOREIGN_NOTES);
  assert.equal(
    new Set(appEvents.map(({ notes }) => notes)).size,
    appEvents.length,
    'A to-do has two events',
  );
  if (permissions.calendar !== 'granted') {
    return;
  }

  const todos = readStoredTodos(storage);
  const mirroredTodos = todos.filter(todo => todo.writeToCalendar);
  for (const { id, text, dueAt } of mirroredTodos) {
    const event = appEvents.find(({ notes }) => hasNotesFor([notes], id));
    if (!event) {
      assert.ok(hasNotesFor(deletedEventNotes, id), `To-do ${id} has no event`);
    } else if (!hasNotesFor(editedEventNotes, id)) {
      assert.ok(
        event.title === text && event.startMs === Date.parse(dueAt),
        `The event of to-do ${id} is out of date`,
      );
    }
  }
  for (const { notes } of appEvents) {
    assert.ok(
      mirroredTodos.some(({ id }) => hasNotesFor([notes], id)),
      `The event "${notes}" has no mirrored to-do`,
    );
  }
  assert.equal(
    readStoredRecords(storage).length,
    todos.length,
    'A tombstone remains',
  );
}
