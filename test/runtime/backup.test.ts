import {
  exportBackup,
  importBackup,
  pickBackup,
} from '../../src/store/backupThunks';
import { buildTodo } from '../support/buildTodo';
import { buildDailyTodo, buildTodos } from '../support/buildTodos';
import { parseLocalTime, toInstant } from '../support/newYorkTime';
import { startRuntime } from './startRuntime';

/** Exports a backup from a separate phone. */
async function exportFile(options) {
  const { app, phone } = await startRuntime(options);
  await app.dispatch(exportBackup());
  return phone.state.savedFiles[0];
}

function pickFile({ app, phone }, file) {
  phone.setNextPickedFile(file);
  return app.dispatch(pickBackup());
}

/** Resolves to the summary that was shown first. */
async function importFile(target, file, onProgress = () => {}) {
  const { backup, summary } = await pickFile(target, file);
  await target.app.dispatch(importBackup(backup, onProgress));
  return summary;
}

describe('export', () => {
  test('the file is named after the local date', async () => {
    const file = await exportFile({ nowMs: parseLocalTime('23:30') });

    expect(file.name).toBe('Jotbell backup 2027-01-13.json');
  });

  test.each([
    [false, toInstant('14:00')],
    [true, null],
  ])(
    'with isSaveDialogCancelled %s, lastExportAt is %s',
    async (isSaveDialogCancelled, expected) => {
      const { app } = await startRuntime({ isSaveDialogCancelled });

      await app.dispatch(exportBackup());

      expect(app.getState().settings.values.lastExportAt).toBe(expected);
    },
  );
});

describe('import', () => {
  test('a new phone gets the to-dos, their reminders and the preferences', async () => {
    const open = buildDailyTodo('15:00');
    const done = buildTodo({ id: 'todo-2', status: 'done' });
    const file = await exportFile({
      todos: [open, done],
      settings: { accent: 'pink' },
    });
    const { app, phone } = await startRuntime();

    await importFile({ app, phone }, file);

    expect(app.getLists()).toEqual({ open: [open], done: [done] });
    expect(app.listPendingTimes()).toEqual([
      '15:00',
      ...[14, 15, 16, 17, 18, 19].map(day => `2027-01-${day} 15:00`),
    ]);
    expect(app.getState().settings.values.accent).toBe('pink');
  });

  test('the summary comes before any write', async () => {
    const file = await exportFile({ todos: buildTodos(2) });
    const target = await startRuntime();

    const picked = await pickFile(target, file);

    expect(picked.summary.newCount).toBe(2);
    expect(target.phone.calls.list('storage.setMany')).toEqual([]);
  });

  test.each([
    ['09:00', 'From the file', { updatedCount: 1, unchangedCount: 0 }],
    ['10:00', 'On the phone', { updatedCount: 0, unchangedCount: 1 }],
    ['11:00', 'On the phone', { updatedCount: 0, unchangedCount: 1 }],
  ])(
    'a copy from 10:00 against an update at %s gives "%s"',
    async (updateTime, expectedText, expectedCounts) => {
      const file = await exportFile({
        todos: [
          buildTodo({ text: 'From the file', updatedAt: toInstant('10:00') }),
        ],
      });
      const target = await startRuntime({
        todos: [
          buildTodo({ text: 'On the phone', updatedAt: toInstant(updateTime) }),
        ],
      });

      const summary = await importFile(target, file);

      expect(summary).toEqual({ newCount: 0, ...expectedCounts });
      expect(target.app.getLists().open).toMatchObject([
        { text: expectedText },
      ]);
    },
  );

  test('importing twice adds nothing', async () => {
    const file = await exportFile({
      todos: buildTodos(2, { writeToCalendar: true }),
    });
    const target = await startRuntime();
    await importFile(target, file);

    const summary = await importFile(target, file);

    expect(summary).toEqual({
      newCount: 0,
      updatedCount: 0,
      unchangedCount: 2,
    });
    expect(target.phone.state.events).toHaveLength(2);
  });

  test('an event that the account already synced to the new phone is not duplicated', async () => {
    const source = await startRuntime({
      todos: [buildTodo({ writeToCalendar: true })],
    });
    await source.app.dispatch(exportBackup());
    const { calendars, events, savedFiles } = source.phone.state;
    const target = await startRuntime({
      calendars,
      events: [{ ...events[0], eventId: 'synced-1' }],
    });

    await importFile(target, savedFiles[0]);

    expect(target.phone.state.events).toMatchObject([{ eventId: 'synced-1' }]);
  });

  test('a readable copy replaces an unreadable record', async () => {
    const file = await exportFile({ todos: [buildTodo()] });
    const target = await startRuntime({ storage: { 'todo:todo-1': '{' } });

    await importFile(target, file);

    expect(target.app.getState().todos).toMatchObject({
      unreadableCount: 0,
      lists: { open: [buildTodo()] },
    });
  });

  test('progress is reported for each batch of 500', async () => {
    const file = await exportFile({ todos: buildTodos(1250) });
    const onProgress = jest.fn();

    await importFile(await startRuntime(), file, onProgress);

    expect(onProgress.mock.calls).toEqual([[0.4], [0.8], [1]]);
  });

  test('an import that fails partway can be repeated', async () => {
    const file = await exportFile({ todos: buildTodos(600) });
    const target = await startRuntime();
    target.phone.calls.fail('storage.setMany', { skipCount: 1, count: 1 });
    await expect(importFile(target, file)).rejects.toThrow();

    await importFile(target, file);

    expect(target.app.listRecordKeys()).toHaveLength(600);
  });

  test('a file over 50 MB is refused without being read', async () => {
    const target = await startRuntime();
    const text = '牛'.repeat(Math.ceil((50 * 1024 * 1024 + 1) / 3));

    const picked = await pickFile(target, { name: 'large.json', text });

    expect(picked.problem).toEqual({ cause: 'tooLarge' });
    expect(target.phone.calls.list('pickedFile')).toEqual([]);
  });

  test('a file that cannot be read is refused by name', async () => {
    const target = await startRuntime();
    target.phone.calls.fail('pickedFile');

    const picked = await pickFile(target, { name: 'backup.json', text: '' });

    expect(picked).toEqual({
      status: 'refused',
      fileName: 'backup.json',
      problem: { cause: 'unreadable' },
    });
  });
});
