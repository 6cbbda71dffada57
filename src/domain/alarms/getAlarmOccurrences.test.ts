import fc from 'fast-check';
import { createDraft, schedule, toIso, toRange } from '../../../test/fixtures';
import { getMarketStatus } from '../schedule/getMarketStatus';
import { MINUTE_MS } from '../time/units';
import {
  getAlarmOccurrences,
  listAlarmOccurrences,
} from './getAlarmOccurrences';

function listFireTimes(overrides, now, maxCount) {
  return getAlarmOccurrences(
    schedule,
    createDraft(overrides),
    Date.parse(now),
    maxCount,
  ).map(({ fireAtMs }) => toIso(fireAtMs));
}

describe('events', () => {
  test.each([
    ['XNYS', 'preMarket', '2027-01-12T09:00:00Z'],
    ['XNYS', 'open', '2027-01-12T14:30:00Z'],
    ['XNYS', 'close', '2027-01-12T21:00:00Z'],
    ['XNYS', 'afterHours', '2027-01-12T21:00:00Z'],
    ['XTSE', 'afterHours', '2027-01-12T21:15:00Z'],
    ['XLON', 'preMarket', '2027-01-12T07:50:00Z'],
    ['XTKS', 'lunchStart', '2027-01-12T02:30:00Z'],
    ['XHKG', 'lunchEnd', '2027-01-12T05:00:00Z'],
  ])('%s %s is at %s', (exchangeId, event, expected) => {
    expect(
      listFireTimes({ exchangeId, event, offsetMin: 0 }, '2027-01-12', 1),
    ).toEqual([expected]);
  });
});

describe('irregular days', () => {
  test.each([
    [
      'skips a weekend and a holiday',
      'XNYS',
      'open',
      '2027-01-15T15:00Z',
      '2027-01-19T14:25:00Z',
    ],
    [
      'follows a clock change',
      'XNYS',
      'open',
      '2027-03-12T15:00Z',
      '2027-03-15T13:25:00Z',
    ],
    [
      'follows an early close',
      'XNYS',
      'close',
      '2027-11-25',
      '2027-11-26T17:55:00Z',
    ],
    [
      "follows a half day's after-hours",
      'XNYS',
      'afterHours',
      '2027-11-25',
      '2027-11-26T17:55:00Z',
    ],
    [
      'follows a late open',
      'BVMF',
      'open',
      '2027-02-06',
      '2027-02-10T15:55:00Z',
    ],
    [
      "follows a late open's pre-open",
      'BVMF',
      'preMarket',
      '2027-02-06',
      '2027-02-10T15:40:00Z',
    ],
    [
      'skips lunch on a half day',
      'XHKG',
      'lunchStart',
      '2027-02-05',
      '2027-02-10T03:55:00Z',
    ],
    [
      'skips after-hours on a day without them',
      'XKRX',
      'afterHours',
      '2027-11-18',
      '2027-11-19T06:35:00Z',
    ],
    [
      'waits for a seasonal session',
      'BVMF',
      'afterHours',
      '2027-01-12',
      '2027-03-15T20:25:00Z',
    ],
  ])('%s', (_name, exchangeId, event, now, expected) => {
    expect(listFireTimes({ exchangeId, event }, now, 1)).toEqual([expected]);
  });
});

describe('days', () => {
  test("are the exchange's weekdays", () => {
    // Monday's open in Sydney is on Sunday in UTC.
    expect(
      listFireTimes({ exchangeId: 'XASX', days: [1] }, '2027-01-12', 2),
    ).toEqual(['2027-01-17T22:55:00Z', '2027-01-24T22:55:00Z']);
  });

  test('cover all 251 NYSE sessions of 2027 when all five are selected', () => {
    expect(
      listAlarmOccurrences(
        schedule,
        createDraft(),
        toRange('2027-01-01', '2028-01-01'),
      ),
    ).toHaveLength(251);
  });

  test('include a weekend session when all five are selected', () => {
    expect(listFireTimes({ exchangeId: 'XNSE' }, '2026-11-07', 1)).toEqual([
      '2026-11-08T08:45:00Z',
    ]);
  });

  test('exclude a weekend session when four are selected', () => {
    expect(
      listFireTimes(
        { exchangeId: 'XNSE', days: [1, 2, 3, 4] },
        '2026-11-07',
        1,
      ),
    ).toEqual(['2026-11-09T03:40:00Z']);
  });
});

describe('the first occurrence', () => {
  test('can be one millisecond ahead', () => {
    expect(listFireTimes({}, '2027-01-12T14:24:59.999Z', 1)).toEqual([
      '2027-01-12T14:25:00Z',
    ]);
  });

  test('is on the next trading day from the firing instant on', () => {
    expect(listFireTimes({}, '2027-01-12T14:25Z', 1)).toEqual([
      '2027-01-13T14:25:00Z',
    ]);
  });

  test.each([
    ['a disabled alarm', { enabled: false }],
    ['an alarm without days', { days: [] }],
    ['an unknown exchange', { exchangeId: 'XXXX' }],
    ['an event that the exchange lacks', { event: 'lunchStart' }],
  ])('does not exist for %s', (_name, overrides) => {
    expect(listFireTimes(overrides, '2027-01-12', 1)).toEqual([]);
  });
});

describe('for any opening alarm and start time', () => {
  const drafts = fc
    .record({
      exchangeId: fc.constantFrom(...schedule.markets.keys()),
      offsetMin: fc.integer({ min: 0, max: 120 }),
      days: fc.subarray([1, 2, 3, 4, 5], { minLength: 1 }),
    })
    .map(createDraft);
  const instants = fc.integer({
    min: Date.parse('2027-01-01'),
    max: Date.parse('2028-01-01'),
  });
  const options = { seed: 3, numRuns: 200 };

  test('the market opens exactly offsetMin after each occurrence', () => {
    fc.assert(
      fc.property(drafts, instants, (draft, nowMs) => {
        const isOpen = instantMs =>
          getMarketStatus(schedule, draft.exchangeId, instantMs).status ===
          'open';
        const openings = getAlarmOccurrences(schedule, draft, nowMs, 10)
          .map(({ fireAtMs }) => fireAtMs + draft.offsetMin * MINUTE_MS)
          .filter(openMs => isOpen(openMs) && !isOpen(openMs - 1));
        expect(openings).toHaveLength(10);
      }),
      options,
    );
  });

  test('restarting from an occurrence gives the remaining ones', () => {
    fc.assert(
      fc.property(drafts, instants, (draft, nowMs) => {
        const [first, ...rest] = getAlarmOccurrences(
          schedule,
          draft,
          nowMs,
          10,
        );
        expect(getAlarmOccurrences(schedule, draft, first.fireAtMs, 9)).toEqual(
          rest,
        );
      }),
      options,
    );
  });
});
