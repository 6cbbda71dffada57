import { getSessionPhase } from '../schedule/daySessions';
import type { Market, Phase, Schedule, TradingDay } from '../schedule/types';
import type { AlarmDraft, AlarmEvent } from './types';

/** The overnight session is left out: `preMarket` means the morning's start. */
const EXTENDED_PHASES: Partial<Record<AlarmEvent, Phase[]>> = {
  preMarket: ['preMarket', 'preOpen'],
  afterHours: ['afterHours', 'postClose'],
};

const ALARM_EVENTS: AlarmEvent[] = [
  'preMarket',
  'open',
  'lunchStart',
  'lunchEnd',
  'close',
  'afterHours',
];

/** An event, or the market's own name for it where that is an auction phase. */
export type AlarmEventName = AlarmEvent | 'preOpen' | 'postClose';

function findExtendedPhase(
  market: Market,
  event: AlarmEvent,
): Phase | undefined {
  return market.sessions
    .map(getSessionPhase)
    .find(phase => EXTENDED_PHASES[event]?.includes(phase));
}

function hasEvent(market: Market, event: AlarmEvent): boolean {
  if (event === 'lunchStart' || event === 'lunchEnd') {
    return market.lunch !== undefined;
  }
  return (
    event === 'open' ||
    event === 'close' ||
    findExtendedPhase(market, event) !== undefined
  );
}

/** The events that `market` has, in the order of its day. */
export function listAlarmEvents(market: Market): AlarmEvent[] {
  return ALARM_EVENTS.filter(event => hasEvent(market, event));
}

export function getAlarmEventName(
  market: Market | undefined,
  event: AlarmEvent,
): AlarmEventName {
  const phase = market && findExtendedPhase(market, event);
  return phase === 'preOpen' || phase === 'postClose' ? phase : event;
}

/** False when a newer bundle has removed the alarm's exchange or event. */
export function isAlarmSupported(
  schedule: Schedule,
  { exchangeId, event }: AlarmDraft,
): boolean {
  const market = schedule.markets.get(exchangeId);
  return market !== undefined && hasEvent(market, event);
}

/** Undefined when `day` lacks the event, such as lunch on a half day. */
export function findEventMs(
  day: TradingDay,
  event: AlarmEvent,
): number | undefined {
  const phases = EXTENDED_PHASES[event];
  return phases
    ? day.intervals.find(({ phase }) => phases.includes(phase))?.startMs
    : day.boundaries.find(({ kind }) => kind === event)?.atMs;
}
