import type { Exchange, Holiday, ScheduleBundle } from '../../api/types';
import type { CalendarDate } from '../time/calendarDate';
import type { InstantRange } from '../time/instantRange';

export type Status = 'closed' | 'pre' | 'open' | 'lunch' | 'after';

/** A finer name for a status, as the exchange would describe it. */
export type Phase =
  | 'closed'
  | 'overnight'
  | 'preMarket'
  | 'preOpen'
  | 'open'
  | 'lunch'
  | 'afterHours'
  | 'postClose';

/** A boundary of regular trading. */
export type Boundary = 'open' | 'lunchStart' | 'lunchEnd' | 'close';

export type SessionInterval = InstantRange & { status: Status; phase: Phase };

/** A date on which regular trading takes place. */
export type TradingDay = {
  date: CalendarDate;
  /** Set on a half day, a late open or a special session. */
  holiday?: MarketHoliday;
  /** From the open to the close, across lunch. */
  regular: InstantRange;
  /** In order, without the closed gaps. The first can start on the day before. */
  intervals: SessionInterval[];
  /** In order. */
  boundaries: { kind: Boundary; atMs: number }[];
};

/** A stretch of time in which only the countdown and the progress change. */
export type StatusInterval = SessionInterval & {
  countdownTargetMs: number;
  countdownKind: Boundary;
  /** The trading day that the countdown's target belongs to. */
  targetDay: TradingDay;
  /** Absent while closed. */
  progressRange?: InstantRange;
  /** Set while the market is closed for a holiday. */
  holidayName?: string;
};

export type MarketStatus = {
  status: Status;
  progress: number;
  countdownTargetMs: number;
  interval: StatusInterval;
};

export type MarketHoliday = Omit<Holiday, 'exchangeId'>;

/** The hours of an exchange or of the futures session, with their caches. */
export type Market = Pick<Exchange, 'tz' | 'sessions' | 'lunch'> & {
  /** In date order. */
  holidays: Map<CalendarDate, MarketHoliday>;
  tradingDayCache: Map<CalendarDate, TradingDay | undefined>;
  /** By UTC epoch day, the intervals that a lookup on that day has found. */
  statusIntervalCache: Map<number, StatusInterval[]>;
  lastStatusInterval?: StatusInterval;
};

export type ExchangeMarket = Market & { exchange: Exchange };

export type Schedule = {
  bundle: ScheduleBundle;
  /** By exchange id, in the bundle's order. */
  markets: Map<string, ExchangeMarket>;
  /** ES and NQ, which share one session. */
  futures: Market;
};
