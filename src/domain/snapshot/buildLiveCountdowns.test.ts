import { createTestLocalizer, toIso } from '../../../test/fixtures';
import { getMarket } from '../../../test/planFixtures';
import { buildLiveCountdowns } from './buildLiveCountdowns';

function listCountdowns(exchangeId, now, count = 1) {
  return buildLiveCountdowns(
    {
      market: getMarket(exchangeId),
      localizer: createTestLocalizer(),
      theme: 1,
    },
    Date.parse(now),
    count,
  );
}

describe('buildLiveCountdowns', () => {
  test('counts an open market down to its close', () => {
    expect(listCountdowns('XNYS', '2027-01-12T15:00:00Z')).toMatchObject([
      {
        title: 'NYSE is open',
        subtitle: 'Closes 21:00',
        staleTitle: 'NYSE closed at 21:00',
        progressStart: Date.parse('2027-01-12T14:30:00Z') / 1000,
        target: Date.parse('2027-01-12T21:00:00Z') / 1000,
        statusColor: '#19C37D',
      },
    ]);
  });

  test('names no status that ends before the target', () => {
    const [afterHours] = listCountdowns('XNYS', '2027-01-12T22:00:00Z');

    expect(afterHours.title).toBe('Until NYSE opens');
  });

  test('names pre-market, which lasts until the open', () => {
    const [preMarket] = listCountdowns('XNYS', '2027-01-12T12:00:00Z');

    expect(preMarket.title).toBe('NYSE is in pre-market');
  });

  test('continues through lunch, the close and the next open', () => {
    const countdowns = listCountdowns('XTKS', '2027-01-12T01:00:00Z', 4);

    expect(countdowns.map(({ target }) => toIso(target * 1000))).toEqual([
      '2027-01-12T02:30:00Z',
      '2027-01-12T03:30:00Z',
      '2027-01-12T06:30:00Z',
      '2027-01-13T00:00:00Z',
    ]);
  });

  test('skips a weekend and a holiday', () => {
    const [, next] = listCountdowns('XNYS', '2027-01-15T15:00:00Z', 2);

    expect(next.subtitle).toBe('Opens Tue 14:30');
  });
});
