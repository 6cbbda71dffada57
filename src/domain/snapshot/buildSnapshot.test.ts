import fc from 'fast-check';
import { createTestLocalizer, schedule, toIso } from '../../../test/fixtures';
import {
  createTestSnapshot,
  getExpectedState,
} from '../../../test/snapshotFixtures';
import { LANGUAGES } from '../../i18n/languages';
import { DAY_MS } from '../time/units';
import { toWatchSnapshot } from './toWatchSnapshot';

const NOW_MS = Date.parse('2027-01-12T15:00:00Z');

/** The lookup that the Swift and Kotlin readers perform. */
function findState(snapshot, market, now) {
  const { status, labelIndex, target, targetKind, progressStart, progressEnd } =
    market.intervals.findLast(({ start }) => start <= now);
  return {
    status,
    label: snapshot.statusLabels[labelIndex],
    target,
    targetKind,
    progress: progressEnd
      ? (now - progressStart) / (progressEnd - progressStart)
      : 0,
  };
}

function expectEngineState(snapshot, market, now) {
  expect([market.id, now, findState(snapshot, market, now)]).toEqual([
    market.id,
    now,
    getExpectedState(market.id, now),
  ]);
}

describe.each([
  ['the snapshot', snapshot => snapshot],
  ["the watch's snapshot", toWatchSnapshot],
])('a lookup in %s', (_name, convertSnapshot) => {
  test('equals getMarketStatus at any instant before the expiry', () => {
    fc.assert(
      fc.property(
        fc.integer({
          min: Date.parse('2027-01-01'),
          max: Date.parse('2029-01-01'),
        }),
        fc.array(fc.double({ min: 0, max: 1, noNaN: true }), { minLength: 5 }),
        fc.array(fc.nat(), { minLength: 15 }),
        (nowMs, fractions, minuteOffsets) => {
          const snapshot = convertSnapshot(createTestSnapshot(nowMs));
          const { generatedAt, expiresAt } = snapshot;
          const duration = expiresAt - 1 - generatedAt;
          const instants = [
            generatedAt,
            expiresAt - 1,
            ...fractions.map(
              fraction => generatedAt + Math.floor(fraction * duration),
            ),
            ...minuteOffsets.map(
              minute => generatedAt + ((minute * 60) % duration),
            ),
          ];
          for (const market of snapshot.markets) {
            instants.forEach(now => expectEngineState(snapshot, market, now));
          }
        },
      ),
      { seed: 20270110, numRuns: 20 },
    );
  });
});

describe('buildSnapshot', () => {
  test('equals getMarketStatus on both sides of every transition', () => {
    const snapshot = createTestSnapshot(Date.parse('2027-03-03T15:00:00Z'));

    for (const market of snapshot.markets) {
      for (const { start } of market.intervals.slice(1)) {
        expectEngineState(snapshot, market, start - 1);
        expectEngineState(snapshot, market, start);
      }
    }
  });

  test('lasts 45 days even when built just before midnight', () => {
    const { expiresAt } = createTestSnapshot(
      Date.parse('2027-01-12T23:59:59Z'),
    );

    expect(toIso(expiresAt * 1000)).toBe('2027-02-27T00:00:00Z');
  });

  test('lists every market', () => {
    expect(createTestSnapshot(NOW_MS).markets.map(({ id }) => id)).toEqual([
      ...schedule.markets.keys(),
    ]);
  });

  test('names a market and gives it a flag', () => {
    expect(createTestSnapshot(NOW_MS).markets[0]).toMatchObject({
      code: 'NYSE',
      name: 'New York Stock Exchange',
      city: 'New York',
      flag: '🇺🇸',
    });
  });

  test("carries both of the theme's palettes", () => {
    const { colors } = createTestSnapshot(NOW_MS);

    expect([colors.light.accent, colors.dark.accent]).toEqual([
      '#775600',
      '#D6A832',
    ]);
  });

  test('replaces a pin, and drops a favorite, that the bundle lacks', () => {
    expect(
      createTestSnapshot(NOW_MS, {
        pinnedExchangeId: 'GONE',
        favoriteExchangeIds: ['GONE', 'XLON'],
      }),
    ).toMatchObject({
      pinnedExchangeId: 'XNYS',
      favoriteExchangeIds: ['XLON'],
    });
  });

  test("writes labels with the readers' placeholders", () => {
    expect(createTestSnapshot(NOW_MS).labels).toMatchObject({
      targetTimes: { close: 'Closes {time}' },
      daysAndHours: '{days}d {hours}h',
      voiceMarket: '{market}: {status}. {targetTime}.',
    });
  });
});

describe('toWatchSnapshot', () => {
  test('lasts 21 days', () => {
    const { expiresAt } = toWatchSnapshot(createTestSnapshot(NOW_MS));

    expect(toIso(expiresAt * 1000)).toBe('2027-02-02T15:00:00Z');
  });

  test('stays under 200 kB in every language, through the year', () => {
    const byteCounts = [];
    // A step of 19 days visits every weekday. Late in the day is the worst case.
    for (let dayCount = 0; dayCount < 365; dayCount += 19) {
      const nowMs = Date.parse('2027-01-12T23:59:00Z') + dayCount * DAY_MS;
      for (const language of LANGUAGES) {
        const localizer = createTestLocalizer({ language, locale: language });
        const snapshot = toWatchSnapshot(
          createTestSnapshot(nowMs, { localizer }),
        );
        byteCounts.push(Buffer.byteLength(JSON.stringify(snapshot)));
      }
    }

    expect(Math.max(...byteCounts)).toBeLessThan(200_000);
  });
});
