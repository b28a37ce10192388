import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { codegenConfig } from '../../../package.json';
import { generateCodegenArtifacts } from '../support/generateCodegenArtifacts';
import { findCaptures, listTargetFiles, readIosFile } from './support/iosFiles';
import {
  formatForwardingMessage,
  listDeclaredMethods,
  listImplementedMethods,
  listSwiftExports,
} from './support/objcMethods';

const { modulesProvider } = codegenConfig.ios;
const HEADER_PATH = `${codegenConfig.name}/${codegenConfig.name}.h`;

let header;

beforeAll(() => {
  const outputDirectory = generateCodegenArtifacts('ios');
  header = readFileSync(
    path.join(outputDirectory, 'build/generated/ios/ReactCodegen', HEADER_PATH),
    'utf8',
  );
  rmSync(outputDirectory, { recursive: true });
});

test('every generated protocol has a provider class', () => {
  expect(findCaptures(header, /@protocol Native(\w+)Spec /g).sort()).toEqual(
    Object.keys(modulesProvider).sort(),
  );
});

describe.each(Object.entries(modulesProvider))('%s', (moduleName, shimName) => {
  const featureName = moduleName.replace('Jotbell', '');
  const swiftClassName = `${featureName}Module`;
  const swiftSource = readIosFile(
    `Jotbell/${featureName}/${swiftClassName}.swift`,
  );
  const shimSource = readIosFile(`Jotbell/TurboModules/${shimName}.mm`);
  const shimMethods = listImplementedMethods(shimSource);
  const listSpecMethods = () =>
    listDeclaredMethods(header, `@protocol Native${moduleName}Spec `);

  test.each([
    `#import <${HEADER_PATH}>`,
    `<Native${moduleName}Spec>`,
    `@implementation ${shimName}\n`,
    `return @"${moduleName}";`,
    `std::make_shared<facebook::react::Native${moduleName}SpecJSI>(params)`,
  ])('the shim registers with %j', expectedText => {
    expect(shimSource).toContain(expectedText);
  });

  test('the shim implements every generated method', () => {
    expect(shimMethods.map(({ signature }) => signature)).toEqual(
      expect.arrayContaining(listSpecMethods()),
    );
  });

  test('the shim forwards every argument in order', () => {
    for (const signature of listSpecMethods()) {
      const shimMethod = shimMethods.find(
        method => method.signature.selector === signature.selector,
      );
      expect(shimMethod?.body).toContain(
        formatForwardingMessage(swiftClassName, signature),
      );
    }
  });

  test('the Swift class exports the same selectors and parameters', () => {
    expect(listSwiftExports(swiftSource)).toEqual(
      listSpecMethods().map(({ selector, parameters }) => ({
        selector,
        parameters,
      })),
    );
  });

  test('each generated event follows the Swift notification of that name', () => {
    const notificationNames = findCaptures(
      swiftSource,
      /@objc public static let (\w+Notification) /g,
    );
    const expectedObservers = listDeclaredMethods(
      header,
      `@interface Native${moduleName}SpecBase `,
    )
      .flatMap(({ selector }) => findCaptures(selector, /^emitOn(\w+)$/g))
      .map(eventName => {
        const notificationName = notificationNames.find(name =>
          new RegExp(`^${eventName}Notification$`, 'i').test(name),
        );
        return `@selector(emitOn${eventName}) name:${swiftClassName}.${notificationName}`;
      });

    const observers = shimMethods.flatMap(({ body }) =>
      findCaptures(body, /(@selector\(\w+\) name:\S+)/g),
    );

    expect(observers).toEqual(expectedObservers);
  });
});

test('Jotbell-Swift.h names only supertypes that SwiftModules.h imports', () => {
  const frameworksByPrefix = {
    NS: 'UIKit',
    UI: 'UIKit',
    UN: 'UserNotifications',
  };
  const importedFrameworks = findCaptures(
    readIosFile('Jotbell/TurboModules/SwiftModules.h'),
    /#import <(\w+)\//g,
  );

  const supertypes = listTargetFiles('Jotbell', '.swift')
    .flatMap(filePath =>
      findCaptures(readIosFile(filePath), /^(?!private).*class \w+: (.+) \{/gm),
    )
    .flatMap(supertypeList => supertypeList.split(', '));

  expect(supertypes).toContain('NSObject');
  expect(
    supertypes.filter(
      name =>
        !importedFrameworks.includes(frameworksByPrefix[name.slice(0, 2)]),
    ),
  ).toEqual([]);
});
