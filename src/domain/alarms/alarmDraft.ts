import type { ExchangeMarket } from '../schedule/types';
import { WEEKDAYS } from '../time/calendarDate';
import { listAlarmEvents } from './alarmEvents';
import { ALARM_SOUNDS } from './alarmSounds';
import type { Alarm, AlarmDraft } from './types';

export const MAX_OFFSET_MIN = 120;

export function createAlarmDraft(exchangeId: string): AlarmDraft {
  return {
    exchangeId,
    event: 'open',
    offsetMin: 5,
    days: WEEKDAYS,
    sound: ALARM_SOUNDS[0],
    enabled: true,
  };
}

export function toAlarmDraft({
  exchangeId,
  event,
  offsetMin,
  days,
  sound,
  enabled,
}: Alarm): AlarmDraft {
  return { exchangeId, event, offsetMin, days, sound, enabled };
}

/** Falls back to `open` when `market` lacks the draft's event. */
export function changeDraftMarket(
  draft: AlarmDraft,
  market: ExchangeMarket,
): AlarmDraft {
  const event = listAlarmEvents(market).includes(draft.event)
    ? draft.event
    : 'open';
  return { ...draft, exchangeId: market.exchange.id, event };
}

export function toggleDraftDay(draft: AlarmDraft, weekday: number): AlarmDraft {
  const days = draft.days.includes(weekday)
    ? draft.days.filter(day => day !== weekday)
    : [...draft.days, weekday].sort((first, second) => first - second);
  return { ...draft, days };
}
