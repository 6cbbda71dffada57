import { addCalendarDays } from '../time/calendarDate';
import { findClockChanges } from '../time/findClockChanges';
import type { InstantRange } from '../time/instantRange';
import { DAY_MS, MINUTE_MS } from '../time/units';
import { getUtcOffsetMs } from '../time/utcOffset';
import { getZonedDate } from '../time/zonedTime';
import { getTradingDay } from './getTradingDay';
import type { ExchangeMarket } from './types';

/** A clock change that moves a market's opening in the user's own time. */
export type OpeningShift = {
  market: ExchangeMarket;
  clockChangeMs: number;
  firstMovedOpenMs: number;
  /** Negative when the opening moves earlier. */
  shiftMinutes: number;
};

/** Longer than any closure, so an opening is found on both sides of a change. */
const MAX_CLOSURE_DAYS = 21;

/** The nearest opening at the usual hour, after (1) or before (-1) `instantMs`. */
function findUsualOpenMs(
  market: ExchangeMarket,
  instantMs: number,
  direction: 1 | -1,
): number | undefined {
  const startDate = getZonedDate(instantMs, market.tz);
  for (let dayCount = 0; dayCount <= MAX_CLOSURE_DAYS; dayCount += 1) {
    const day = getTradingDay(
      market,
      addCalendarDays(startDate, dayCount * direction),
    );
    if (day && !day.holiday?.sessions) {
      const openMs = day.regular.startMs;
      if (direction === 1 ? openMs >= instantMs : openMs < instantMs) {
        return openMs;
      }
    }
  }
  return undefined;
}

/** The shifts caused by a clock change of either zone in `range`, in order. */
function listOpeningShifts(
  market: ExchangeMarket,
  range: InstantRange,
  userTimeZone: string,
): OpeningShift[] {
  const getZoneDifferenceMs = (instantMs: number): number =>
    getUtcOffsetMs(instantMs, userTimeZone) -
    getUtcOffsetMs(instantMs, market.tz);
  const clockChanges = [
    ...findClockChanges(range, userTimeZone),
    ...findClockChanges(range, market.tz),
  ].sort((first, second) => first - second);

  const shifts: OpeningShift[] = [];
  for (const clockChangeMs of clockChanges) {
    const previousOpenMs = findUsualOpenMs(market, clockChangeMs, -1);
    const firstMovedOpenMs = findUsualOpenMs(market, clockChangeMs, 1);
    // Both zones can change between the same two openings; that is one shift.
    const isListed = shifts.some(
      shift => shift.firstMovedOpenMs === firstMovedOpenMs,
    );
    if (
      previousOpenMs === undefined ||
      firstMovedOpenMs === undefined ||
      isListed
    ) {
      continue;
    }
    const shiftMs =
      getZoneDifferenceMs(firstMovedOpenMs) -
      getZoneDifferenceMs(previousOpenMs);
    if (shiftMs !== 0) {
      shifts.push({
        market,
        clockChangeMs,
        firstMovedOpenMs,
        shiftMinutes: shiftMs / MINUTE_MS,
      });
    }
  }
  return shifts;
}

/** The shifts whose first moved opening is at or after the start of `range`. */
export function listPendingShifts(
  market: ExchangeMarket,
  range: InstantRange,
  userTimeZone: string,
): OpeningShift[] {
  const searchRange = {
    startMs: range.startMs - MAX_CLOSURE_DAYS * DAY_MS,
    endMs: range.endMs,
  };
  return listOpeningShifts(market, searchRange, userTimeZone).filter(
    shift => shift.firstMovedOpenMs >= range.startMs,
  );
}

/** Undefined when the opening keeps its local time for the next year. */
export function findNextOpeningShift(
  market: ExchangeMarket,
  nowMs: number,
  userTimeZone: string,
): OpeningShift | undefined {
  return listPendingShifts(
    market,
    { startMs: nowMs, endMs: nowMs + 366 * DAY_MS },
    userTimeZone,
  )[0];
}
