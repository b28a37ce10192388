import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { codegenConfig } from '../../../package.json';
import { generateCodegenArtifacts } from '../support/generateCodegenArtifacts';
import { PROJECT_DIRECTORY } from '../support/projectDirectory';
import {
  KOTLIN_DECLARATIONS,
  KOTLIN_PATHS,
  PACKAGE_NAME,
  listCaptures,
  readKotlin,
  readSource,
} from './androidProject';

// The standalone script ignores `javaPackageName`, which Gradle honors.
const GENERATED_JAVA_PATH =
  'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs';
const KOTLIN_TYPES = { boolean: 'Boolean', double: 'Double', void: 'Unit' };
const LIFECYCLE_METHODS = ['initialize', 'invalidate'];

const specNames = readdirSync(
  path.join(PROJECT_DIRECTORY, codegenConfig.jsSrcsDir),
).map(fileName => `${path.parse(fileName).name}Spec`);

let outputDirectory;

beforeAll(() => {
  outputDirectory = generateCodegenArtifacts('android');
});

afterAll(() => {
  rmSync(outputDirectory, { recursive: true });
});

function readGeneratedSpec(specName) {
  return readFileSync(
    path.join(outputDirectory, GENERATED_JAVA_PATH, `${specName}.java`),
    'utf8',
  );
}

function readModuleSource(specName) {
  return KOTLIN_PATHS.map(readSource).find(source =>
    source.includes(`${specName}(context)`),
  );
}

function toKotlinType(javaType) {
  return KOTLIN_TYPES[javaType] ?? javaType;
}

function listAbstractSignatures(javaSource) {
  const methods = javaSource.matchAll(/public abstract (\w+) (\w+)\((.*)\);/g);
  return [...methods]
    .map(([, returnType, name, parameterList]) => {
      const parameters = [...parameterList.matchAll(/(\w+) (\w+)/g)].map(
        ([, type, parameterName]) => `${parameterName}: ${toKotlinType(type)}`,
      );
      return `${name}(${parameters.join(', ')}): ${toKotlinType(returnType)}`;
    })
    .sort();
}

function listOverrideSignatures(kotlinSource) {
  const methods = kotlinSource.matchAll(
    /override fun (\w+)\(([^)]*)\)(?:: ([\w?]+))?/g,
  );
  return [...methods]
    .filter(([, name]) => !LIFECYCLE_METHODS.includes(name))
    .map(([, name, parameterList, returnType = 'Unit']) => {
      const parameters = parameterList.match(/\w+: [\w?]+/g) ?? [];
      return `${name}(${parameters.join(', ')}): ${returnType}`;
    })
    .sort();
}

describe.each(specNames)('%s', specName => {
  test('has every method overridden with the generated signature', () => {
    const expectedSignatures = listAbstractSignatures(
      readGeneratedSpec(specName),
    );

    expect(expectedSignatures).not.toEqual([]);
    expect(listOverrideSignatures(readModuleSource(specName))).toEqual(
      expectedSignatures,
    );
  });

  test('has every generated event emitted', () => {
    const emitterPattern = /\b(emitOn\w+)\(/g;

    expect(listCaptures(readModuleSource(specName), emitterPattern)).toEqual(
      listCaptures(readGeneratedSpec(specName), emitterPattern),
    );
  });

  test('is registered with the class that implements it', () => {
    const [className] = listCaptures(
      readModuleSource(specName),
      /^class (\w+)/gm,
    );

    expect(readKotlin('bridge/JotbellPackage.kt')).toContain(
      `${specName}.NAME to ::${className},`,
    );
  });
});

test('the application adds JotbellPackage', () => {
  expect(readKotlin('MainApplication.kt')).toContain('add(JotbellPackage())');
});

test('every import from the app is declared or generated', () => {
  const declaredNames = [
    ...KOTLIN_DECLARATIONS,
    ...specNames.map(
      specName => `${codegenConfig.android.javaPackageName}.${specName}`,
    ),
    `${PACKAGE_NAME}.BuildConfig`,
    `${PACKAGE_NAME}.R`,
  ];
  const importedNames = listCaptures(
    KOTLIN_PATHS.map(readSource).join('\n'),
    /^import (com\.jotbell\..+)$/gm,
  );

  expect(importedNames.filter(name => !declaredNames.includes(name))).toEqual(
    [],
  );
});
