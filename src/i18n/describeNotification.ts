import type {
  Digest,
  NotificationText,
  PlannedNotification,
} from '../domain/notifications/types';
import type { RateDecision } from '../domain/schedule/decisions';
import type { HolidayEntry } from '../domain/schedule/holidays';
import type { OpeningShift } from '../domain/schedule/openingShifts';
import type { ExchangeMarket } from '../domain/schedule/types';
import {
  addCalendarDays,
  type CalendarDate,
} from '../domain/time/calendarDate';
import { MINUTE_MS } from '../domain/time/units';
import { getZonedDate } from '../domain/time/zonedTime';
import type { Localizer } from './createLocalizer';
import { describeAlarmNotification } from './describeAlarm';
import {
  describeHolidayHours,
  qualifyDecisionTime,
} from './describeCalendarEvent';

/** "NYSE: Opens Mon 13:30" */
function describeOpening(
  { t, formatDayTime }: Localizer,
  market: ExchangeMarket,
  openMs: number,
  today: CalendarDate,
): string {
  return t('notifications.marketLine', {
    market: market.exchange.code,
    detail: t('targets.open', { time: formatDayTime(openMs, today) }),
  });
}

/** "NYSE opens 1 hour earlier from Monday". All `shifts` have the same size. */
function describeShiftSize(
  { t, formatLongDuration, formatInstantDate }: Localizer,
  shifts: OpeningShift[],
): string {
  const [{ shiftMinutes }] = shifts;
  return t(
    shiftMinutes < 0
      ? 'notifications.shiftEarlier'
      : 'notifications.shiftLater',
    {
      count: shifts.length,
      markets: shifts
        .map(({ market }) => market.exchange.code)
        .join(t('common.listSeparator')),
      duration: formatLongDuration(Math.abs(shiftMinutes)),
      weekday: formatInstantDate(
        Math.min(...shifts.map(shift => shift.firstMovedOpenMs)),
        'weekdayLong',
      ),
    },
  );
}

function describeShifts(
  localizer: Localizer,
  shifts: OpeningShift[],
  today: CalendarDate,
): NotificationText {
  const { t, formatLongDuration, timeZone } = localizer;
  const [{ shiftMinutes }] = shifts;
  const isTomorrow = shifts.every(
    shift =>
      getZonedDate(shift.firstMovedOpenMs, timeZone) ===
      addCalendarDays(today, 1),
  );
  const tomorrowKey =
    shiftMinutes < 0
      ? 'notifications.shiftEarlierTomorrow'
      : 'notifications.shiftLaterTomorrow';
  return {
    title: isTomorrow
      ? t(tomorrowKey, { duration: formatLongDuration(Math.abs(shiftMinutes)) })
      : describeShiftSize(localizer, shifts),
    body: shifts
      .map(shift =>
        describeOpening(localizer, shift.market, shift.firstMovedOpenMs, today),
      )
      .join('\n'),
  };
}

function describeDecision(
  localizer: Localizer,
  decision: RateDecision,
): NotificationText {
  const { t, formatTime, formatLongDuration } = localizer;
  const bank = t(`banks.${decision.centralBank.bank}`);
  return {
    title: decision.centralBank.hasFixedTime
      ? t('notifications.decision', {
          bank,
          duration: formatLongDuration(
            (decision.atMs - decision.remindAtMs) / MINUTE_MS,
          ),
        })
      : t('notifications.decisionSoon', { bank }),
    body: t('time.yourTime', {
      time: qualifyDecisionTime(localizer, decision, formatTime(decision.atMs)),
    }),
  };
}

/** "Fri 26 Mar · Good Friday · Closed" */
function describeHoliday(localizer: Localizer, entry: HolidayEntry): string {
  return [
    localizer.formatDate(entry.holiday.date),
    localizer.getHolidayName(entry.holiday.name),
    describeHolidayHours(localizer, entry),
  ].join(' · ');
}

function describeDigest(
  localizer: Localizer,
  digest: Digest,
  today: CalendarDate,
): NotificationText {
  const { t, formatDate, formatDayTime } = localizer;
  const lines = [
    ...digest.holidays.map(entry =>
      t('notifications.marketLine', {
        market: entry.market.exchange.code,
        detail: describeHoliday(localizer, entry),
      }),
    ),
    ...digest.opens.map(({ market, atMs }) =>
      describeOpening(localizer, market, atMs, today),
    ),
    ...digest.decisions.map(decision =>
      t('notifications.digestDecision', {
        bank: t(`bankCodes.${decision.centralBank.bank}`),
        time: qualifyDecisionTime(
          localizer,
          decision,
          formatDayTime(decision.atMs, today),
        ),
      }),
    ),
    ...digest.shifts.map(shift => describeShiftSize(localizer, [shift])),
  ];
  return {
    title: t('notifications.digestTitle', { date: formatDate(today) }),
    body: lines.join('\n'),
  };
}

export function describeNotification(
  localizer: Localizer,
  planned: PlannedNotification,
): NotificationText {
  const { t, formatDayTime, formatTimeRange } = localizer;
  const today = getZonedDate(planned.fireAtMs, localizer.timeZone);
  switch (planned.kind) {
    case 'alarm':
      return describeAlarmNotification(
        localizer,
        planned.alarm,
        planned.market,
        planned.eventAtMs,
      );
    case 'openingShift':
      return describeShifts(localizer, planned.shifts, today);
    case 'overlap':
      return {
        title: t('notifications.overlap', {
          overlap: t(`overlapNames.${planned.overlap.id}`),
        }),
        body: t('time.yourTime', { time: formatTimeRange(planned.overlap) }),
      };
    case 'decision':
      return describeDecision(localizer, planned.decision);
    case 'holiday':
      return {
        title: t(`notifications.holiday.${planned.entry.kind}`, {
          market: planned.entry.market.exchange.code,
        }),
        body: describeHoliday(localizer, planned.entry),
      };
    case 'digest':
      return describeDigest(localizer, planned.digest, today);
    case 'refill':
      return {
        title: t('notifications.refillTitle'),
        body: t('notifications.refillBody', {
          time: formatDayTime(planned.lastFireAtMs, today),
        }),
      };
    case 'test':
      return {
        title: t('notifications.testTitle'),
        body: t('notifications.testBody'),
      };
  }
}
