import { getAlarmEventName } from '../domain/alarms/alarmEvents';
import type { AlarmDraft } from '../domain/alarms/types';
import type { NotificationText } from '../domain/notifications/types';
import type { ExchangeMarket } from '../domain/schedule/types';
import { WEEKDAYS } from '../domain/time/calendarDate';
import type { Localizer } from './createLocalizer';

/** "NYSE · 5 min before open". `market` is absent if a bundle removed it. */
export function describeAlarm(
  { t }: Localizer,
  alarm: AlarmDraft,
  market: ExchangeMarket | undefined,
): string {
  const eventName = getAlarmEventName(market, alarm.event);
  const timing =
    alarm.offsetMin === 0
      ? t(`eventsAt.${eventName}`)
      : t(`eventsBefore.${eventName}`, { minutes: alarm.offsetMin });
  return `${market?.exchange.code ?? alarm.exchangeId} · ${timing}`;
}

/** "Mon–Fri" or "Mon, Wed" */
export function describeAlarmDays(
  { t, formatWeekday }: Localizer,
  days: number[],
): string {
  if (WEEKDAYS.every(weekday => days.includes(weekday))) {
    return `${formatWeekday(1)}–${formatWeekday(5)}`;
  }
  return days.map(day => formatWeekday(day)).join(t('common.listSeparator'));
}

/** "NYSE opens in 5 minutes" and "14:30 your time · 09:30 in New York" */
export function describeAlarmNotification(
  localizer: Localizer,
  alarm: AlarmDraft,
  market: ExchangeMarket,
  eventAtMs: number,
): NotificationText {
  const { t, formatTime, formatLongDuration, getCityName } = localizer;
  const eventName = getAlarmEventName(market, alarm.event);
  const { code, city } = market.exchange;
  return {
    title:
      alarm.offsetMin === 0
        ? t(`notifications.now.${eventName}`, { market: code })
        : t(`notifications.soon.${eventName}`, {
            market: code,
            duration: formatLongDuration(alarm.offsetMin),
          }),
    body: [
      t('time.yourTime', { time: formatTime(eventAtMs) }),
      t('time.inCity', {
        time: formatTime(eventAtMs, market.tz),
        city: getCityName(city),
      }),
    ].join(' · '),
  };
}
