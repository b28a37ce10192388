import {
  findAppCalendar,
  findTargetCalendar,
  formatAccount,
  getEventMarker,
} from './calendar';
import { DEFAULT_SETTINGS } from './settings';

function buildCalendar(overrides) {
  return {
    id: 'calendar-1',
    title: 'Jotbell',
    color: '#000000',
    accountName: 'Local',
    accountKind: 'local',
    ...overrides,
  };
}

describe('findAppCalendar', () => {
  test.each([
    [['local', 'other', 'google'], 'google'],
    [['local', 'other'], 'other'],
  ])('among %j it prefers %s', (accountKinds, expected) => {
    const calendars = accountKinds.map(accountKind =>
      buildCalendar({ accountKind }),
    );

    expect(findAppCalendar(calendars).accountKind).toBe(expected);
  });

  test.each([
    [' jotbell ', true],
    ['Jotbell shared', false],
  ])('the title "%s" matches: %s', (title, expected) => {
    expect(findAppCalendar([buildCalendar({ title })]) !== undefined).toBe(
      expected,
    );
  });
});

describe('findTargetCalendar', () => {
  const appSettings = { ...DEFAULT_SETTINGS, appCalendarId: 'calendar-1' };

  test("finds the app's local calendar after it was renamed", () => {
    const renamed = buildCalendar({ title: 'Chores' });

    expect(findTargetCalendar([renamed], appSettings)).toBe(renamed);
  });

  test("ignores a synced calendar that reuses the app calendar's id", () => {
    const work = buildCalendar({ title: 'Work', accountKind: 'google' });

    expect(findTargetCalendar([work], appSettings)).toBeUndefined();
  });

  test("ignores another account's calendar that reuses the chosen id", () => {
    const settings = {
      ...DEFAULT_SETTINGS,
      calendarTarget: 'chosen',
      chosenCalendarId: 'calendar-1',
      chosenCalendarAccount: 'Home',
    };

    expect(
      findTargetCalendar([buildCalendar({ accountName: 'Work' })], settings),
    ).toBeUndefined();
  });
});

test("a to-do's marker is not part of the marker of a longer id", () => {
  expect(getEventMarker('todo-10')).not.toContain(getEventMarker('todo-1'));
});

test.each([
  ['local', 'This phone only'],
  ['google', 'Work'],
])('a %s account named "Work" is shown as "%s"', (accountKind, expected) => {
  expect(
    formatAccount(buildCalendar({ accountKind, accountName: 'Work' })),
  ).toBe(expected);
});
