import { schedule, toIso } from '../../../test/fixtures';
import { getMarket } from '../../../test/planFixtures';
import { getNextPhaseInterval, getStatusInterval } from './getStatusInterval';

function getIntervalAt(exchangeId, now) {
  return getStatusInterval(getMarket(exchangeId), Date.parse(now));
}

describe('getStatusInterval', () => {
  test('returns the same object until the interval ends', () => {
    expect(getIntervalAt('XNYS', '2027-01-12T14:30Z')).toBe(
      getIntervalAt('XNYS', '2027-01-12T20:59:59Z'),
    );
  });

  test('reuses an interval after a lookup at another instant', () => {
    const interval = getIntervalAt('XNYS', '2027-01-12T15:00Z');
    getIntervalAt('XNYS', '2027-06-01T15:00Z');
    expect(getIntervalAt('XNYS', '2027-01-12T16:00Z')).toBe(interval);
  });

  test.each([
    ['2027-01-18T04:59:59Z', undefined],
    ['2027-01-18T05:00:00Z', 'Martin Luther King Jr. Day'],
    ['2027-01-19T01:59:59Z', 'Martin Luther King Jr. Day'],
    ['2027-01-19T02:00:00Z', undefined],
  ])(
    "names a holiday from the exchange's midnight until trading resumes: %s",
    (now, expected) => {
      expect(getIntervalAt('XNYS', now).holidayName).toBe(expected);
    },
  );
});

describe('getNextPhaseInterval', () => {
  test.each([
    ['XNYS', '2027-01-12T05:00Z', 'preMarket', '2027-01-12T09:00:00Z'],
    ['XNYS', '2027-01-15T21:05Z', 'closed', '2027-01-16T01:00:00Z'],
    ['XNYS', '2027-01-16T12:00Z', 'overnight', '2027-01-19T02:00:00Z'],
    ['XTSE', '2027-01-12T21:05Z', 'postClose', '2027-01-12T21:15:00Z'],
  ])(
    '%s at %s is followed by %s',
    (exchangeId, now, expectedPhase, expectedStart) => {
      const next = getNextPhaseInterval(
        getMarket(exchangeId),
        getIntervalAt(exchangeId, now),
      );
      expect([next.phase, toIso(next.startMs)]).toEqual([
        expectedPhase,
        expectedStart,
      ]);
    },
  );
});

describe('futures', () => {
  test.each([
    [
      'open on Sunday at 17:00 in Chicago',
      '2027-01-10T22:59Z',
      'closed',
      '2027-01-10T23:00:00Z',
    ],
    [
      'trade through midnight',
      '2027-01-12T02:00Z',
      'open',
      '2027-01-12T22:00:00Z',
    ],
    [
      'halt daily for an hour',
      '2027-01-12T22:00Z',
      'closed',
      '2027-01-12T23:00:00Z',
    ],
    [
      'close on Friday for the weekend',
      '2027-01-15T22:00Z',
      'closed',
      '2027-01-17T23:00:00Z',
    ],
    [
      'halt at 12:00 on 18 January',
      '2027-01-17T23:00Z',
      'open',
      '2027-01-18T18:00:00Z',
    ],
    [
      'resume at 17:00 on 18 January',
      '2027-01-18T18:00Z',
      'closed',
      '2027-01-18T23:00:00Z',
    ],
    [
      'skip the evening before Good Friday',
      '2027-03-25T21:00Z',
      'closed',
      '2027-03-28T22:00:00Z',
    ],
    [
      'stay closed after an early close on Friday',
      '2027-11-26T18:15Z',
      'closed',
      '2027-11-28T23:00:00Z',
    ],
    [
      'have no evening session on 23 December',
      '2027-12-23T23:30Z',
      'closed',
      '2027-12-26T23:00:00Z',
    ],
    [
      'keep usual hours on 31 December',
      '2027-12-31T19:00Z',
      'open',
      '2027-12-31T22:00:00Z',
    ],
    [
      'skip the Sunday before a Monday closure',
      '2028-12-24T23:30Z',
      'closed',
      '2028-12-25T23:00:00Z',
    ],
  ])('%s', (_name, now, expectedStatus, expectedTarget) => {
    const { status, countdownTargetMs } = getStatusInterval(
      schedule.futures,
      Date.parse(now),
    );
    expect([status, toIso(countdownTargetMs)]).toEqual([
      expectedStatus,
      expectedTarget,
    ]);
  });
});
