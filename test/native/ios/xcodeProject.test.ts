import { existsSync } from 'node:fs';
import path from 'node:path';
import {
  findCaptures,
  IOS_DIRECTORY,
  listFiles,
  listTargetFiles,
  readIosFile,
  TARGET_NAMES,
} from './support/iosFiles';
import { listTypeNames } from './support/swiftDeclarations';
import { findNodes, parseSources, parseSwiftFiles } from './support/syntaxTree';
import {
  getObject,
  getTargetId,
  listBuildPhases,
  listObjectIds,
  listPhaseFiles,
  PROJECT,
  PROJECT_TEXT,
  resolvePath,
} from './support/xcodeProject';

const OBJECT_ID_PATTERN = /\b([0-9A-F]{24})\b/g;
const APP_ONLY_CODE_PATTERN = /#if !WIDGET_EXTENSION.*?#endif/gs;

test('the referenced object ids are exactly the defined ones', () => {
  const references = JSON.stringify([
    PROJECT.rootObject,
    ...Object.values(PROJECT.objects),
  ]);

  expect(new Set(findCaptures(references, OBJECT_ID_PATTERN))).toEqual(
    new Set(Object.keys(PROJECT.objects)),
  );
});

test('the format is one that the pinned xcodeproj gem reads', () => {
  expect(PROJECT_TEXT).toContain('objectVersion = 54;');
});

test('every file reference exists, apart from those that pod install writes', () => {
  const missingPaths = listObjectIds('PBXFileReference')
    .filter(id => getObject(id).sourceTree === '<group>')
    .map(resolvePath)
    .filter(filePath => !filePath.startsWith('Pods/'))
    .filter(filePath => !existsSync(path.join(IOS_DIRECTORY, filePath)));

  expect(missingPaths).toEqual([]);
});

test('the scheme refers only to the app target', () => {
  const scheme = readIosFile(
    'Jotbell.xcodeproj/xcshareddata/xcschemes/Jotbell.xcscheme',
  );

  expect(new Set(findCaptures(scheme, OBJECT_ID_PATTERN))).toEqual(
    new Set([getTargetId('Jotbell')]),
  );
});

describe.each(TARGET_NAMES)('%s', targetName => {
  const listOwnFiles = extensions =>
    extensions.flatMap(extension => listTargetFiles(targetName, extension));

  test('compiles its own and the shared sources, once each', () => {
    expect(listPhaseFiles(targetName, 'PBXSourcesBuildPhase')).toEqual(
      listOwnFiles(['.swift', '.mm']).sort(),
    );
  });

  test('bundles its asset catalogs, privacy manifest and fonts', () => {
    expect(listPhaseFiles(targetName, 'PBXResourcesBuildPhase')).toEqual(
      expect.arrayContaining([
        ...listOwnFiles(['.xcassets', '.xcprivacy']),
        ...listFiles(['../src/assets/fonts'], '.ttf'),
      ]),
    );
  });
});

test('the extension uses no type that only the app compiles', () => {
  const appTypeNames = listTypeNames(
    parseSwiftFiles(listFiles(['Jotbell'], '.swift')),
  );
  const extensionSources = listTargetFiles('JotbellWidgets', '.swift').map(
    filePath => readIosFile(filePath).replace(APP_ONLY_CODE_PATTERN, ''),
  );

  const usedNames = findNodes(
    parseSources('swift', extensionSources),
    'simple_identifier',
    'type_identifier',
  ).map(node => node.text);

  expect(appTypeNames).toContain('LaunchQueue');
  expect(usedNames.filter(name => appTypeNames.includes(name))).toEqual([]);
});

test('the app depends on the extension', () => {
  const { dependencies } = getObject(getTargetId('Jotbell'));

  expect(dependencies.map(id => getObject(id).target)).toEqual([
    getTargetId('JotbellWidgets'),
  ]);
});

test('the app embeds the extension', () => {
  expect(listPhaseFiles('Jotbell', 'PBXCopyFilesBuildPhase')).toEqual([
    'JotbellWidgets.appex',
  ]);
});

test('embedding precedes the script phases, which avoids a build cycle', () => {
  const phaseTypes = listBuildPhases('Jotbell').map(({ isa }) => isa);

  expect(phaseTypes.indexOf('PBXCopyFilesBuildPhase')).toBe(
    phaseTypes.indexOf('PBXResourcesBuildPhase') + 1,
  );
});
