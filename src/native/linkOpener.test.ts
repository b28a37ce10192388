/** The module reads `Platform.OS` when it loads. */
function loadLinkOpener(platform) {
  const createMethod = () => jest.fn().mockResolvedValue(undefined);
  const Linking = { openURL: createMethod() };
  const openSettings = createMethod();
  const androidModule =
    platform === 'android'
      ? { openApp: jest.fn(), openReminderChannelSettings: createMethod() }
      : null;
  jest.resetModules();
  jest.doMock('react-native', () => ({
    Linking,
    Platform: { OS: platform },
    TurboModuleRegistry: { get: () => androidModule },
  }));
  jest.doMock('react-native-permissions', () => ({ openSettings }));
  const { openLink } = require('./linkOpener').linkOpener;
  return { openLink, Linking, openSettings, androidModule };
}

test.each([
  ['ios', 'https://apps.apple.com/app/id952578473'],
  [
    'android',
    'https://play.google.com/store/apps/details?id=works.jubilee.timetree',
  ],
])("the TimeTree store page is %s's own", async (platform, url) => {
  const { openLink, Linking } = loadLinkOpener(platform);

  expect(await openLink('timeTreeStorePage')).toBe(true);
  expect(Linking.openURL).toHaveBeenCalledWith(url);
});

describe('on iOS', () => {
  test('TimeTree opens by its URL scheme', async () => {
    const { openLink, Linking } = loadLinkOpener('ios');

    expect(await openLink('timeTree')).toBe(true);
    expect(Linking.openURL).toHaveBeenCalledWith('timetree://');
  });

  test('a rejected URL resolves to false', async () => {
    const { openLink, Linking } = loadLinkOpener('ios');
    Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

    expect(await openLink('timeTree')).toBe(false);
  });

  test("the alert settings are the app's notification settings", async () => {
    const { openLink, openSettings } = loadLinkOpener('ios');
    await openLink('alertSettings');

    expect(openSettings).toHaveBeenCalledWith('notifications');
  });
});

describe('on Android', () => {
  test.each([true, false])(
    'TimeTree resolves to %s, as its package does',
    async isInstalled => {
      const { openLink, androidModule } = loadLinkOpener('android');
      androidModule.openApp.mockResolvedValue(isInstalled);

      expect(await openLink('timeTree')).toBe(isInstalled);
    },
  );

  test("the alert settings are the reminder channel's", async () => {
    const { openLink, openSettings, androidModule } = loadLinkOpener('android');
    await openLink('alertSettings');

    expect(androidModule.openReminderChannelSettings).toHaveBeenCalled();
    expect(openSettings).not.toHaveBeenCalled();
  });
});
