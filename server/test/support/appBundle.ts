import { readFileSync } from 'node:fs';
import type { ScheduleBundle } from '../../src/schemas/bundle.js';

export const APP_BUNDLE_FILE = new URL(
  '../../../src/assets/schedule-bundle.json',
  import.meta.url,
);

export function readAppBundle(): ScheduleBundle {
  return JSON.parse(readFileSync(APP_BUNDLE_FILE, 'utf8'));
}
