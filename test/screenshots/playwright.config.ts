// `npm run screenshots` writes every scene to build/screenshots/<project>/.
// Narrow it with `-- --project dark --grep calendar`.
import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

const SMALL_PHONE = { width: 320, height: 640 };

const PROJECTS = {
  dark: { colorScheme: 'dark' },
  light: { colorScheme: 'light', viewport: { width: 430, height: 900 } },
  tablet: { colorScheme: 'dark', viewport: { width: 820, height: 1180 } },
  '12-hour': {
    colorScheme: 'dark',
    viewport: SMALL_PHONE,
    deviceParameters: { locale: 'en-US' },
  },
  german: {
    colorScheme: 'light',
    viewport: SMALL_PHONE,
    deviceParameters: { locale: 'de-DE' },
  },
  hindi: {
    colorScheme: 'dark',
    viewport: SMALL_PHONE,
    deviceParameters: { locale: 'hi-IN' },
  },
  japanese: {
    colorScheme: 'dark',
    viewport: SMALL_PHONE,
    deviceParameters: { locale: 'ja-JP' },
  },
};

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: '../../build/screenshot-results',
  reporter: 'dot',
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: Object.entries(PROJECTS).map(([name, use]) => ({ name, use })),
});
