import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';

const SERVER_DIRECTORY = new URL('../..', import.meta.url);

/** Runs an entry point with only the variables in `env`. */
export function spawnScript(
  commandLine: string[],
  env: Record<string, string>,
) {
  const child = spawn(process.execPath, ['--import', 'tsx', ...commandLine], {
    cwd: SERVER_DIRECTORY,
    env,
  });
  let output = '';
  child.stdout.on('data', data => (output += data));
  child.stderr.on('data', data => (output += data));
  const result = once(child, 'close').then(([exitCode]) => ({
    exitCode,
    output,
  }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await result;
  });
  return {
    child,
    result,
    /** Returns the first group of `pattern`. */
    waitForOutput: async (pattern: RegExp) =>
      (await vi.waitUntil(() => output.match(pattern), 20_000))[1]!,
  };
}
