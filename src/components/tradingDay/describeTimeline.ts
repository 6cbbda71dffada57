import type { TimelineEvent } from '../../domain/timeline/getNextEvent';
import type {
  SessionLane,
  TimelineBar,
  TimelineMarker,
} from '../../domain/timeline/types';
import type { CalendarDate } from '../../domain/time/calendarDate';
import type { Localizer } from '../../i18n/createLocalizer';
import { describeAlarm } from '../../i18n/describeAlarm';
import { qualifyDecisionTime } from '../../i18n/describeCalendarEvent';

/** "Pre-market", "Half day" or "Closed for Good Friday" */
function getBarName(
  { t, getHolidayName }: Localizer,
  { holiday, phase }: TimelineBar,
): string {
  if (!holiday) {
    return t(`phases.${phase}`);
  }
  return holiday.kind === 'closed'
    ? t('tradingDay.items.holiday', { holiday: getHolidayName(holiday.name) })
    : t(`holidayKinds.${holiday.kind}`);
}

function getLaneTitle({ t }: Localizer, lane: SessionLane): string {
  return lane.kind === 'market'
    ? lane.market.exchange.code
    : t('futures.title');
}

/** Usual hours carry the lane's title: "Open" would read as the status now. */
export function getBarCaption(
  localizer: Localizer,
  lane: SessionLane,
  bar: TimelineBar,
): string {
  return bar.status === 'open' && (!bar.holiday || lane.kind === 'futures')
    ? getLaneTitle(localizer, lane)
    : getBarName(localizer, bar);
}

/** "LSE, Pre-open 07:50–08:00, Open 08:00–16:30". Names days other than `date`. */
export function describeSessionLane(
  localizer: Localizer,
  lane: SessionLane,
  date: CalendarDate,
): string {
  const { formatDayTime } = localizer;
  const barTexts = lane.bars.map(bar =>
    bar.status === 'closed'
      ? getBarName(localizer, bar)
      : `${getBarName(localizer, bar)} ${formatDayTime(bar.startMs, date)}–${formatDayTime(bar.endMs, date)}`,
  );
  return [getLaneTitle(localizer, lane), ...barTexts].join(', ');
}

/** `title` is short enough for a lane; `label` is for a screen reader. */
export function describeMarker(
  localizer: Localizer,
  marker: TimelineMarker,
): { title?: string; label: string } {
  const { t, formatTime } = localizer;
  const time = formatTime(marker.atMs);
  switch (marker.kind) {
    case 'alarm':
      return {
        title: marker.market.exchange.code,
        label: t('tradingDay.items.alarm', {
          alarm: describeAlarm(localizer, marker.alarm, marker.market),
          time,
        }),
      };
    case 'decision': {
      const { bank } = marker.decision.centralBank;
      return {
        title: t(`bankCodes.${bank}`),
        label: t('notifications.digestDecision', {
          bank: t(`banks.${bank}`),
          time: qualifyDecisionTime(localizer, marker.decision, time),
        }),
      };
    }
    case 'funding':
      return { label: t('tradingDay.items.funding', { time }) };
  }
}

/** "Next: NYSE opens" */
export function describeNextEvent(
  { t }: Localizer,
  event: TimelineEvent,
): string {
  switch (event.kind) {
    case 'market':
      return t(`tradingDay.next.${event.boundary}`, {
        market: event.market.exchange.code,
      });
    case 'alarm':
      return t('tradingDay.next.alarm', { market: event.market.exchange.code });
    case 'overlap':
      return t('tradingDay.next.overlap', {
        overlap: t(`overlapNames.${event.overlap.id}`),
      });
    case 'decision':
      return t('tradingDay.next.decision', {
        bank: t(`bankCodes.${event.decision.centralBank.bank}`),
      });
    case 'futures':
      return t(`tradingDay.next.futures.${event.boundary}`);
    case 'funding':
      return t('tradingDay.next.funding');
  }
}
