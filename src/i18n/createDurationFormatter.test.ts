import { createTestLocalizer } from '../../test/fixtures';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../domain/time/units';

const { formatCountdown, formatDuration, formatLongDuration } =
  createTestLocalizer();

describe('formatCountdown', () => {
  test.each([
    [-5000, '0:00:00'],
    [0, '0:00:00'],
    [1, '0:00:01'],
    [59_001, '0:01:00'],
    [6 * HOUR_MS + 12 * MINUTE_MS + 42_000, '6:12:42'],
    [DAY_MS - 1000, '23:59:59'],
    [DAY_MS - 999, '1d 0h'],
    [3 * DAY_MS + 17 * HOUR_MS + 25 * MINUTE_MS, '3d 17h'],
  ])('formats %d ms as %s', (remainingMs, expected) => {
    expect(formatCountdown(remainingMs)).toBe(expected);
  });
});

describe('formatDuration', () => {
  test.each([
    [1, '1 min'],
    [HOUR_MS - 1, '1 h 0 min'],
    [87 * MINUTE_MS, '1 h 27 min'],
    [DAY_MS + HOUR_MS, '1d 1h'],
  ])('formats %d ms as %s', (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected);
  });
});

describe('formatLongDuration', () => {
  test.each([
    [1, '1 minute'],
    [60, '1 hour'],
    [90, '90 minutes'],
    [120, '2 hours'],
  ])('formats %d minutes as %s', (minuteCount, expected) => {
    expect(formatLongDuration(minuteCount)).toBe(expected);
  });
});
