import { createTestLocalizer } from '../../test/fixtures';
import { getMarket } from '../../test/planFixtures';
import { getStatusInterval } from '../domain/schedule/getStatusInterval';
import { describeTarget, getStatusLabel } from './describeStatus';

const localizer = createTestLocalizer();

describe('the label and the countdown target', () => {
  test.each([
    ['XNYS', '2027-01-12T03:00Z', 'Overnight', 'Opens 14:30'],
    ['XNYS', '2027-01-12T09:00Z', 'Pre-market', 'Opens 14:30'],
    ['XNYS', '2027-01-12T15:00Z', 'Open', 'Closes 21:00'],
    ['XNYS', '2027-01-15T21:05Z', 'After-hours', 'Opens Tue 14:30'],
    ['XNYS', '2027-01-18T15:00Z', 'Martin Luther King Jr. Day', 'Opens 14:30'],
    ['XLON', '2027-01-12T07:55Z', 'Pre-open', 'Opens 08:00'],
    ['XLON', '2027-01-12T16:35Z', 'Post-close', 'Opens 08:00'],
    ['XLON', '2027-01-16T12:00Z', 'Closed', 'Opens Mon 08:00'],
    ['XTKS', '2027-01-12T01:00Z', 'Open', 'Lunch 02:30'],
    ['XTKS', '2027-01-12T02:45Z', 'Lunch', 'Resumes 03:30'],
  ])(
    'of %s at %s are "%s" and "%s"',
    (exchangeId, now, expectedLabel, expectedTarget) => {
      const nowMs = Date.parse(now);
      const interval = getStatusInterval(getMarket(exchangeId), nowMs);
      expect([
        getStatusLabel(localizer, interval),
        describeTarget(localizer, interval, nowMs),
      ]).toEqual([expectedLabel, expectedTarget]);
    },
  );
});
