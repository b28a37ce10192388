import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import { getUtcOffsetMinutes } from '../../../test/fakes/getUtcOffsetMinutes';
import { DAY_MS } from '../durations';
import { toWallTime } from '../localTime';
import { getIsoWeekday } from '../repeat';
import { parseTimePhrase } from './parseTimePhrase';

const FRAGMENTS = [
  'call Sam|🎫|İ|,|.|(|)|-|\n|!|the|for|starting|5|0|today|tonight|tomorrow',
  'on Sunday|next Monday|next week|this weekend|a week on Friday|end of the month',
  '14 March|Nov 7|29 Feb|on the 31st|28/3|in 3 days|in 20 min|in 1.5 hours',
  'at 5|at 12|2:30am|1:30 a.m.|11pm-2am|at 23:59|noon|midnight|morning|night',
  'every day|every weekday|every Sunday|every 3 hours|every 2 weeks|monthly',
].flatMap(line => line.split('|'));

/** The 2027 clock changes of New York, London and Lord Howe Island, and a year's end. */
const TRANSITIONS = [
  '2027-03-14T07:00Z',
  '2027-11-07T06:00Z',
  '2027-03-28T01:00Z',
  '2027-10-31T01:00Z',
  '2027-04-03T15:00Z',
  '2027-10-02T15:30Z',
  '2028-01-01T00:00Z',
].map(Date.parse);

const ZONE_NAMES = [
  'America/New_York',
  'Europe/London',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

const phraseText = fc
  .array(fc.constantFrom(...FRAGMENTS), { minLength: 1, maxLength: 4 })
  .map(fragments => fragments.join(' '));

const phraseInput = fc.record({
  text: phraseText,
  nowMs: fc
    .tuple(
      fc.constantFrom(...TRANSITIONS),
      fc.integer({ min: -2 * DAY_MS, max: DAY_MS }),
    )
    .map(([transitionMs, offsetMs]) => transitionMs + offsetMs),
  zoneName: fc.constantFrom(...ZONE_NAMES),
});

function createZone(zoneName: string) {
  return {
    getUtcOffsetMinutes: (epochMs: number) =>
      getUtcOffsetMinutes(epochMs, zoneName),
  };
}

/** The inputs that have a time, each with its result. */
const parsedInput = phraseInput
  .map(({ text, nowMs, zoneName }) => {
    const zone = createZone(zoneName);
    return { text, nowMs, zone, phrase: parseTimePhrase(text, nowMs, zone) };
  })
  .filter(({ phrase }) => phrase !== null)
  .map(input => ({ ...input, phrase: input.phrase! }));

const RUN_OPTIONS = { numRuns: 1000 };

test('no string throws', () => {
  const anyText = fc
    .array(fc.oneof(fc.string({ unit: 'binary' }), fc.string(), phraseText))
    .map(parts => parts.join(' '));
  const zone = createZone('Europe/London');
  fc.assert(
    fc.property(anyText, text => {
      expect(() => parseTimePhrase(text, 0, zone)).not.toThrow();
    }),
    RUN_OPTIONS,
  );
});

test('the due time is after nowMs', () => {
  fc.assert(
    fc.property(parsedInput, ({ phrase, nowMs }) => {
      expect(phrase.dueAtMs).toBeGreaterThan(nowMs);
    }),
    RUN_OPTIONS,
  );
});

test('remainingText is not blank', () => {
  fc.assert(
    fc.property(parsedInput, ({ phrase }) => {
      expect(phrase.remainingText.trim()).not.toBe('');
    }),
    RUN_OPTIONS,
  );
});

test('remainingText is a subsequence of the text', () => {
  fc.assert(
    fc.property(parsedInput, ({ phrase, text }) => {
      let index = 0;
      for (const character of phrase.remainingText) {
        index = text.indexOf(character, index) + 1;
        expect(index).toBeGreaterThan(0);
      }
    }),
    RUN_OPTIONS,
  );
});

test('a repeat on chosen weekdays is first due on one of them', () => {
  fc.assert(
    fc.property(parsedInput, ({ phrase, zone }) => {
      const weekdays = phrase.repeatRule?.weekdays ?? [];
      fc.pre(weekdays.length > 0);
      expect(weekdays).toContain(
        getIsoWeekday(toWallTime(phrase.dueAtMs, zone)),
      );
    }),
    { numRuns: 300 },
  );
});

describe('the host time zone', () => {
  const inputs = fc.sample(phraseInput, { numRuns: 1000, seed: 1 });

  // Jest gives tests a copy of process.env, so TZ takes effect only in a new process.
  const script = `
    const { parseTimePhrase } = require('./parseTimePhrase');
    const { getUtcOffsetMinutes } = require('../../../test/fakes/getUtcOffsetMinutes');
    const inputs = JSON.parse(require('node:fs').readFileSync(0, 'utf8'));
    console.log(JSON.stringify(inputs.map(({ text, nowMs, zoneName }) =>
      parseTimePhrase(text, nowMs, {
        getUtcOffsetMinutes: epochMs => getUtcOffsetMinutes(epochMs, zoneName),
      }),
    )));`;

  test.each(ZONE_NAMES)('%s changes no result', hostZoneName => {
    const output = execFileSync(
      process.execPath,
      ['--require', 'tsx/cjs', '--eval', script],
      {
        cwd: __dirname,
        env: { ...process.env, TZ: hostZoneName },
        input: JSON.stringify(inputs),
        encoding: 'utf8',
      },
    );

    expect(JSON.parse(output)).toEqual(
      inputs.map(({ text, nowMs, zoneName }) =>
        parseTimePhrase(text, nowMs, createZone(zoneName)),
      ),
    );
  });
});
