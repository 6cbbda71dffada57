import { defineConfig } from '@playwright/test';
import { findChromium } from './test/findChromium';

/** Not the development port, so that tests can run beside `npm run dev`. */
const PREVIEW_URL = 'http://localhost:4173';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'build/test-results',
  timeout: 60_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command:
      'npm run --silent preview -- build && npm run --silent preview -- preview',
    url: PREVIEW_URL,
    timeout: 180_000,
  },
});
