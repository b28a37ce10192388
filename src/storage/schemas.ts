import * as v from 'valibot';
import type { BackupTodo } from '../domain/backup';
import { MAX_REPEAT_INTERVAL, REPEAT_UNITS } from '../domain/repeat';
import {
  ACCENT_NAMES,
  EVENT_MINUTES_OPTIONS,
  REALERT_INTERVAL_OPTIONS,
  THEME_PREFERENCES,
  type Preferences,
  type Settings,
} from '../domain/settings';
import type { TodoRecord } from '../domain/todo';
import { isValidText } from '../domain/todoText';

/** The exact form that `toISOString` writes. Any other would sort incorrectly. */
const INSTANT_PATTERN =
  /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
const ID_PATTERN = /^[\w-]{1,64}$/;
const MAX_WALL_TIME_MS = Date.UTC(9999, 0, 1);

// One `custom` step validates faster than a `pipe`, which matters at launch.
function createStringSchema(isValid: (text: string) => boolean) {
  return v.custom<string>(input => typeof input === 'string' && isValid(input));
}

function createIntegerSchema(min: number, max: number) {
  return v.custom<number>(
    input =>
      typeof input === 'number' &&
      Number.isInteger(input) &&
      input >= min &&
      input <= max,
  );
}

/** `Date` reads 31 February as 3 March, so the day must survive parsing. */
function isInstant(text: string): boolean {
  const day = Number(text.slice(8, 10));
  return (
    INSTANT_PATTERN.test(text) &&
    (day <= 28 || new Date(text).getUTCDate() === day)
  );
}

export const instantSchema = createStringSchema(isInstant);
const idSchema = createStringSchema(text => ID_PATTERN.test(text));
const nullableStringSchema = v.nullable(v.string());
const wallTimeSchema = createIntegerSchema(-MAX_WALL_TIME_MS, MAX_WALL_TIME_MS);
const realertIntervalSchema = v.nullable(v.picklist(REALERT_INTERVAL_OPTIONS));

const repeatFieldsSchema = v.object({
  unit: v.picklist(REPEAT_UNITS),
  interval: createIntegerSchema(1, MAX_REPEAT_INTERVAL),
  weekdays: v.pipe(
    v.array(createIntegerSchema(1, 7)),
    v.checkItems((weekday, index, all) => weekday > (all[index - 1] ?? 0)),
  ),
  anchorMs: wallTimeSchema,
  occurrenceMs: wallTimeSchema,
});

const repeatSchema = v.pipe(
  repeatFieldsSchema,
  v.check(({ anchorMs, occurrenceMs }) => anchorMs <= occurrenceMs),
);

const portableTodoEntries = {
  id: idSchema,
  text: createStringSchema(isValidText),
  dueAt: instantSchema,
  status: v.picklist(['open', 'done']),
  snoozeCount: createIntegerSchema(0, Number.MAX_SAFE_INTEGER),
  repeat: v.nullable(repeatSchema),
  realertIntervalMinutes: realertIntervalSchema,
  writeToCalendar: v.boolean(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  doneAt: v.nullable(instantSchema),
};

export const backupTodoSchema = v.pipe(
  v.object({
    ...portableTodoEntries,
    // The length limit ignores padding, which could exceed what Android can read back.
    text: v.pipe(portableTodoEntries.text, v.trim()),
  }),
  v.forward(
    v.check(({ status, doneAt }) => status === 'open' || doneAt !== null),
    ['doneAt'],
  ),
) satisfies v.GenericSchema<unknown, BackupTodo>;

const todoSchema = v.object({
  ...portableTodoEntries,
  notificationId: nullableStringSchema,
  calendarEventId: nullableStringSchema,
  calendarId: nullableStringSchema,
  syncedEvent: v.nullable(
    v.object({
      title: v.string(),
      startAt: instantSchema,
      isConfirmed: v.boolean(),
    }),
  ),
});

const tombstoneSchema = v.object({
  id: idSchema,
  status: v.literal('deleted'),
  calendarEventId: nullableStringSchema,
  eventStartAt: v.nullable(instantSchema),
});

export const recordSchema: v.GenericSchema<unknown, TodoRecord> = v.union([
  todoSchema,
  tombstoneSchema,
]);

export const preferencesSchema = v.object({
  defaultWriteToCalendar: v.boolean(),
  eventMinutes: v.picklist(EVENT_MINUTES_OPTIONS),
  defaultRealertIntervalMinutes: realertIntervalSchema,
  isTimePhraseEnabled: v.boolean(),
  theme: v.picklist(THEME_PREFERENCES),
  accent: v.picklist(ACCENT_NAMES),
}) satisfies v.GenericSchema<unknown, Preferences>;

export const settingsSchema: v.GenericSchema<unknown, Settings> = v.object({
  ...preferencesSchema.entries,
  calendarTarget: v.picklist(['appCalendar', 'chosen']),
  chosenCalendarId: nullableStringSchema,
  chosenCalendarAccount: nullableStringSchema,
  appCalendarId: nullableStringSchema,
  lastPermissionCheck: v.nullable(instantSchema),
  lastExportAt: v.nullable(instantSchema),
  isFirstRunComplete: v.boolean(),
});
