import { existsSync } from 'node:fs';
import path from 'node:path';
import { dependencies, version } from '../../../package.json';
import { PROJECT_DIRECTORY } from '../support/projectDirectory';
import {
  KOTLIN_DECLARATIONS,
  KOTLIN_PATHS,
  PACKAGE_NAME,
  findElements,
  getAndroidAttribute,
  listCaptures,
  listNames,
  parseXml,
  readKotlin,
  readProjectFile,
  readSource,
} from './androidProject';

const manifest = parseXml('main/AndroidManifest.xml');
const buildScript = readProjectFile('android/app/build.gradle');
const components = ['activity', 'receiver', 'service'].flatMap(tagName =>
  findElements(manifest, tagName),
);

const getName = element => getAndroidAttribute(element, 'name');
const findComponent = name =>
  components.find(component => getName(component) === name);

function listLibraryPermissions() {
  const manifestText = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(name => existsSync(path.join(PROJECT_DIRECTORY, name)))
    .map(readProjectFile)
    .join('\n');
  return listCaptures(manifestText, /<uses-permission[^>]*name="(.+?)"/g);
}

function listRemovedPermissions() {
  return findElements(
    parseXml('release/AndroidManifest.xml'),
    'uses-permission',
  )
    .filter(element => element.getAttribute('tools:node') === 'remove')
    .map(getName);
}

describe('components', () => {
  test('every class in the manifest exists', () => {
    const classNames = [...components, ...findElements(manifest, 'application')]
      .map(getName)
      .map(name => PACKAGE_NAME + name);

    expect(KOTLIN_DECLARATIONS).toEqual(expect.arrayContaining(classNames));
  });

  test('every component class is in the manifest', () => {
    const classNames = listCaptures(
      KOTLIN_PATHS.map(readSource).join('\n'),
      /^class (\w+(?:Activity|Provider|Receiver|Service))\b/gm,
    );

    expect(
      components.map(component => getName(component).split('.').pop()).sort(),
    ).toEqual(classNames);
  });

  test('every launcher shortcut targets an activity outside the main task', () => {
    const isolatedActivities = findElements(manifest, 'activity')
      .filter(activity => activity.hasAttribute('android:taskAffinity'))
      .map(activity => PACKAGE_NAME + getName(activity));
    const targetClasses = findElements(
      parseXml('main/res/xml/shortcuts.xml'),
      'intent',
    ).map(intent => getAndroidAttribute(intent, 'targetClass'));

    expect(targetClasses).toHaveLength(2);
    expect(isolatedActivities).toEqual(expect.arrayContaining(targetClasses));
  });

  test('SystemAndroidModule names the second launcher icon', () => {
    const [aliasName] = listNames(manifest, 'activity-alias');

    expect(readKotlin('system/SystemAndroidModule.kt')).toContain(
      `"${PACKAGE_NAME}${aliasName}"`,
    );
  });

  test.each([
    'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
    'android.intent.action.BOOT_COMPLETED',
    'android.intent.action.MY_PACKAGE_REPLACED',
    'android.intent.action.TIMEZONE_CHANGED',
    'android.intent.action.TIME_SET',
  ])('reminders are restored on %s', action => {
    const receiver = findComponent('.system.SystemEventReceiver');

    expect(listNames(receiver, 'action')).toContain(action);
  });

  test.each(['app', 'jotbell'])('%s:// links open the app', scheme => {
    const schemes = findElements(
      findComponent('.launch.LaunchActivity'),
      'data',
    ).map(data => getAndroidAttribute(data, 'scheme'));

    expect(schemes).toContain(scheme);
  });
});

describe('privacy', () => {
  test('the release has only the permissions that its features need', () => {
    const removedPermissions = listRemovedPermissions();
    const permissions = [
      ...listNames(manifest, 'uses-permission'),
      ...listLibraryPermissions(),
    ].filter(name => !removedPermissions.includes(name));

    expect(permissions).toEqual([
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.READ_CALENDAR',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.WAKE_LOCK',
      'android.permission.WRITE_CALENDAR',
    ]);
  });

  test('the release removes INTERNET if a Maven dependency adds it', () => {
    expect(listRemovedPermissions()).toContain('android.permission.INTERNET');
  });

  test('only the entry points are exported', () => {
    const exportedNames = components
      .filter(
        component => getAndroidAttribute(component, 'exported') !== 'false',
      )
      .map(getName);

    expect(exportedNames).toEqual([
      '.MainActivity',
      '.launch.LaunchActivity',
      '.launch.QuickAddTileService',
    ]);
  });

  test('cloud backup is off before Android 12', () => {
    const [application] = findElements(manifest, 'application');

    expect(getAndroidAttribute(application, 'allowBackup')).toBe('false');
  });

  test('cloud backup excludes every storage domain from Android 12', () => {
    const [cloudBackup] = findElements(
      parseXml('main/res/xml/data_extraction_rules.xml'),
      'cloud-backup',
    );
    const domains = findElements(cloudBackup, 'exclude').map(element =>
      element.getAttribute('domain'),
    );

    expect(domains).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  });
});

describe('build script', () => {
  test('signs the release only with the release key', () => {
    const releaseBuildType = buildScript.split(/buildTypes {.*?release {/s)[1];

    expect(listCaptures(releaseBuildType, /signingConfigs\.(\w+)/g)).toEqual([
      'release',
    ]);
  });

  test('has the version of package.json', () => {
    expect(buildScript).toContain(`versionName "${version}"`);
  });
});
