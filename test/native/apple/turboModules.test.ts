import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { codegenConfig } from '../../../package.json';
import { findMatches, readText, resolvePath } from '../repositoryFiles';

const CODEGEN_TIMEOUT_MS = 120_000;
const { modulesProvider } = codegenConfig.ios;
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'bellhour-codegen-'));
let generatedHeader: string;

/** Objective-C instance method signatures, with normalized whitespace. */
function findSignatures(source: string): string[] {
  return [...source.matchAll(/^- \([^;{]+/gm)].map(([signature]) =>
    signature.replace(/\s+/g, ' ').trim(),
  );
}

beforeAll(() => {
  execFileSync(
    'npx',
    [
      'react-native',
      'codegen',
      '--platform=ios',
      `--outputPath=${outputDirectory}`,
    ],
    { cwd: resolvePath('.'), stdio: 'pipe' },
  );
  generatedHeader = readFileSync(
    path.join(
      outputDirectory,
      'build/generated/ios/ReactCodegen/BellhourSpecs/BellhourSpecs.h',
    ),
    'utf8',
  );
}, CODEGEN_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

test('has a module provider for each protocol that codegen generates', () => {
  const moduleNames = findMatches(generatedHeader, /@protocol (\w+)Spec /g);

  expect(new Set(moduleNames)).toEqual(new Set(Object.keys(modulesProvider)));
});

describe.each(Object.entries(modulesProvider))(
  '%s',
  (moduleName, className) => {
    const adapter = readText(`ios/Bellhour/Modules/${className}.mm`);

    test('implements each generated method with the generated signature', () => {
      const protocol = new RegExp(`@protocol ${moduleName}Spec [^@]+`).exec(
        generatedHeader,
      );
      const signatures = findSignatures(protocol?.[0] ?? '');

      expect(signatures).not.toEqual([]);
      expect(findSignatures(adapter)).toEqual(
        expect.arrayContaining(signatures),
      );
    });

    test('calls exactly the selectors that its Swift class exports', () => {
      const calls = [...adapter.matchAll(/\[(\w+Module) (.+)\];/g)];
      const selectors = calls.map(([, , message = '']) =>
        message.replace(/:\w+ ?/g, ':'),
      );
      const swiftSource = readText(
        `ios/Bellhour/Modules/${calls[0]?.[1]}.swift`,
      );

      expect(selectors).toEqual(
        findMatches(swiftSource, /@objc\((.+)\)\s+static /g),
      );
    });
  },
);
