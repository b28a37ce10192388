import {
  COMMAND_FIELDS_BY_TYPE,
  getTypeFieldNames,
  LAUNCH_RECORD_FIELDS,
  SHORTCUT_SOURCES,
  SNAPSHOT_FIELDS,
} from '../support/sharedContract';
import {
  findCaptures,
  listFiles,
  readIosFile,
  TARGET_NAMES,
} from './support/iosFiles';
import {
  getDeclaration,
  listDictionaryKeys,
  listRawValues,
  listStoredProperties,
} from './support/swiftDeclarations';
import { parseSwiftFiles } from './support/syntaxTree';

const trees = parseSwiftFiles(listFiles([...TARGET_NAMES], '.swift'));

test('each command type encodes the fields of its schema', () => {
  const actionFields = listStoredProperties(
    getDeclaration(trees, 'ActionCommand'),
  );
  const actionCommands = listRawValues(
    getDeclaration(trees, 'ReminderAction'),
  ).map(type => [type, actionFields]);
  const otherCommands = ['VoiceCommand', 'RefreshCommand']
    .map(name => getDeclaration(trees, name))
    .map(command => [
      findCaptures(command.text, /let type = "(.*)"/g)[0],
      listStoredProperties(command),
    ]);

  expect(Object.fromEntries([...actionCommands, ...otherCommands])).toEqual(
    COMMAND_FIELDS_BY_TYPE,
  );
});

test('a launch record has the fields of LaunchRecord', () => {
  const enqueue = getDeclaration(trees, 'LaunchQueue.enqueue');

  expect(listDictionaryKeys(enqueue)).toEqual(LAUNCH_RECORD_FIELDS);
});

test('every launch source is a shortcut source', () => {
  const sources = listRawValues(getDeclaration(trees, 'LaunchSource'));

  expect(sources).not.toHaveLength(0);
  expect(SHORTCUT_SOURCES).toEqual(expect.arrayContaining(sources));
});

test.each([
  ['makeCalendarRecord', 'CalendarRecord', 'NativeJotbellCalendar'],
  ['makeEventRecord', 'EventRecord', 'NativeJotbellCalendar'],
  ['Reminder.record', 'ReminderRecord', 'NativeJotbellReminders'],
  ['getRestrictions', 'RestrictionsRecord', 'NativeJotbellReminders'],
])('%s returns the fields of %s', (swiftName, typeName, specName) => {
  expect(listDictionaryKeys(getDeclaration(trees, swiftName))).toEqual(
    getTypeFieldNames(`src/native/specs/${specName}.ts`, typeName),
  );
});

test('a reminder reads each property back from the userInfo key of that name', () => {
  const restoredNames = findCaptures(
    readIosFile('Jotbell/Reminders/Reminder.swift'),
    /let (\w+) = userInfo\["\1"\]/g,
  );

  expect(restoredNames.sort()).toEqual(
    listStoredProperties(getDeclaration(trees, 'Reminder')),
  );
});

test.each([
  ['WidgetSnapshot', SNAPSHOT_FIELDS.snapshot, ['generatedAt']],
  ['WidgetTimelineEntry', SNAPSHOT_FIELDS.timelineEntry, []],
  ['WidgetItem', SNAPSHOT_FIELDS.item, ['dueAt']],
])('%s decodes the fields that widgets show', (name, fields, unusedFields) => {
  expect(listStoredProperties(getDeclaration(trees, name))).toEqual(
    fields.filter(field => !unusedFields.includes(field)),
  );
});
