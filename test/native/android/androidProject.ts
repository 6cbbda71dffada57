import { DOMParser } from '@xmldom/xmldom';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const MAIN_DIRECTORY = 'android/app/src/main';
export const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;
export const KOTLIN_DIRECTORY = `${MAIN_DIRECTORY}/java/com/bellhour/app`;
export const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');

/** Paths in this module are relative to the repository. */
export function readText(filePath: string): string {
  return readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');
}

export function listFiles(directory: string, extension: string): string[] {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), {
    encoding: 'utf8',
    recursive: true,
  })
    .filter(filePath => filePath.endsWith(extension))
    .map(filePath => `${directory}/${filePath}`)
    .sort();
}

/** The first capture group of each match. */
export function findMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1] ?? '');
}

/** Throws when the file is not well-formed XML. */
export function readElements(filePath: string, tagName = '*') {
  const parser = new DOMParser({
    errorHandler: (level: string, message: string) => {
      throw new Error(`${filePath}: ${level}: ${message}`);
    },
  });
  const document = parser.parseFromString(readText(filePath), 'text/xml');
  return Array.from(document.getElementsByTagName(tagName));
}

export function readAttributes(
  filePath: string,
  tagName: string,
  attributeName: string,
): string[] {
  return readElements(filePath, tagName)
    .filter(element => element.hasAttribute(attributeName))
    .map(element => element.getAttribute(attributeName) ?? '');
}
