// Builds the production JavaScript for both phones, as their release builds do.
// Fails if it contains development code or its Hermes bytecode is too large.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BYTECODE_BYTES = 6_500_000;

const HERMES_COMPILER = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function findDevelopmentSources(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sources
    .map(source => path.relative('.', source))
    .filter(source => /^(dev|test)\/|^src\/.*\.test\./.test(source));
}

function buildBundle(platform: string): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  const options = `--platform ${platform} --dev false --minify false --entry-file index.js --bundle-output ${bundlePath} --sourcemap-output ${sourceMapPath}`;
  execFileSync('npx', ['react-native', 'bundle', ...options.split(' ')], {
    stdio: 'inherit',
  });
  // With a source map, as in a release build, debug information stays out of the bytecode.
  execFileSync(HERMES_COMPILER, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);

  const developmentSources = findDevelopmentSources(sourceMapPath);
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${developmentSources.join(', ')}`,
    );
  }
  const byteCount = statSync(bytecodePath).size;
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `The ${platform} bytecode has ${byteCount} bytes, over the limit of ${MAX_BYTECODE_BYTES}`,
    );
  }
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
['ios', 'android'].forEach(buildBundle);
