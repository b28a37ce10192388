/** fast-check generators for the values that the app can store. */
import fc from 'fast-check';
import { REPEAT_UNITS, startRepeat } from '../../src/domain/repeat';
import { REALERT_INTERVAL_OPTIONS } from '../../src/domain/settings';
import type { Todo, Tombstone } from '../../src/domain/todo';
import { NEW_YORK } from './newYorkTime';

export const epochMsArbitrary = fc.integer({
  min: Date.UTC(2000, 0, 1),
  max: Date.UTC(2100, 0, 1),
});

const instantArbitrary = epochMsArbitrary.map(epochMs =>
  new Date(epochMs).toISOString(),
);

/** Any code point, including controls, and the characters that JSON and links escape. */
export const textArbitrary = fc
  .string({
    unit: fc.oneof(
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
      fc.constantFrom(...'"\\\n\0 &=+#%?\ufffd'),
    ),
    maxLength: 500,
  })
  .map(text => text.trim())
  .filter(text => text !== '');

export const repeatRuleArbitrary = fc
  .record({
    unit: fc.constantFrom(...REPEAT_UNITS),
    interval: fc.integer({ min: 1, max: 99 }),
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7]),
  })
  .map(rule => (rule.unit === 'week' ? rule : { ...rule, weekdays: [] }));

export const todoArbitrary: fc.Arbitrary<Todo> = fc
  .record({
    id: fc.uuid(),
    text: textArbitrary,
    dueAt: instantArbitrary,
    snoozeCount: fc.nat(),
    repeat: fc.option(
      fc
        .tuple(repeatRuleArbitrary, epochMsArbitrary)
        .map(([rule, dueAtMs]) => startRepeat(rule, dueAtMs, NEW_YORK)),
    ),
    realertIntervalMinutes: fc.constantFrom(null, ...REALERT_INTERVAL_OPTIONS),
    writeToCalendar: fc.boolean(),
    calendarEventId: fc.option(fc.string()),
    calendarId: fc.option(fc.string()),
    syncedEvent: fc.option(
      fc.record({
        title: textArbitrary,
        startAt: instantArbitrary,
        isConfirmed: fc.boolean(),
      }),
    ),
    createdAt: instantArbitrary,
    updatedAt: instantArbitrary,
    doneAt: fc.option(instantArbitrary, { freq: 2 }),
  })
  .map(fields => ({
    ...fields,
    status: fields.doneAt ? 'done' : 'open',
    notificationId: fields.doneAt ? null : fields.id,
  }));

export const tombstoneArbitrary: fc.Arbitrary<Tombstone> = fc.record({
  id: fc.uuid(),
  status: fc.constant('deleted'),
  calendarEventId: fc.option(fc.string()),
  eventStartAt: fc.option(instantArbitrary),
});
