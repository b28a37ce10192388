import { name as componentName } from '../../../app.json';
import { getTodoUrl, parseLaunchRequest } from '../../../src/domain/launch';
import {
  COMMAND_FIELDS_BY_TYPE,
  LAUNCH_RECORD_FIELDS,
  SHORTCUT_SOURCES,
  SNAPSHOT_FIELDS,
  getTypeFieldNames,
} from '../support/sharedContract';
import {
  listCaptures,
  readKotlin,
  readProjectFile,
  readSource,
} from './androidProject';

const MAP_KEY_PATTERN = /"(\w+)" to /g;
const JSON_READ_PATTERN = /json\.get\w+\("(\w+)"\)/g;

/** Returns a function's text up to the next blank line. */
function readFunction(kotlinPath, functionName) {
  const [, remainder] = readKotlin(kotlinPath).split(`fun ${functionName}(`);
  return remainder.split('\n\n')[0];
}

describe('records', () => {
  test.each([
    ['Calendar', 'CalendarRecord', 'calendar/CalendarTable.kt'],
    ['Calendar', 'EventRecord', 'calendar/EventTable.kt'],
    ['Reminders', 'ReminderRecord', 'reminders/Reminder.kt'],
    ['Reminders', 'RestrictionsRecord', 'reminders/RemindersModule.kt'],
  ])('%s: %s has the fields of its spec', (module, typeName, kotlinPath) => {
    const specPath = `src/native/specs/NativeJotbell${module}.ts`;

    expect(listCaptures(readKotlin(kotlinPath), MAP_KEY_PATTERN)).toEqual(
      getTypeFieldNames(specPath, typeName),
    );
  });

  test('a stored reminder is read with the keys that were written', () => {
    const source = readKotlin('reminders/Reminder.kt');

    expect(listCaptures(source, JSON_READ_PATTERN)).toEqual(
      listCaptures(source, /"(\w+)"(?: to |, )/g),
    );
  });
});

describe('commands', () => {
  test('Android queues every type except refresh', () => {
    const types = listCaptures(
      readKotlin('commands/Command.kt'),
      /TYPE_\w+ = "(.+)"/g,
    );

    expect([...types, 'refresh'].sort()).toEqual(
      Object.keys(COMMAND_FIELDS_BY_TYPE).sort(),
    );
  });

  test.each([
    ['got-it', 'createActionCommand'],
    ['snooze-10', 'createActionCommand'],
    ['voice', 'createVoiceCommand'],
  ])('%s has the fields of its schema', (type, factoryName) => {
    const source =
      readFunction('commands/Command.kt', 'toJson') +
      readFunction('commands/Command.kt', factoryName);

    expect(listCaptures(source, MAP_KEY_PATTERN)).toEqual(
      COMMAND_FIELDS_BY_TYPE[type],
    );
  });
});

describe('launch requests', () => {
  const source = readKotlin('launch/LaunchRequest.kt');

  test('have the fields of LaunchRecord', () => {
    expect(listCaptures(source, MAP_KEY_PATTERN)).toEqual(LAUNCH_RECORD_FIELDS);
  });

  test('use every source except inApp', () => {
    const sources = listCaptures(source, /^ +[A-Z_]+\("(\w+)"\)/gm);

    expect([...sources, 'inApp'].sort()).toEqual([...SHORTCUT_SOURCES].sort());
  });

  test.each([
    ['QUICK_ADD_URL', source, /QUICK_ADD_URL = "(.+)"/g],
    [
      'the launcher shortcut',
      readSource('main/res/xml/shortcuts.xml'),
      /android:data="(.+?)"/g,
    ],
  ])('%s opens Quick Add', (_name, text, urlPattern) => {
    const [url] = listCaptures(text, urlPattern);

    const target = parseLaunchRequest({
      url,
      sharedText: '',
      source: 'widget',
    });

    expect(target.screen).toBe('quickAdd');
  });

  test('use the to-do URL of TypeScript', () => {
    expect(source).toContain(`"${getTodoUrl('$todoId')}"`);
  });
});

describe('widget snapshot', () => {
  const listReadKeys = (...functionNames) =>
    listCaptures(
      functionNames
        .map(name => readFunction('widgets/WidgetSnapshot.kt', name))
        .join('\n'),
      JSON_READ_PATTERN,
    );

  test('is read except for generatedAt', () => {
    expect(listReadKeys('parseSnapshot', 'parseContent')).toEqual(
      SNAPSHOT_FIELDS.snapshot.filter(field => field !== 'generatedAt'),
    );
  });

  test('has its timeline entries read in full', () => {
    expect(listReadKeys('parseTimelineEntry', 'parseContent')).toEqual(
      SNAPSHOT_FIELDS.timelineEntry,
    );
  });

  test('has its items read except for dueAt', () => {
    expect(listReadKeys('parseItem')).toEqual(
      SNAPSHOT_FIELDS.item.filter(field => field !== 'dueAt'),
    );
  });
});

describe('index.js', () => {
  test('registers the component that MainActivity renders', () => {
    expect(readKotlin('MainActivity.kt')).toContain(
      `getMainComponentName(): String = "${componentName}"`,
    );
  });

  test('registers the task that SyncService starts', () => {
    const [taskKey] = listCaptures(
      readKotlin('commands/SyncService.kt'),
      /TASK_KEY = "(\w+)"/g,
    );

    expect(
      listCaptures(
        readProjectFile('index.js'),
        /registerHeadlessTask\(\s*'(\w+)'/g,
      ),
    ).toEqual([taskKey]);
  });
});
