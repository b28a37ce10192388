import fc from 'fast-check';
import { createFakePhone } from '../../test/fakes/createFakePhone';
import {
  todoArbitrary,
  tombstoneArbitrary,
} from '../../test/support/arbitraries';
import { readRecords, writeRecordBatch } from './storedData';

const recordArbitrary = fc.oneof(todoArbitrary, tombstoneArbitrary);

const createStorage = (storage = {}) =>
  createFakePhone({ storage }).startProcess().storage;

async function expectUnreadable(id, text) {
  const storage = createStorage({ [`todo:${id}`]: text });

  expect(await readRecords(storage)).toEqual({
    records: [],
    unreadableIds: [id],
  });
}

test('any records read back as they were written', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(recordArbitrary, { selector: ({ id }) => id }),
      async records => {
        const storage = createStorage();

        await writeRecordBatch(storage, records);

        expect(await readRecords(storage)).toEqual({
          records,
          unreadableIds: [],
        });
      },
    ),
  );
});

test('any record that is cut off is unreadable', async () => {
  await fc.assert(
    fc.asyncProperty(recordArbitrary, fc.nat(), (record, length) => {
      const text = JSON.stringify(record);
      return expectUnreadable(record.id, text.slice(0, length % text.length));
    }),
  );
});

test('any record that lacks a field is unreadable', async () => {
  await fc.assert(
    fc.asyncProperty(recordArbitrary, fc.nat(), (record, index) => {
      const fields = Object.keys(record);
      const text = JSON.stringify({
        ...record,
        [fields[index % fields.length]]: undefined,
      });
      return expectUnreadable(record.id, text);
    }),
  );
});

test('any other text is unreadable', async () => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.json()), text =>
      expectUnreadable('todo-1', text),
    ),
  );
});
