import type { FundingWindow } from '../../api/types';
import { containsInstant, type InstantRange } from '../time/instantRange';
import { DAY_MS } from '../time/units';
import { listZonedDates, toInstantMs } from '../time/zonedTime';

/** The funding instants in `range`, in order. Funding has no holidays. */
export function listFundingTimes(
  funding: FundingWindow,
  range: InstantRange,
): number[] {
  return listZonedDates(range, 'UTC')
    .flatMap(date =>
      funding.anchorsUtc.map(time => toInstantMs(date, time, 'UTC')),
    )
    .filter(atMs => containsInstant(range, atMs))
    .sort((first, second) => first - second);
}

export function getNextFundingMs(
  funding: FundingWindow,
  nowMs: number,
): number {
  return listFundingTimes(funding, {
    startMs: nowMs + 1,
    endMs: nowMs + 1 + DAY_MS,
  })[0];
}
