import { collectAhead } from './collectAhead';
import { containsInstant } from './instantRange';
import { DAY_MS } from './units';

function collectDays(days, maxCount) {
  return collectAhead(0, maxCount, range =>
    days.filter(day => containsInstant(range, day * DAY_MS)),
  );
}

describe('collectAhead', () => {
  test('lists an item on the boundary of two ranges once', () => {
    expect(collectDays([0, 1, 2, 4, 8], 10)).toEqual([0, 1, 2, 4, 8]);
  });

  test('stops at maxCount', () => {
    expect(collectDays([5, 6, 7], 2)).toEqual([5, 6]);
  });

  test('finds an item two years ahead', () => {
    expect(collectDays([730], 1)).toEqual([730]);
  });

  test('ends when there are no items', () => {
    expect(collectDays([], 1)).toEqual([]);
  });
});
