import { buildTodo } from '../../test/support/buildTodo';
import { mergeBackup } from './backup';
import { createTombstone } from './todoChanges';

const eventFields = {
  calendarEventId: 'event-1',
  calendarId: 'calendar-1',
  syncedEvent: {
    title: 'Buy milk',
    startAt: '2027-01-13T20:00:00.000Z',
    isConfirmed: true,
  },
};

const backup = {
  todos: [buildTodo({ text: 'Tea', updatedAt: '2027-01-02T00:00:00.000Z' })],
};

test("a newer copy keeps this phone's event, so that sync can update it", () => {
  expect(mergeBackup(backup, () => buildTodo(eventFields))).toMatchObject([
    { text: 'Tea', ...eventFields },
  ]);
});

test('a deleted to-do returns with an unconfirmed event, which may still exist', () => {
  const tombstone = createTombstone(buildTodo(eventFields));

  expect(mergeBackup(backup, () => tombstone)).toMatchObject([
    {
      text: 'Tea',
      calendarEventId: null,
      syncedEvent: { startAt: '2027-01-13T20:00:00.000Z', isConfirmed: false },
    },
  ]);
});
