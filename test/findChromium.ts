import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** `CHROMIUM_PATH`, or the first Chromium on PATH. Throws if there is none. */
export function findChromium(): string {
  const names = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : EXECUTABLE_NAMES;
  const executablePath = names
    .map(name => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(
      `Chromium was not found as ${names.join(', ')}. Install it, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}
