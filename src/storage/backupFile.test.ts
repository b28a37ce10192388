import fc from 'fast-check';
import fixture from '../../test/fixtures/backupVersion1.json';
import { todoArbitrary } from '../../test/support/arbitraries';
import { buildTodo } from '../../test/support/buildTodo';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { parseBackup, serializeBackup } from './backupFile';

const EXPORTED_AT = '2027-01-13T19:00:00.000Z';
const fileText = JSON.stringify(fixture, null, 2);

const parseWith = changes =>
  parseBackup(JSON.stringify({ ...fixture, ...changes }));

const parseWithTodo = changes =>
  parseWith({ todos: [fixture.todos[0], { ...fixture.todos[1], ...changes }] });

describe('equivalent files', () => {
  test.each([
    ['a byte-order mark', `\ufeff${fileText}`],
    ['CRLF line ends', fileText.replaceAll('\n', '\r\n')],
    ['no indentation', JSON.stringify(fixture)],
    ['an unknown field', JSON.stringify({ note: 'old phone', ...fixture })],
  ])('a file with %s reads the same', (_name, text) => {
    const { exportedAt, settings, todos } = fixture;

    expect(parseBackup(text)).toEqual({ exportedAt, settings, todos });
  });

  test('text is trimmed', () => {
    expect(
      parseWithTodo({ text: ` Tea${' '.repeat(1000)}` }).todos[1].text,
    ).toBe('Tea');
  });

  test('of copies with one id, the newest is kept', () => {
    const todos = ['01', '03', '02'].map(day => ({
      ...fixture.todos[0],
      text: day,
      updatedAt: `2027-01-${day}T00:00:00.000Z`,
    }));

    expect(parseWith({ todos }).todos).toMatchObject([{ text: '03' }]);
  });
});

describe('refused files', () => {
  test.each([
    ['nothing', 'empty', ''],
    ['only a byte-order mark', 'empty', '\ufeff\r\n'],
    ['prose', 'foreign', 'Import the jotbell-backup file'],
    ['binary data', 'foreign', 'PK\x03\x04{\0\0\ufffd'],
    ['null', 'foreign', 'null'],
    ['an array', 'foreign', '[]'],
    ["another app's JSON", 'foreign', '{"format":"tasks","version":9}'],
    ["another app's cut-off JSON", 'foreign', '{"tasks":[{"title":'],
    [
      'UTF-16',
      'notUtf8',
      Buffer.from(`\ufeff${fileText}`, 'utf16le').toString(),
    ],
    [
      'Windows-1252',
      'notUtf8',
      Buffer.from(
        JSON.stringify({ ...fixture, todos: [fixture.todos[1]] }),
        'latin1',
      ).toString(),
    ],
    [
      'a later version with other fields',
      'newerVersion',
      '{"format":"jotbell-backup","version":2}',
    ],
  ])('a file that holds %s is refused as %s', (_name, cause, text) => {
    expect(parseBackup(text)).toEqual({ cause });
  });

  test.each([
    ['as exported', fileText],
    ['with CRLF line ends', fileText.replaceAll('\n', '\r\n')],
    ['without indentation', JSON.stringify(fixture)],
  ])('a file %s is reported as truncated at every length', (_name, text) => {
    const causes = Array.from(
      { length: text.length - 1 },
      (_, index) => parseBackup(text.slice(0, index + 1)).cause,
    );

    expect(new Set(causes)).toEqual(new Set(['truncated']));
  });

  test.each([
    [{ version: '1' }, 'version'],
    [{ version: 0 }, 'version'],
    [{ todos: undefined }, 'todos'],
    [{ todos: [null] }, 'todos.0'],
    [{ settings: { ...fixture.settings, accent: 'red' } }, 'settings.accent'],
  ])('the change %j is reported at %s', (changes, path) => {
    expect(parseWith(changes)).toEqual({ cause: 'invalidValue', path });
  });

  test.each([
    [{ text: ' ' }, 'todos.1.text'],
    [{ dueAt: '2027-02-31T09:00:00.000Z' }, 'todos.1.dueAt'],
    [{ status: 'deleted' }, 'todos.1.status'],
    [{ status: 'done', doneAt: null }, 'todos.1.doneAt'],
  ])('the to-do change %j is reported at %s', (changes, path) => {
    expect(parseWithTodo(changes)).toEqual({ cause: 'invalidValue', path });
  });
});

test('an export holds no id that belongs to this phone', () => {
  const todo = buildTodo({
    notificationId: 'device-1',
    calendarEventId: 'device-2',
    calendarId: 'device-3',
  });
  const settings = {
    ...DEFAULT_SETTINGS,
    chosenCalendarId: 'device-4',
    chosenCalendarAccount: 'device-5',
    appCalendarId: 'device-6',
  };

  expect(serializeBackup([todo], settings, EXPORTED_AT)).not.toContain(
    'device-',
  );
});

describe('properties', () => {
  test('any to-dos survive an export to UTF-8 and an import', () => {
    fc.assert(
      fc.property(
        fc.uniqueArray(todoArbitrary, { selector: ({ id }) => id }),
        todos => {
          const bytes = Buffer.from(
            serializeBackup(todos, DEFAULT_SETTINGS, EXPORTED_AT),
          );

          const backup = parseBackup(bytes.toString());

          expect(backup.todos).toHaveLength(todos.length);
          expect(todos).toMatchObject(backup.todos);
        },
      ),
    );
  });

  test('any value in a field is read as it is, or reported at that field', () => {
    const fieldArbitrary = fc.constantFrom(...Object.keys(fixture.todos[1]));
    fc.assert(
      fc.property(
        fieldArbitrary,
        fc.jsonValue({ stringUnit: 'grapheme-ascii' }),
        (field, value) => {
          const result = parseWithTodo({ [field]: value });

          const expectedValue =
            typeof value === 'string'
              ? value.trim()
              : JSON.parse(JSON.stringify(value));
          if ('cause' in result) {
            expect(result.path).toMatch(`todos.1.${field}`);
          } else {
            expect(result.todos[1][field]).toEqual(expectedValue);
          }
        },
      ),
    );
  });

  test('any other text is refused with a cause', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), text => {
        expect(parseBackup(text)).toHaveProperty('cause');
      }),
    );
  });
});
