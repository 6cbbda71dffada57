import type { DaySession, TimeRange } from '../../api/types';
import { toEpochDay, type CalendarDate } from '../time/calendarDate';
import { getDaySessions } from './daySessions';
import type { ExchangeMarket } from './types';

/** Seasonal hours can end on a Friday and the next ones start on Monday. */
const MAX_SEASON_GAP_DAYS = 3;

function isReversed({
  start,
  end,
  label,
}: TimeRange & Pick<DaySession, 'label'>): boolean {
  return label !== 'overnight' && start >= end;
}

/** False if regular hours pause or end at any time after `firstDate`. */
function hasContinuousHours(
  market: ExchangeMarket,
  firstDate: CalendarDate,
): boolean {
  const seasons = market.sessions
    .filter(session => session.kind === 'regular')
    .map(({ validFrom = firstDate, validThrough }) => ({
      firstDay: toEpochDay(validFrom),
      lastDay: validThrough ? toEpochDay(validThrough) : Infinity,
    }))
    .sort((first, second) => first.firstDay - second.firstDay);
  let coveredDay = toEpochDay(firstDate);
  for (const { firstDay, lastDay } of seasons) {
    if (firstDay <= coveredDay + MAX_SEASON_GAP_DAYS) {
      coveredDay = Math.max(coveredDay, lastDay);
    }
  }
  return coveredDay === Infinity;
}

/**
 * Throws for hours that fit the schema but would give a wrong status, or make
 * the search for the next opening run forever.
 */
export function checkMarketHours(
  market: ExchangeMarket,
  firstDate: CalendarDate,
): void {
  const { id } = market.exchange;
  if (!hasContinuousHours(market, firstDate)) {
    throw new RangeError(
      `Exchange ${id} has dates after ${firstDate} without a regular session`,
    );
  }
  const reversed = [
    ...market.sessions,
    ...(market.lunch ? [market.lunch] : []),
    ...[...market.holidays.keys()].flatMap(date =>
      getDaySessions(market, date),
    ),
  ].find(isReversed);
  if (reversed) {
    throw new RangeError(
      `Exchange ${id} has start ${reversed.start} at or after end ${reversed.end}`,
    );
  }
}
