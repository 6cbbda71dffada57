import { buildSchedule } from '../src/domain/schedule/buildSchedule';
import { builtInBundle } from '../src/domain/schedule/builtInBundle';
import { createLocalizer } from '../src/i18n/createLocalizer';

export const schedule = buildSchedule(builtInBundle);

export function toIso(instantMs) {
  return new Date(instantMs).toISOString().replace('.000', '');
}

export function toRange(startIso, endIso) {
  return { startMs: Date.parse(startIso), endMs: Date.parse(endIso) };
}

/** "NYSE, 5 minutes before the open, Monday to Friday", with `overrides`. */
export function createDraft(overrides = {}) {
  return {
    exchangeId: 'XNYS',
    event: 'open',
    offsetMin: 5,
    days: [1, 2, 3, 4, 5],
    sound: 'bell',
    enabled: true,
    ...overrides,
  };
}

export function createTestLocalizer(overrides = {}) {
  return createLocalizer({
    language: 'en',
    locale: 'en-GB',
    use24h: true,
    timeZone: 'Europe/London',
    ...overrides,
  });
}
