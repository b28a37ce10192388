import { existsSync } from 'node:fs';
import path from 'node:path';
import { getColors } from '../../../src/theme/colors';
import { FONTS } from '../../../src/theme/typography';
import { PROJECT_DIRECTORY } from '../support/projectDirectory';
import {
  KOTLIN_PATHS,
  SOURCE_PATHS,
  XML_PATHS,
  findElements,
  listCaptures,
  parseXml,
  readProjectFile,
  readSource,
} from './androidProject';

const APPCOMPAT_RESOURCE_PATTERN = /^\w+\/abc_/;
const REMOTE_VIEWS_CLASSES = [
  'FrameLayout',
  'ImageButton',
  'ImageView',
  'LinearLayout',
  'TextView',
];

const xmlText = XML_PATHS.map(readSource).join('\n');
const kotlinText = KOTLIN_PATHS.map(readSource).join('\n');

/** Every resource as "type/name". A qualified directory alone does not define one. */
function listDefinedResources() {
  const fileResources = listCaptures(
    SOURCE_PATHS.join('\n').replace(/-(?:any|no)dpi\//g, '/'),
    /^main\/res\/((?!values)\w+\/\w+)\./gm,
  );
  const valueResources = XML_PATHS.filter(name => name.includes('/values/'))
    .flatMap(name => findElements(parseXml(name), '*'))
    .filter(element => element.parentNode.nodeName === 'resources')
    .map(element => `${element.tagName}/${element.getAttribute('name')}`);
  const idResources = listCaptures(xmlText, /@\+(id\/\w+)/g);
  return [...fileResources, ...valueResources, ...idResources];
}

function listReferencedResources() {
  const xmlReferences = listCaptures(xmlText, /[">]@(\w+\/[\w.]+)/g);
  const kotlinReferences = listCaptures(
    kotlinText,
    /(?<![\w.])R\.(\w+\.\w+)/g,
  ).map(reference => reference.replace('.', '/'));
  const parentStyles = listCaptures(xmlText, /parent="(?!Theme\.)(.+?)"/g).map(
    name => `style/${name}`,
  );
  return [...xmlReferences, ...kotlinReferences, ...parentStyles].filter(
    reference => !APPCOMPAT_RESOURCE_PATTERN.test(reference),
  );
}

function listMissing(expectedItems, actualItems) {
  return expectedItems.filter(item => !actualItems.includes(item));
}

function readColors(directoryName) {
  const document = parseXml(`main/res/${directoryName}/colors.xml`);
  return Object.fromEntries(
    findElements(document, 'color').map(element => [
      element.getAttribute('name'),
      element.textContent,
    ]),
  );
}

test.each(XML_PATHS)('%s is well-formed', sourcePath => {
  expect(() => parseXml(sourcePath)).not.toThrow();
});

test('every referenced resource is defined', () => {
  expect(
    listMissing(listReferencedResources(), listDefinedResources()),
  ).toEqual([]);
});

test('every defined resource is referenced', () => {
  expect(
    listMissing(listDefinedResources(), listReferencedResources()),
  ).toEqual([]);
});

test.each([
  ['light', 'values'],
  ['dark', 'values-night'],
])('the %s colors equal the default theme', (mode, directoryName) => {
  const colors = getColors(mode, 'emerald');

  expect(readColors(directoryName)).toMatchObject({
    background: colors.background,
    surface: colors.surface,
    text: colors.text,
    text_muted: colors.textMuted,
    accent: colors.accent,
    accent_strong: colors.accentStrong,
    on_accent_strong: colors.onAccentStrong,
    danger: colors.danger,
    danger_tint: colors.dangerTint,
  });
});

test.each(Object.values(FONTS))('Gradle packages the font %s', fontFamily => {
  const [assetDirectory] = listCaptures(
    readProjectFile('android/app/build.gradle'),
    /assets\.srcDir "(.+)"/g,
  );
  const fontPath = path.join(
    PROJECT_DIRECTORY,
    'android/app',
    assetDirectory,
    `fonts/${fontFamily}.ttf`,
  );

  expect(existsSync(fontPath)).toBe(true);
});

describe('widget layouts', () => {
  const layoutPaths = XML_PATHS.filter(name =>
    name.includes('/layout/widget_'),
  );
  const frameIds = ['content', 'message', 'overdue_count'];
  const itemIds = ['overdue_time', 'text', 'time'];

  test.each(layoutPaths)('%s uses only RemoteViews classes', sourcePath => {
    const classNames = findElements(parseXml(sourcePath), '*').map(
      element => element.tagName,
    );

    expect(listMissing(classNames, REMOTE_VIEWS_CLASSES)).toEqual([]);
  });

  test.each([...layoutPaths, 'main/res/values/widget_styles.xml'])(
    '%s uses no theme attribute',
    sourcePath => {
      expect(readSource(sourcePath)).not.toMatch(/[">]\?/);
    },
  );

  test.each([
    ['widget_list', [...frameIds, 'add']],
    ['widget_row', [...itemIds, 'marker', 'row']],
    ['widget_small', [...frameIds, ...itemIds, 'add']],
    ['widget_next', [...frameIds, ...itemIds]],
  ])('%s has the views that WidgetRenderer sets', (name, expectedIds) => {
    const layout = readSource(`main/res/layout/${name}.xml`);

    expect(listCaptures(layout, /@\+id\/widget_(\w+)/g)).toEqual(
      expectedIds.sort(),
    );
  });
});
