import { listOverlaps } from '../schedule/overlaps';
import type { ExchangeMarket } from '../schedule/types';
import type { CalendarDate } from '../time/calendarDate';
import { HOUR_MS } from '../time/units';
import { getUtcOffsetMs } from '../time/utcOffset';
import { getDayRange } from '../time/zonedTime';
import { listBars } from './listBars';
import {
  listAlarmMarkers,
  listDecisionMarkers,
  listFundingMarkers,
} from './listMarkers';
import type { Timeline, TimelineInput, TimelineLane } from './types';

/** East to west, the order in which markets open. */
function sortByUtcOffset(
  markets: ExchangeMarket[],
  instantMs: number,
): ExchangeMarket[] {
  return [...markets].sort(
    (first, second) =>
      getUtcOffsetMs(instantMs, second.tz) -
      getUtcOffsetMs(instantMs, first.tz),
  );
}

/** Everything that happens on `date` in `input.timeZone`, by lane. */
export function buildTimeline(
  input: TimelineInput,
  date: CalendarDate,
): Timeline {
  const range = getDayRange(date, input.timeZone);
  const hourCount = Math.ceil((range.endMs - range.startMs) / HOUR_MS);
  const marketLanes = sortByUtcOffset(input.markets, range.startMs).map(
    (market): TimelineLane => ({
      kind: 'market',
      market,
      bars: listBars(market, range),
    }),
  );
  return {
    range,
    hourStartsMs: Array.from(
      { length: hourCount },
      (_, index) => range.startMs + index * HOUR_MS,
    ),
    lanes: [
      ...marketLanes,
      { kind: 'overlaps', overlaps: listOverlaps(range) },
      { kind: 'futures', bars: listBars(input.schedule.futures, range) },
      { kind: 'alarms', markers: listAlarmMarkers(input, range) },
      { kind: 'decisions', markers: listDecisionMarkers(input, range) },
      { kind: 'funding', markers: listFundingMarkers(input, range) },
    ],
  };
}
