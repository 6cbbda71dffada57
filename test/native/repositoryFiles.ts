import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const GENERATED_PATH = /(^|\/)(Pods|build|\.build|DerivedData)\//;

/** Every path in this module is relative to the repository root. */
export function resolvePath(filePath: string): string {
  return path.resolve(__dirname, '../..', filePath);
}

export function readText(filePath: string): string {
  return readFileSync(resolvePath(filePath), 'utf8');
}

export function hasFile(filePath: string): boolean {
  return existsSync(resolvePath(filePath));
}

/** Skips dependencies and build output. */
export function listFiles(directory: string, extension: string): string[] {
  return readdirSync(resolvePath(directory), {
    encoding: 'utf8',
    recursive: true,
  })
    .filter(filePath => filePath.endsWith(extension))
    .filter(filePath => !GENERATED_PATH.test(filePath))
    .map(filePath => `${directory}/${filePath}`)
    .sort();
}

/** The first capture group of each match. */
export function findMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1] ?? '');
}
