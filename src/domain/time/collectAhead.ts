import type { InstantRange } from './instantRange';
import { DAY_MS } from './units';

/** Ends the search for something that never happens again. */
const MAX_SEARCH_MS = 1024 * DAY_MS;

/**
 * The first `maxCount` items from `startMs` on. `listItems` is called on
 * consecutive ranges of doubling length, so the cost follows the distance to
 * the last item, and must return its items in order.
 */
export function collectAhead<Item>(
  startMs: number,
  maxCount: number,
  listItems: (range: InstantRange) => Item[],
): Item[] {
  let items: Item[] = [];
  let searchedMs = 0;
  while (items.length < maxCount && searchedMs < MAX_SEARCH_MS) {
    const limitMs = Math.max(DAY_MS, searchedMs * 2);
    items = items.concat(
      listItems({ startMs: startMs + searchedMs, endMs: startMs + limitMs }),
    );
    searchedMs = limitMs;
  }
  return items.slice(0, maxCount);
}
