import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  DOMParser,
  onWarningStopParsing,
  type Document,
  type Element,
} from '@xmldom/xmldom';
import { PROJECT_DIRECTORY } from '../support/projectDirectory';

export const PACKAGE_NAME = 'com.jotbell.app';

const SOURCE_DIRECTORY = 'android/app/src';
const KOTLIN_DIRECTORY = 'main/java/com/jotbell/app';

export function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}

/** `sourcePath` is relative to android/app/src, here and below. */
export function readSource(sourcePath: string): string {
  return readProjectFile(path.join(SOURCE_DIRECTORY, sourcePath));
}

export const SOURCE_PATHS = readdirSync(
  path.join(PROJECT_DIRECTORY, SOURCE_DIRECTORY),
  { recursive: true, encoding: 'utf8' },
).map(sourcePath => sourcePath.replaceAll(path.sep, '/'));

export const KOTLIN_PATHS = SOURCE_PATHS.filter(name => name.endsWith('.kt'));
export const XML_PATHS = SOURCE_PATHS.filter(name => name.endsWith('.xml'));

/** `kotlinPath` is relative to the app's package directory. */
export function readKotlin(kotlinPath: string): string {
  return readSource(`${KOTLIN_DIRECTORY}/${kotlinPath}`);
}

export function parseXml(sourcePath: string): Document {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return parser.parseFromString(readSource(sourcePath), 'text/xml');
}

export function findElements(
  parent: Document | Element,
  tagName: string,
): Element[] {
  return [...parent.getElementsByTagName(tagName)];
}

export function getAndroidAttribute(element: Element, name: string): string {
  return element.getAttribute(`android:${name}`) ?? '';
}

/** Returns the sorted `android:name` of each `tagName` element. */
export function listNames(
  parent: Document | Element,
  tagName: string,
): string[] {
  return findElements(parent, tagName)
    .map(element => getAndroidAttribute(element, 'name'))
    .sort();
}

/** Returns the distinct values of the first capture group, sorted. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  const captures = [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
  return [...new Set(captures)].sort();
}

/** The qualified name of every top-level Kotlin declaration. */
export const KOTLIN_DECLARATIONS = KOTLIN_PATHS.map(readSource).flatMap(
  source => {
    const [packageName] = listCaptures(source, /^package (.+)$/gm);
    return listCaptures(
      source,
      /^(?:(?:abstract|const|data|enum) )?(?:class|fun|object|val) (?:<\w+> )?(?:\w+\.)?(\w+)/gm,
    ).map(name => `${packageName}.${name}`);
  },
);
