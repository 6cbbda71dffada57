import { getStatusInterval } from '../schedule/getStatusInterval';
import { listOverlaps, type Overlap } from '../schedule/overlaps';
import type { Boundary, ExchangeMarket } from '../schedule/types';
import { DAY_MS } from '../time/units';
import {
  getNextFuturesTransition,
  type FuturesTransition,
} from './futuresHours';
import {
  listAlarmMarkers,
  listDecisionMarkers,
  listFundingMarkers,
} from './listMarkers';
import type { TimelineInput, TimelineMarker } from './types';

export type TimelineEvent =
  | TimelineMarker
  | { kind: 'market'; atMs: number; market: ExchangeMarket; boundary: Boundary }
  | { kind: 'overlap'; atMs: number; overlap: Overlap }
  | ({ kind: 'futures' } & FuturesTransition);

/** The first event after `nowMs` on any lane. */
export function getNextEvent(
  input: TimelineInput,
  nowMs: number,
): TimelineEvent {
  // Funding happens daily, so the next event is never further away than this.
  const range = { startMs: nowMs + 1, endMs: nowMs + 1 + DAY_MS };
  // In order of priority among events at the same instant.
  const events: TimelineEvent[] = [
    ...listDecisionMarkers(input, range),
    ...input.markets.map((market): TimelineEvent => {
      const interval = getStatusInterval(market, nowMs);
      return {
        kind: 'market',
        atMs: interval.countdownTargetMs,
        market,
        boundary: interval.countdownKind,
      };
    }),
    ...listAlarmMarkers(input, range),
    ...listOverlaps(range)
      .filter(overlap => overlap.startMs > nowMs)
      .map((overlap): TimelineEvent => ({
        kind: 'overlap',
        atMs: overlap.startMs,
        overlap,
      })),
    { kind: 'futures', ...getNextFuturesTransition(input.schedule, nowMs) },
    ...listFundingMarkers(input, range),
  ];
  return events.reduce((earliest, event) =>
    event.atMs < earliest.atMs ? event : earliest,
  );
}
