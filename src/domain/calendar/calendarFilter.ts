import type { CentralBank } from '../../api/types';
import { findMarkets } from '../markets/trackedMarkets';
import type { ExchangeMarket, Schedule } from '../schedule/types';
import {
  getLastDate,
  getMonthOfDate,
  type CalendarMonth,
} from './calendarMonth';

export type CalendarFilter =
  | { kind: 'favorites' | 'all' | 'centralBanks' }
  | { kind: 'exchange'; exchangeId: string };

/** Whose dates the calendar lists. */
export type CalendarSources = {
  markets: ExchangeMarket[];
  centralBanks: CentralBank[];
};

export function getCalendarSources(
  schedule: Schedule,
  filter: CalendarFilter,
  favoriteMarkets: ExchangeMarket[],
): CalendarSources {
  const { centralBanks } = schedule.bundle;
  switch (filter.kind) {
    case 'favorites':
      return { markets: favoriteMarkets, centralBanks };
    case 'all':
      return { markets: [...schedule.markets.values()], centralBanks };
    case 'centralBanks':
      return { markets: [], centralBanks };
    case 'exchange':
      return {
        markets: findMarkets(schedule, [filter.exchangeId]),
        centralBanks: [],
      };
  }
}

/** The `sources` whose published calendar ends before `month` does. */
export function getUnpublishedSources(
  sources: CalendarSources,
  month: CalendarMonth,
): CalendarSources {
  const lastDate = getLastDate(month);
  return {
    markets: sources.markets.filter(
      ({ exchange }) => exchange.coverageEnd < lastDate,
    ),
    centralBanks: sources.centralBanks.filter(
      ({ coverageEnd }) => coverageEnd < lastDate,
    ),
  };
}

/** True when the schedule has a holiday before `month`. */
export function hasEarlierMonth(
  { bundle }: Schedule,
  month: CalendarMonth,
): boolean {
  return bundle.holidays.some(({ date }) => getMonthOfDate(date) < month);
}
