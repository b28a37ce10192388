import { GUIDE_IDS } from '../domain/guideIds';
import { getGuide, getMissingVersion } from './getGuide';

function listSteps(platform) {
  return GUIDE_IDS.flatMap(guideId => getGuide(guideId, platform).steps);
}

function listActions(platform) {
  const guides = GUIDE_IDS.map(guideId => getGuide(guideId, platform));
  return [...guides, ...listSteps(platform)].flatMap(
    ({ action }) => action ?? [],
  );
}

describe.each(['ios', 'android'] as const)('the %s guides', platform => {
  test('have distinct titles', () => {
    const titles = GUIDE_IDS.map(guideId => getGuide(guideId, platform).title);

    expect(new Set(titles).size).toBe(GUIDE_IDS.length);
  });

  test('close every emphasis delimiter', () => {
    const unbalancedSteps = listSteps(platform).filter(
      ({ instruction }) => instruction.split('*').length % 2 === 0,
    );

    expect(unbalancedSteps).toEqual([]);
  });

  test('highlight exactly one row or field of each list, menu and form', () => {
    const targetCounts = listSteps(platform).flatMap(({ picture }) => {
      const items = picture.rows ?? picture.fields;
      return items ? items.filter(item => item.isTarget).length : [];
    });

    expect(new Set(targetCounts)).toEqual(new Set([1]));
  });
});

test.each([
  ['ios', ['appSettings', 'shortcutsApp', 'googleCalendarSite']],
  ['android', ['systemSettings', 'accountSettings', 'googleCalendarSite']],
] as const)(
  'the %s guides link only to targets of that platform',
  (platform, expectedTargets) => {
    const targets = listActions(platform).flatMap(
      action => action.target ?? [],
    );

    expect(new Set(targets)).toEqual(new Set(expectedTargets));
  },
);

test.each([
  ['controlCenter', 'ios', 17, 'iOS 18'],
  ['controlCenter', 'ios', 18, undefined],
  ['lockButton', 'ios', 17, 'iOS 18'],
  ['homeWidget', 'ios', 17, undefined],
  ['voice', 'android', 24, 'Android 7.1'],
  ['voice', 'android', 25, undefined],
  ['backTap', 'android', 30, 'Android 12'],
  ['backTap', 'android', 31, undefined],
  ['lockWidget', 'android', 35, 'Android 16'],
  ['lockWidget', 'android', 36, undefined],
] as const)(
  'the missing version of %s on %s %i is %s',
  (guideId, platform, systemVersion, expectedName) => {
    const guide = getGuide(guideId, platform);

    expect(getMissingVersion(guide, systemVersion)?.name).toBe(expectedName);
  },
);
