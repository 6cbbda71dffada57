import { getStatusInterval } from '../schedule/getStatusInterval';
import type { Market, StatusInterval } from '../schedule/types';
import type { InstantRange } from '../time/instantRange';

/** The engine splits a closure at each midnight, where often nothing changes. */
function continuesClosure(
  previous: StatusInterval | undefined,
  interval: StatusInterval,
): boolean {
  return (
    previous?.status === 'closed' &&
    interval.status === 'closed' &&
    previous.holidayName === interval.holidayName
  );
}

/** The intervals that cover `range`; each applies until the next one starts. */
export function listStatusChanges(
  market: Market,
  range: InstantRange,
): StatusInterval[] {
  const changes: StatusInterval[] = [];
  let instantMs = range.startMs;
  while (instantMs < range.endMs) {
    const interval = getStatusInterval(market, instantMs);
    if (!continuesClosure(changes[changes.length - 1], interval)) {
      changes.push(interval);
    }
    instantMs = interval.endMs;
  }
  return changes;
}
