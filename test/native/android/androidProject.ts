import { DOMParser } from '@xmldom/xmldom';
import { readText } from '../repositoryFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
export const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;
export const KOTLIN_DIRECTORY = `${MAIN_DIRECTORY}/java/com/bellhour/app`;
export const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;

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
