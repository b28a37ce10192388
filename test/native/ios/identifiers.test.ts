import { name as componentName } from '../../../app.json';
import { version } from '../../../package.json';
import { getTodoUrl, parseLaunchRequest } from '../../../src/domain/launch';
import {
  findCaptures,
  readIosFile,
  readPlist,
  TARGET_NAMES,
} from './support/iosFiles';
import { expandSettings } from './support/xcodeProject';

const appInfo = readPlist('Jotbell/Info.plist');

function readSwiftString(filePath, constantName) {
  const pattern = new RegExp(`let ${constantName} = .*?"(.*?)"`, 'g');
  return findCaptures(readIosFile(filePath), pattern)[0];
}

function getLaunchScreen(url) {
  return parseLaunchRequest({ url, sharedText: '', source: 'widget' }).screen;
}

describe.each(['Debug', 'Release'])('%s', configurationName => {
  const expandTargetSettings = (targetName, text) =>
    expandSettings(text, targetName, configurationName);
  const appBundleId = expandTargetSettings(
    'Jotbell',
    '$(PRODUCT_BUNDLE_IDENTIFIER)',
  );

  test("the extension's bundle id extends the app's", () => {
    expect(
      expandTargetSettings('JotbellWidgets', '$(PRODUCT_BUNDLE_IDENTIFIER)'),
    ).toBe(`${appBundleId}.widgets`);
  });

  test('only the extension defines WIDGET_EXTENSION', () => {
    const definingTargets = TARGET_NAMES.filter(targetName =>
      expandTargetSettings(
        targetName,
        '$(SWIFT_ACTIVE_COMPILATION_CONDITIONS)',
      ).includes('WIDGET_EXTENSION'),
    );

    expect(definingTargets).toEqual(['JotbellWidgets']);
  });

  describe.each(TARGET_NAMES)('%s', targetName => {
    const info = readPlist(
      expandTargetSettings(targetName, '$(INFOPLIST_FILE)'),
    );
    const entitlements = readPlist(
      expandTargetSettings(targetName, '$(CODE_SIGN_ENTITLEMENTS)'),
    );

    test('has the version in package.json', () => {
      expect(
        expandTargetSettings(targetName, info.CFBundleShortVersionString),
      ).toBe(version);
    });

    test("has the Podfile's deployment target", () => {
      const [podfileVersion] = findCaptures(
        readIosFile('Podfile'),
        /platform :ios, '(.*)'/g,
      );

      expect(
        Number(
          expandTargetSettings(targetName, '$(IPHONEOS_DEPLOYMENT_TARGET)'),
        ),
      ).toBe(Number(podfileVersion));
    });

    test('is entitled to the shared App Group', () => {
      const groups = entitlements['com.apple.security.application-groups'];

      expect(
        groups.map(group => expandTargetSettings(targetName, group)),
      ).toEqual([`group.${appBundleId}`]);
    });

    test('names that App Group under the key that Swift reads', () => {
      const key = readSwiftString(
        'Shared/SnapshotFile.swift',
        'appGroupInfoKey',
      );

      expect(expandTargetSettings(targetName, info[key])).toBe(
        `group.${appBundleId}`,
      );
    });
  });
});

test('the app is entitled to time-sensitive notifications', () => {
  expect(readPlist('Jotbell/Jotbell.entitlements')).toMatchObject({
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});

test('the refresh task that Swift registers is permitted', () => {
  expect(appInfo).toMatchObject({
    UIBackgroundModes: ['fetch'],
    BGTaskSchedulerPermittedIdentifiers: [
      readSwiftString('Jotbell/App/BackgroundRefresh.swift', 'taskIdentifier'),
    ],
  });
});

test('the quick action has the type that SceneDelegate handles', () => {
  expect(appInfo.UIApplicationShortcutItems).toMatchObject([
    {
      UIApplicationShortcutItemType: readSwiftString(
        'Jotbell/App/SceneDelegate.swift',
        'quickAddShortcutType',
      ),
    },
  ]);
});

test('the root view mounts the component in app.json', () => {
  expect(readIosFile('Jotbell/App/ReactNativeHost.swift')).toContain(
    `withModuleName: "${componentName}"`,
  );
});

test('both registered URL schemes open Quick Add', () => {
  const [{ CFBundleURLSchemes: schemes }] = appInfo.CFBundleURLTypes;

  expect(
    schemes.map(scheme => [scheme, getLaunchScreen(`${scheme}://add`)]),
  ).toEqual([
    ['jotbell', 'quickAdd'],
    ['app', 'quickAdd'],
  ]);
});

test("Swift's add link opens Quick Add", () => {
  const url = readSwiftString('Shared/DeepLink.swift', 'quickAddUrl');

  expect(getLaunchScreen(url)).toBe('quickAdd');
});

test("Swift's to-do link is TypeScript's", () => {
  const baseUrl = readSwiftString('Shared/DeepLink.swift', 'todoBaseUrl');

  expect(`${baseUrl}/todo-1`).toBe(getTodoUrl('todo-1'));
});

test('every Siri phrase names the app, as the build requires', () => {
  const phrases = findCaptures(
    readIosFile('Jotbell/Intents/JotbellShortcuts.swift'),
    /^ +"(.*)",$/gm,
  );

  expect(phrases).not.toHaveLength(0);
  expect(
    phrases.filter(text => !text.includes('\\(.applicationName)')),
  ).toEqual([]);
});
