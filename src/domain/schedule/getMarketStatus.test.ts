import fc from 'fast-check';
import { schedule, toIso } from '../../../test/fixtures';
import { MINUTE_MS } from '../time/units';
import { buildSchedule } from './buildSchedule';
import { builtInBundle } from './builtInBundle';
import { getMarketStatus } from './getMarketStatus';

function getStatusAt(exchangeId, now) {
  return getMarketStatus(schedule, exchangeId, Date.parse(now));
}

describe('status and countdown', () => {
  test.each([
    [
      'XTKS',
      'lunch break counts down to the 12:30 resume',
      '2027-01-12T02:45:00Z',
      'lunch',
      '2027-01-12T03:30:00Z',
    ],
    [
      'XTKS',
      'a holiday has no lunch break',
      '2027-01-11T02:45:00Z',
      'closed',
      '2027-01-12T00:00:00Z',
    ],
    [
      'XTKS',
      'Tokyo trades until 15:30',
      '2027-01-12T06:15:00Z',
      'open',
      '2027-01-12T06:30:00Z',
    ],
    [
      'XNYS',
      'the opening instant is open',
      '2027-01-12T14:30:00Z',
      'open',
      '2027-01-12T21:00:00Z',
    ],
    [
      'XNYS',
      'the closing instant is after-hours',
      '2027-01-12T21:00:00Z',
      'after',
      '2027-01-13T14:30:00Z',
    ],
    [
      'XNYS',
      'the countdown skips a weekend and a holiday',
      '2027-01-15T21:05:00Z',
      'after',
      '2027-01-19T14:30:00Z',
    ],
    [
      'XNYS',
      'US and UK daylight time differ',
      '2027-03-15T13:45:00Z',
      'open',
      '2027-03-15T20:00:00Z',
    ],
    [
      'XNYS',
      'after-hours follows an early close',
      '2027-11-26T19:00:00Z',
      'after',
      '2027-11-29T14:30:00Z',
    ],
    [
      'XNYS',
      '1 January on a Saturday is not observed',
      '2027-12-31T15:00:00Z',
      'open',
      '2027-12-31T21:00:00Z',
    ],
    [
      'XNAS',
      'the overnight session starts on Sunday evening',
      '2027-01-11T03:00:00Z',
      'pre',
      '2027-01-11T14:30:00Z',
    ],
    [
      'XNAS',
      'no overnight session before a holiday',
      '2027-01-18T03:00:00Z',
      'closed',
      '2027-01-19T14:30:00Z',
    ],
    [
      'XNAS',
      'the overnight session starts on the evening of a holiday',
      '2027-01-19T03:00:00Z',
      'pre',
      '2027-01-19T14:30:00Z',
    ],
    [
      'XHKG',
      'a half day has no lunch break and no afternoon',
      '2027-02-05T04:30:00Z',
      'closed',
      '2027-02-10T01:30:00Z',
    ],
    [
      'XSHG',
      'a closure of more than ten days',
      '2027-02-04T08:00:00Z',
      'closed',
      '2027-02-15T01:30:00Z',
    ],
    [
      'XASX',
      'a half day before substitute holidays',
      '2027-12-24T03:30:00Z',
      'closed',
      '2027-12-28T23:00:00Z',
    ],
    [
      'BVMF',
      'a late open',
      '2027-02-10T14:00:00Z',
      'closed',
      '2027-02-10T16:00:00Z',
    ],
    [
      'BVMF',
      'seasonal hours, US standard time',
      '2027-03-12T20:30:00Z',
      'open',
      '2027-03-12T21:00:00Z',
    ],
    [
      'BVMF',
      'seasonal hours, gap before after-hours',
      '2027-03-15T20:15:00Z',
      'closed',
      '2027-03-16T13:00:00Z',
    ],
    [
      'XKRX',
      'a whole session one hour later',
      '2027-11-18T07:00:00Z',
      'open',
      '2027-11-18T07:30:00Z',
    ],
    [
      'XKRX',
      'a substitute holiday',
      '2027-07-19T02:00:00Z',
      'closed',
      '2027-07-20T00:00:00Z',
    ],
    [
      'XNYS',
      'the last millisecond before the open',
      '2027-01-12T14:29:59.999Z',
      'pre',
      '2027-01-12T14:30:00Z',
    ],
    [
      'XNYS',
      'no overnight session on Friday night',
      '2027-01-09T03:00:00Z',
      'closed',
      '2027-01-11T14:30:00Z',
    ],
    [
      'XNYS',
      'an overnight session on the day of a clock change',
      '2027-03-15T01:00:00Z',
      'pre',
      '2027-03-15T13:30:00Z',
    ],
    [
      'XNYS',
      'a half day ends after-hours at 17:00',
      '2027-11-26T22:00:00Z',
      'closed',
      '2027-11-29T14:30:00Z',
    ],
    [
      'XNAS',
      'the gap after the overnight session',
      '2027-01-12T08:57:00Z',
      'closed',
      '2027-01-12T14:30:00Z',
    ],
    [
      'XTKS',
      'the morning counts down to lunch',
      '2027-01-12T01:00:00Z',
      'open',
      '2027-01-12T02:30:00Z',
    ],
    [
      'XSES',
      'Singapore has a lunch break',
      '2027-01-12T04:00:00Z',
      'lunch',
      '2027-01-12T05:00:00Z',
    ],
    [
      'XNSE',
      'a special session on a Sunday',
      '2026-11-08T09:00:00Z',
      'open',
      '2026-11-08T10:00:00Z',
    ],
    [
      'XSHG',
      'a projected holiday applies past coverage',
      '2028-05-01T02:00:00Z',
      'closed',
      '2028-05-04T01:30:00Z',
    ],
    [
      'XLON',
      'regular hours apply past the last holiday',
      '2030-06-12T10:00:00Z',
      'open',
      '2030-06-12T15:30:00Z',
    ],
  ])('%s: %s', (exchangeId, _name, now, expectedStatus, expectedTarget) => {
    const { status, countdownTargetMs } = getStatusAt(exchangeId, now);
    expect([status, toIso(countdownTargetMs)]).toEqual([
      expectedStatus,
      expectedTarget,
    ]);
  });

  test('throws for an unknown exchange', () => {
    expect(() => getStatusAt('XXXX', '2027-01-12')).toThrow(
      'exchangeId XXXX is not in the schedule',
    );
  });
});

describe('progress', () => {
  test.each([
    ['runs across lunch', 'XTKS', '2027-01-12T02:45Z', 0.423],
    ['is 0 at the open', 'XNYS', '2027-01-12T14:30Z', 0],
    ["runs to a half day's close", 'XNYS', '2027-11-26T16:15Z', 0.5],
    ['runs from a late open', 'BVMF', '2027-02-10T17:00Z', 0.2],
    [
      'uses the bounds of the overnight session',
      'XNYS',
      '2027-01-12T05:30Z',
      0.5,
    ],
    ['uses the bounds of pre-market', 'XNYS', '2027-01-12T11:45Z', 0.5],
    ['uses the bounds of after-hours', 'XNYS', '2027-01-12T22:00Z', 0.25],
    ['is 0 while closed', 'XLON', '2027-01-12T20:00Z', 0],
  ])('%s', (_name, exchangeId, now, expected) => {
    expect(getStatusAt(exchangeId, now).progress).toBeCloseTo(expected, 3);
  });
});

describe('for any exchange and minute of 2027 and 2028', () => {
  const exchangeIds = fc.constantFrom(...schedule.markets.keys());
  const instants = fc
    .integer({ min: 0, max: 731 * 24 * 60 - 1 })
    .map(minute => Date.parse('2027-01-01') + minute * MINUTE_MS);

  function assertProperty(predicate) {
    fc.assert(
      fc.property(exchangeIds, instants, (exchangeId, nowMs) =>
        predicate(
          nowMs,
          instantMs => getMarketStatus(schedule, exchangeId, instantMs),
          exchangeId,
        ),
      ),
      { seed: 2, numRuns: 1000 },
    );
  }

  test('the countdown targets a later instant', () => {
    assertProperty(
      (nowMs, getStatus) => getStatus(nowMs).countdownTargetMs > nowMs,
    );
  });

  test('regular trading starts or stops exactly at the target', () => {
    assertProperty((nowMs, getStatus) => {
      const { status, countdownTargetMs } = getStatus(nowMs);
      const isOpen = status === 'open';
      expect(getStatus(countdownTargetMs - 1).status === 'open').toBe(isOpen);
      expect(getStatus(countdownTargetMs).status === 'open').toBe(!isOpen);
    });
  });

  test('the next interval starts where this one ends', () => {
    assertProperty((nowMs, getStatus) => {
      const { endMs } = getStatus(nowMs).interval;
      return getStatus(endMs).interval.startMs === endMs;
    });
  });

  test('cached results equal those of a new schedule', () => {
    assertProperty((nowMs, getStatus, exchangeId) => {
      const { endMs } = getStatus(nowMs).interval;
      expect(getStatus(endMs - 1)).toEqual(
        getMarketStatus(buildSchedule(builtInBundle), exchangeId, endMs - 1),
      );
    });
  });
});
