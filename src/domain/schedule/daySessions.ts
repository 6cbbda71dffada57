import type { DaySession, Session } from '../../api/types';
import { getIsoWeekday, type CalendarDate } from '../time/calendarDate';
import type { Market, MarketHoliday, Phase } from './types';

export type HolidayKind =
  'closed' | 'earlyClose' | 'lateOpen' | 'specialSession';

const DEFAULT_PHASES = {
  pre: 'preMarket',
  regular: 'open',
  after: 'afterHours',
} as const;

export function getSessionPhase(session: DaySession): Phase {
  return session.label ?? DEFAULT_PHASES[session.kind];
}

export function findRegularSession(
  sessions: DaySession[],
): DaySession | undefined {
  return sessions.find(session => session.kind === 'regular');
}

/** The sessions that `date` would have if it were not a holiday. */
export function getUsualSessions(
  market: Market,
  date: CalendarDate,
): Session[] {
  const weekday = getIsoWeekday(date);
  return market.sessions.filter(
    ({ days, validFrom = date, validThrough = date }) =>
      days.includes(weekday) && validFrom <= date && date <= validThrough,
  );
}

/** The sessions that `date` really has, in the market's wall time. */
export function getDaySessions(
  market: Market,
  date: CalendarDate,
): DaySession[] {
  const holiday = market.holidays.get(date);
  if (!holiday) {
    return getUsualSessions(market, date);
  }
  const { earlyClose, afterHours } = holiday;
  if (!earlyClose) {
    return holiday.sessions ?? [];
  }
  const sessions: DaySession[] = getUsualSessions(market, date)
    .filter(session => session.kind !== 'after')
    .map(session =>
      session.kind === 'regular' ? { ...session, end: earlyClose } : session,
    );
  return afterHours
    ? [...sessions, { kind: 'after', ...afterHours }]
    : sessions;
}

export function getHolidayKind(
  market: Market,
  holiday: MarketHoliday,
): HolidayKind {
  if (holiday.earlyClose) {
    return 'earlyClose';
  }
  const regular = findRegularSession(holiday.sessions ?? []);
  if (!regular) {
    return 'closed';
  }
  const usualRegular = findRegularSession(
    getUsualSessions(market, holiday.date),
  );
  return usualRegular && usualRegular.start < regular.start
    ? 'lateOpen'
    : 'specialSession';
}
