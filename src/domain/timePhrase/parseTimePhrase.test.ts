import { getUtcOffsetMinutes } from '../../../test/fakes/getUtcOffsetMinutes';
import { toIsoString, toWallTime } from '../localTime';
import { parseTimePhrase } from './parseTimePhrase';

const NEW_YORK = {
  getUtcOffsetMinutes: (epochMs: number) =>
    getUtcOffsetMinutes(epochMs, 'America/New_York'),
};
const WEDNESDAY_AT_14 = '2027-01-13T14:00-05:00';

function parseText(text: string, now = WEDNESDAY_AT_14) {
  return parseTimePhrase(text, Date.parse(now), NEW_YORK);
}

function parseWallTime(text: string, now?: string) {
  const phrase = parseText(text, now);
  return (
    phrase && toIsoString(toWallTime(phrase.dueAtMs, NEW_YORK)).slice(0, 16)
  );
}

describe('typed on Wednesday 13 January 2027 at 14:00', () => {
  test.each([
    ['call mum at 5', '2027-01-13T17:00', 'call mum'],
    ['check the oven in 20 min', '2027-01-13T14:20', 'check the oven'],
    ['Dentist tomorrow 8:30am', '2027-01-14T08:30', 'Dentist'],
    ['pills every day at 8am', '2027-01-14T08:00', 'pills'],
    ['pay rent on Friday', '2027-01-15T09:00', 'pay rent'],
  ])('"%s" is due at %s and leaves "%s"', (text, wallTime, remainingText) => {
    expect(parseWallTime(text)).toBe(wallTime);
    expect(parseText(text)?.remainingText).toBe(remainingText);
  });

  describe.each<[string, [string, string][]]>([
    [
      'clock times',
      [
        ['at 5 p.m.', '2027-01-13T17:00'],
        ['at 5\u202fPM', '2027-01-13T17:00'],
        ['at five', '2027-01-13T17:00'],
        ['at five thirty', '2027-01-13T17:30'],
        ['5.30pm', '2027-01-13T17:30'],
        ['15:45', '2027-01-13T15:45'],
        ['@5', '2027-01-13T17:00'],
        ['at 5 o’clock', '2027-01-13T17:00'],
        ['at quarter past three', '2027-01-13T15:15'],
        ['at ten to six', '2027-01-13T17:50'],
        ['at quarter to 12 pm', '2027-01-14T11:45'],
        ['at half seven', '2027-01-13T19:30'],
        ['at noon', '2027-01-14T12:00'],
        ['by midnight', '2027-01-14T00:00'],
        ['by end of day', '2027-01-13T17:00'],
        ['3-4pm', '2027-01-13T15:00'],
        ['between 3 and 4pm', '2027-01-13T15:00'],
      ],
    ],
    [
      'bare hours, which fall between 07:00 and midnight',
      [
        ['at 9', '2027-01-13T21:00'],
        ['at 1', '2027-01-14T13:00'],
        ['at 12', '2027-01-14T12:00'],
        ['tomorrow at 7', '2027-01-14T07:00'],
        ['tomorrow at 6', '2027-01-14T18:00'],
        ['tomorrow at 06:30', '2027-01-14T06:30'],
        ['tomorrow at 6 in the morning', '2027-01-14T06:00'],
        ['tomorrow night at 8', '2027-01-14T20:00'],
        ['tonight at 1', '2027-01-14T01:00'],
      ],
    ],
    [
      'periods of the day',
      [
        ['tonight', '2027-01-13T18:00'],
        ['this evening', '2027-01-13T18:00'],
        ['tomorrow morning', '2027-01-14T09:00'],
        ['tomorrow afternoon', '2027-01-14T15:00'],
        ['in the morning', '2027-01-14T09:00'],
        ['first thing tomorrow morning', '2027-01-14T09:00'],
      ],
    ],
    [
      'days',
      [
        ['the day after tomorrow', '2027-01-15T09:00'],
        ['sun 11:30', '2027-01-17T11:30'],
        ['on Wednesday', '2027-01-20T09:00'],
        ['Wednesday 5pm', '2027-01-13T17:00'],
        ['next Monday', '2027-01-18T09:00'],
        ['next Thursday', '2027-01-21T09:00'],
        ['Friday next week', '2027-01-22T09:00'],
        ['a week on Friday', '2027-01-22T09:00'],
        ['this weekend', '2027-01-16T09:00'],
        ['in 3 days', '2027-01-16T09:00'],
        ['in a fortnight', '2027-01-27T09:00'],
        ['at the end of the month', '2027-01-31T09:00'],
      ],
    ],
    [
      'dates',
      [
        ['3rd Feb', '2027-02-03T09:00'],
        ['April 15 at 2pm', '2027-04-15T14:00'],
        ['on the twenty first of March', '2027-03-21T09:00'],
        ['Friday the 22nd', '2027-01-22T09:00'],
        ['on the 1st', '2027-02-01T09:00'],
        ['on the 13th', '2027-02-13T09:00'],
        ['25/1', '2027-01-25T09:00'],
        ['1/25', '2027-01-25T09:00'],
        ['2027-03-01', '2027-03-01T09:00'],
        ['on 3 January', '2028-01-03T09:00'],
        ['on 29 Feb', '2028-02-29T09:00'],
      ],
    ],
    [
      'durations',
      [
        ['in half an hour', '2027-01-13T14:30'],
        ['in forty five minutes', '2027-01-13T14:45'],
        ['in 1h30m', '2027-01-13T15:30'],
        ['in 1.5 hours', '2027-01-13T15:30'],
        ['in an hour and a half', '2027-01-13T15:30'],
        ['in a couple of hours', '2027-01-13T16:00'],
        ['10 minutes from now', '2027-01-13T14:10'],
      ],
    ],
  ])('%s', (_name, rows) => {
    test.each(rows)('"%s" is due at %s', (phrase, wallTime) => {
      expect(parseWallTime(`call Sam ${phrase}`)).toBe(wallTime);
    });
  });

  describe('repeats', () => {
    const REPEATS = [
      {
        phrase: 'every Sunday at midnight',
        first: '2027-01-18T00:00',
        rule: { unit: 'week', interval: 1, weekdays: [1] },
      },
      {
        phrase: 'every day at 8am',
        first: '2027-01-14T08:00',
        rule: { unit: 'day', interval: 1, weekdays: [] },
      },
      {
        phrase: 'daily',
        first: '2027-01-14T09:00',
        rule: { unit: 'day', interval: 1, weekdays: [] },
      },
      {
        phrase: 'every night at 10',
        first: '2027-01-13T22:00',
        rule: { unit: 'day', interval: 1, weekdays: [] },
      },
      {
        phrase: 'every weekday at 9:30',
        first: '2027-01-14T09:30',
        rule: { unit: 'week', interval: 1, weekdays: [1, 2, 3, 4, 5] },
      },
      {
        phrase: 'every Thursday and Monday',
        first: '2027-01-14T09:00',
        rule: { unit: 'week', interval: 1, weekdays: [1, 4] },
      },
      {
        phrase: 'on Tuesdays at 7pm',
        first: '2027-01-19T19:00',
        rule: { unit: 'week', interval: 1, weekdays: [2] },
      },
      {
        phrase: 'every other Tuesday',
        first: '2027-01-19T09:00',
        rule: { unit: 'week', interval: 2, weekdays: [2] },
      },
      {
        phrase: 'every 2 weeks',
        first: '2027-01-27T09:00',
        rule: { unit: 'week', interval: 2, weekdays: [] },
      },
      {
        phrase: 'every 2 weeks starting Friday',
        first: '2027-01-15T09:00',
        rule: { unit: 'week', interval: 2, weekdays: [] },
      },
      {
        phrase: 'every 3 hours',
        first: '2027-01-13T17:00',
        rule: { unit: 'hour', interval: 3, weekdays: [] },
      },
      {
        phrase: 'every month',
        first: '2027-02-13T09:00',
        rule: { unit: 'month', interval: 1, weekdays: [] },
      },
      {
        phrase: 'on the 1st of every month',
        first: '2027-02-01T09:00',
        rule: { unit: 'month', interval: 1, weekdays: [] },
      },
      {
        phrase: 'every 3 March',
        first: '2027-03-03T09:00',
        rule: { unit: 'year', interval: 1, weekdays: [] },
      },
    ];

    test.each(REPEATS)('"$phrase" sets its rule', ({ phrase, rule }) => {
      expect(parseText(`call Sam ${phrase}`)?.repeatRule).toEqual(rule);
    });

    test.each(REPEATS)(
      '"$phrase" is first due at $first',
      ({ phrase, first }) => {
        expect(parseWallTime(`call Sam ${phrase}`)).toBe(first);
      },
    );

    test('a single day sets no rule', () => {
      expect(parseText('call Sam on Friday')?.repeatRule).toBeNull();
    });
  });

  describe('position in the text', () => {
    test.each([
      ['Tomorrow call the plumber at 3', '2027-01-14T15:00'],
      ['Friday call Sam', '2027-01-15T09:00'],
      ['3pm dentist', '2027-01-13T15:00'],
      ['Saturday haircut at 10', '2027-01-16T10:00'],
      ["read Monday's report at 5", '2027-01-13T17:00'],
      ['buy cake for Saturday tomorrow', '2027-01-14T09:00'],
      ['sit in the sun at 3pm', '2027-01-13T15:00'],
      ['call May 5pm', '2027-01-13T17:00'],
      ['meet at 10 Downing Street tomorrow', '2027-01-14T09:00'],
    ])('"%s" is due at %s', (text, wallTime) => {
      expect(parseWallTime(text)).toBe(wallTime);
    });
  });

  describe.each<[string, string[]]>([
    [
      'ordinary words',
      [
        'buy sun cream',
        'get 5m cable',
        'take 1/2 tablet',
        'call April',
        'buy night cream',
        'get a second key',
        'book SAT prep',
      ],
    ],
    [
      'times that describe the subject',
      [
        "Monday's report",
        'Sunday roast ingredients',
        'daily planner',
        'book a table for Friday at 7pm',
        'move the meeting to 3pm',
        'catch the 5pm train',
        'cancel Friday 3pm meeting',
        'work on Monday slides',
        'ask if Sam is free on Friday',
      ],
    ],
    [
      'names and titles',
      [
        'shop Black Friday',
        'watch Tomorrow Never Dies',
        'cancel Entertainment Weekly',
        'check monday.com',
      ],
    ],
    [
      'numbers',
      [
        'look at 2 flats',
        'bake at 180',
        'sell at 5%',
        'increase the dose by 2',
        'read Luke 2:15',
        'run for 30 minutes',
        'cut rope in 5m lengths',
        'flat on the 3rd floor',
      ],
    ],
    [
      'ambiguous times',
      [
        'call next week',
        'call next month at 5pm',
        'dentist next Friday at 3pm',
        'dentist 3/4 at 5pm',
        'call Friday or Saturday',
        'call at 3pm or 4pm',
        'call at 3pm EST',
        'party on Friday 16 January',
      ],
    ],
    [
      'past and invalid times',
      [
        'call today at 9am',
        'call yesterday at 5pm',
        'pay on 3 March 2026',
        'pay on 13 January',
        'pay on 31 Feb',
        'call at 13pm',
        'call in 0 minutes',
      ],
    ],
    [
      'repeats that no rule represents',
      [
        'stretch every 30 minutes',
        'pills twice daily',
        'check every 100 days',
        'gym in 2 hours every Sunday',
        'club first Monday of every month',
        'gym every day except Sunday',
      ],
    ],
  ])('%s', (_name, texts) => {
    test.each(texts)('"%s" has no time', text => {
      expect(parseText(text)).toBeNull();
    });
  });
});

describe('matchedText', () => {
  test('keeps the words as typed', () => {
    expect(parseText('Call mum TOMORROW at 5 P.M.')?.matchedText).toBe(
      'TOMORROW at 5 P.M.',
    );
  });

  test('joins separate parts with a space', () => {
    expect(parseText('Tomorrow call mum at 5')?.matchedText).toBe(
      'Tomorrow at 5',
    );
  });
});

describe('remainingText', () => {
  test.each([
    ['Call mum tomorrow.', 'Call mum'],
    ['Call mum (tomorrow)', 'Call mum'],
    ['Friday: pay the cleaner', 'pay the cleaner'],
    ['Call mum, tomorrow, about the car', 'Call mum, about the car'],
    ['Dentist tomorrow\nBring the card', 'Dentist\nBring the card'],
    ['dentist Thursday with Amy at 4', 'dentist with Amy'],
    ['turn the heating on at 6', 'turn the heating on'],
    ['movie night Friday', 'movie night'],
    ['İzmir tickets 🎫 tomorrow', 'İzmir tickets 🎫'],
  ])('%j leaves %j', (text, remainingText) => {
    expect(parseText(text)?.remainingText).toBe(remainingText);
  });

  test('is the trimmed text when nothing else would remain', () => {
    expect(parseText(' tomorrow at 5 ')?.remainingText).toBe('tomorrow at 5');
  });
});

describe('daylight saving time', () => {
  test.each([
    [
      'a day keeps its wall time',
      'tomorrow',
      '2027-03-13T22:30-05:00',
      '2027-03-14T13:00Z',
    ],
    [
      'a nonexistent time moves forward',
      'tomorrow 2:30am',
      '2027-03-13T22:30-05:00',
      '2027-03-14T07:30Z',
    ],
    [
      'a repeated time takes its first occurrence',
      'tomorrow 1:30am',
      '2027-11-06T22:30-04:00',
      '2027-11-07T05:30Z',
    ],
    [
      'a duration adds elapsed time',
      'in 20 min',
      '2027-11-07T05:55Z',
      '2027-11-07T06:15Z',
    ],
  ])('%s', (_name, text, now, expected) => {
    expect(parseText(text, now)?.dueAtMs).toBe(Date.parse(expected));
  });
});

test('"tomorrow" just after midnight is the next calendar day', () => {
  expect(parseWallTime('call tomorrow', '2027-01-14T00:20-05:00')).toBe(
    '2027-01-15T09:00',
  );
});

test('"on the 31st" skips a shorter month', () => {
  expect(parseWallTime('pay on the 31st', '2027-02-10T12:00-05:00')).toBe(
    '2027-03-31T09:00',
  );
});

test('a text too long to save has no time', () => {
  expect(parseText(`${'word '.repeat(300)}tomorrow`)).toBeNull();
});
