import { listDecisions } from '../schedule/decisions';
import { listTradingDays } from '../schedule/getTradingDay';
import { listHolidayEntries } from '../schedule/holidays';
import { listPendingShifts } from '../schedule/openingShifts';
import { containsInstant, intersectRanges } from '../time/instantRange';
import { DAY_MS } from '../time/units';
import { getZonedDate } from '../time/zonedTime';
import type { Digest, PlanInput } from './types';

/** Undefined when nothing happens in the 24 hours from `startMs`. */
export function buildDigest(
  { schedule, trackedMarkets, timeZone }: PlanInput,
  startMs: number,
): Digest | undefined {
  const range = { startMs, endMs: startMs + DAY_MS };
  const digest: Digest = {
    holidays: trackedMarkets
      .flatMap(market =>
        listHolidayEntries(
          market,
          getZonedDate(range.startMs, market.tz),
          getZonedDate(range.endMs, market.tz),
        ),
      )
      .filter(entry =>
        intersectRanges(range, {
          startMs: entry.affectedOpenMs,
          endMs: entry.affectedCloseMs,
        }),
      ),
    opens: trackedMarkets
      .flatMap(market =>
        listTradingDays(market, range).map(day => ({
          market,
          atMs: day.regular.startMs,
        })),
      )
      .filter(open => containsInstant(range, open.atMs))
      .sort((first, second) => first.atMs - second.atMs),
    decisions: listDecisions(schedule, range),
    shifts: trackedMarkets
      .flatMap(market => listPendingShifts(market, range, timeZone))
      .filter(shift => containsInstant(range, shift.firstMovedOpenMs)),
  };
  return Object.values(digest).some(entries => entries.length > 0)
    ? digest
    : undefined;
}
