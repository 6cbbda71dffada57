import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getCurrentTradingDay,
  listSessionRows,
} from '../../domain/markets/sessionRows';
import type {
  ExchangeMarket,
  Phase,
  SessionInterval,
} from '../../domain/schedule/types';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { getZonedDate, listZonedDates } from '../../domain/time/zonedTime';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Dot } from '../common/Dot';
import { RowGroup } from '../common/RowGroup';

type Props = { market: ExchangeMarket; nowMs: number };

type CellProps = {
  session: SessionInterval;
  tradingDate: CalendarDate;
  timeZone: string;
  isEmphasized?: boolean;
};

/** Names the days of a session that does not lie within its trading date. */
function TimeCell({
  session,
  tradingDate,
  timeZone,
  isEmphasized,
}: CellProps): ReactElement {
  const { formatTime, formatDate } = useLocalizer();
  const textStyle = useIsCompact() ? styles.compactText : styles.text;
  const dates = listZonedDates(session, timeZone);
  // Two texts, so that a 12-hour range wraps after its dash and nowhere else.
  const rangeParts = [
    `${formatTime(session.startMs, timeZone)}–`,
    formatTime(session.endMs, timeZone),
  ];
  return (
    <View style={styles.time}>
      <View style={styles.range}>
        {rangeParts.map(part => (
          <AppText
            key={part}
            variant={isEmphasized ? 'bodyMedium' : 'body'}
            color={isEmphasized ? 'textPrimary' : 'textSecondary'}
            isTabular
            style={textStyle}
          >
            {part}
          </AppText>
        ))}
      </View>
      {dates.some(date => date !== tradingDate) && (
        <AppText variant="label" color="textSecondary" align="right">
          {dates.map(date => formatDate(date, 'weekday')).join('–')}
        </AppText>
      )}
    </View>
  );
}

export function SessionTable({ market, nowMs }: Props): ReactElement {
  const { t, formatDate, getCityName, timeZone } = useLocalizer();
  const textStyle = useIsCompact() ? styles.compactText : styles.text;
  const day = getCurrentTradingDay(market, nowMs);
  const phaseNames: Partial<Record<Phase, string>> = {
    open: t('marketDetail.regular'),
    lunch: t('marketDetail.lunchBreak'),
  };
  return (
    <RowGroup>
      <View accessible style={styles.row}>
        <AppText variant="label" color="textSecondary" style={styles.name}>
          {day.date === getZonedDate(nowMs, timeZone)
            ? t('time.today')
            : formatDate(day.date)}
        </AppText>
        <AppText
          variant="label"
          color="textSecondary"
          align="right"
          style={styles.time}
        >
          {getCityName(market.exchange.city)}
        </AppText>
        <AppText
          variant="label"
          color="textSecondary"
          align="right"
          style={styles.time}
        >
          {t('common.yourTime')}
        </AppText>
      </View>
      {listSessionRows(day).map(session => (
        <View key={session.startMs} accessible style={styles.row}>
          <View style={styles.name}>
            <Dot color={session.status} />
            <AppText variant="bodyMedium" style={textStyle}>
              {phaseNames[session.phase] ?? t(`phases.${session.phase}`)}
            </AppText>
          </View>
          <TimeCell
            session={session}
            tradingDate={day.date}
            timeZone={market.tz}
          />
          <TimeCell
            session={session}
            tradingDate={day.date}
            timeZone={timeZone}
            isEmphasized
          />
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
  },
  name: { flex: 1.1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  time: { flex: 1 },
  range: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  text: { flexShrink: 1, fontSize: 13 },
  compactText: { flexShrink: 1, fontSize: 12 },
});
