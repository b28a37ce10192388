import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  findCaptures,
  IOS_DIRECTORY,
  listFiles,
  listTargetFiles,
  readIosFile,
  readPlist,
  TARGET_NAMES,
} from './support/iosFiles';

const FONT_FILE_NAMES = listFiles(['../src/assets/fonts'], '.ttf').map(
  filePath => path.basename(filePath),
);

function listAssetNames(targetName, extension) {
  return listTargetFiles(targetName, extension).map(assetPath =>
    path.basename(assetPath, extension),
  );
}

function findSwiftCaptures(targetName, pattern) {
  return listTargetFiles(targetName, '.swift').flatMap(filePath =>
    findCaptures(readIosFile(filePath), pattern),
  );
}

describe.each(TARGET_NAMES)('%s', targetName => {
  test('registers every bundled font', () => {
    expect(readPlist(`${targetName}/Info.plist`).UIAppFonts).toEqual(
      FONT_FILE_NAMES,
    );
  });

  test('has every color that its Swift names', () => {
    const names = findSwiftCaptures(targetName, /Color\((?:named: )?"(\w+)"/g);

    expect(names).not.toHaveLength(0);
    expect(listAssetNames(targetName, '.colorset')).toEqual(
      expect.arrayContaining(names),
    );
  });
});

test('the widgets name the bundled fonts', () => {
  const names = findSwiftCaptures('JotbellWidgets', /Font\.custom\("(.*?)"/g);

  expect(new Set(names.map(name => `${name}.ttf`))).toEqual(
    new Set(FONT_FILE_NAMES),
  );
});

test("the launch screen's color and image exist", () => {
  const { UIColorName, UIImageName } =
    readPlist('Jotbell/Info.plist').UILaunchScreen;

  expect(listAssetNames('Jotbell', '.colorset')).toContain(UIColorName);
  expect(listAssetNames('Jotbell', '.imageset')).toContain(UIImageName);
});

test('the image catalog lists exactly the images on disk', () => {
  const catalog = ['Jotbell/Images.xcassets'];

  const listedPaths = listFiles(catalog, 'Contents.json').flatMap(filePath =>
    findCaptures(readIosFile(filePath), /"filename" : "(.*)"/g).map(fileName =>
      path.join(path.dirname(filePath), fileName),
    ),
  );

  expect(listedPaths.sort()).toEqual(listFiles(catalog, '.png'));
});

test('the App Store icon is 1024 pixels square, without alpha', () => {
  const pngColorTypeRgb = 2;
  const png = readFileSync(
    path.join(
      IOS_DIRECTORY,
      'Jotbell/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    ),
  );

  expect({
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
    colorType: png.readUInt8(25),
  }).toEqual({ width: 1024, height: 1024, colorType: pngColorTypeRgb });
});
