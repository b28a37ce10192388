import fc from 'fast-check';
import { buildTodo } from '../../test/support/buildTodo';
import { toInstant } from '../../test/support/newYorkTime';
import { isTodo } from './todo';
import { createTombstone } from './todoChanges';
import { createTodoLists, updateTodoLists } from './todoLists';

test('open to-dos with the same due time are in creation order', () => {
  const { open } = createTodoLists([
    buildTodo({ id: 'a', createdAt: toInstant('10:00') }),
    buildTodo({ id: 'b', createdAt: toInstant('09:00') }),
  ]);

  expect(open).toMatchObject([{ id: 'b' }, { id: 'a' }]);
});

test('the most recently done to-do is first', () => {
  const { done } = createTodoLists([
    buildTodo({ id: 'a', status: 'done', doneAt: toInstant('09:00') }),
    buildTodo({ id: 'b', status: 'done', doneAt: toInstant('10:00') }),
  ]);

  expect(done).toMatchObject([{ id: 'b' }, { id: 'a' }]);
});

test('a list that no change affects keeps its identity', () => {
  const lists = createTodoLists([buildTodo({ status: 'done' })]);

  const { done } = updateTodoLists(lists, [
    { before: undefined, after: buildTodo({ id: 'todo-2' }) },
  ]);

  expect(done).toBe(lists.done);
});

test('applying changes gives the same lists as sorting again', () => {
  // Few ids and times, so that updates and ties are frequent.
  const instantArbitrary = fc.constantFrom('09:00', '10:00').map(toInstant);
  const todoArbitrary = fc
    .record({
      id: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
      status: fc.constantFrom('open', 'done'),
      dueAt: instantArbitrary,
      doneAt: instantArbitrary,
    })
    .map(buildTodo);
  const batchArbitrary = fc.uniqueArray(
    fc.oneof(todoArbitrary, todoArbitrary.map(createTombstone)),
    { selector: ({ id }) => id },
  );

  fc.assert(
    fc.property(fc.array(batchArbitrary), batches => {
      const records = new Map();
      let lists = createTodoLists([]);
      for (const batch of batches) {
        lists = updateTodoLists(
          lists,
          batch.map(after => ({ before: records.get(after.id), after })),
        );
        batch.forEach(record => records.set(record.id, record));
      }

      expect(lists).toEqual(
        createTodoLists([...records.values()].filter(isTodo)),
      );
    }),
  );
});
