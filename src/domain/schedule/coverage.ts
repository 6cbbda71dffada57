import { isDecisionReminderOn, type Settings } from '../settings/settings';
import { addCalendarDays } from '../time/calendarDate';
import { getZonedDate } from '../time/zonedTime';
import { listDecisions } from './decisions';
import type { ExchangeMarket, Schedule } from './types';

const STALE_WARNING_DAYS = 30;

/** True once the exchange's own published calendar has ended. */
export function isBeyondCoverage(
  market: ExchangeMarket,
  nowMs: number,
): boolean {
  return getZonedDate(nowMs, market.tz) > market.exchange.coverageEnd;
}

type StalenessInput = {
  schedule: Schedule;
  trackedMarkets: ExchangeMarket[];
  settings: Settings;
  timeZone: string;
};

/** True when data that the user relies on ends within 30 days. */
export function isScheduleStale(
  { schedule, trackedMarkets, settings, timeZone }: StalenessInput,
  nowMs: number,
): boolean {
  const limitDate = addCalendarDays(
    getZonedDate(nowMs, timeZone),
    STALE_WARNING_DAYS,
  );
  if (trackedMarkets.some(market => market.exchange.coverageEnd <= limitDate)) {
    return true;
  }
  const staleBanks = schedule.bundle.centralBanks.filter(
    bank => bank.coverageEnd <= limitDate,
  );
  if (staleBanks.length === 0) {
    return false;
  }
  return (
    settings.cbAlerts ||
    listDecisions(schedule, { startMs: nowMs, endMs: Infinity }).some(
      decision =>
        staleBanks.includes(decision.centralBank) &&
        isDecisionReminderOn(settings, decision.key),
    )
  );
}
