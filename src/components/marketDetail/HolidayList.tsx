import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  listUpcomingHolidays,
  toHolidayEntry,
  type HolidayEntry,
} from '../../domain/schedule/holidays';
import type { ExchangeMarket } from '../../domain/schedule/types';
import { useLocalizer } from '../../hooks/useLocalizer';
import { describeHolidayHours } from '../../i18n/describeCalendarEvent';
import { getTabAction } from '../../navigation/actions';
import { layout, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { Touchable } from '../common/Touchable';

type Props = { market: ExchangeMarket; nowMs: number };

const HOLIDAY_COUNT = 5;

function HolidayRow({ entry }: { entry: HolidayEntry }): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDate, getHolidayName } = localizer;
  const navigation = useNavigation();
  const date = formatDate(entry.holiday.date);
  const name = getHolidayName(entry.holiday.name);
  const hours = [
    describeHolidayHours(localizer, entry),
    entry.holiday.projected && t('common.projected'),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable
      label={[date, name, hours].join(t('common.listSeparator'))}
      onPress={() =>
        navigation.dispatch(getTabAction('Calendar', { entryKey: entry.key }))
      }
      style={styles.row}
    >
      <AppText color="textSecondary" style={styles.date}>
        {date}
      </AppText>
      <View style={styles.details}>
        <AppText variant="bodyMedium" style={styles.name}>
          {name}
        </AppText>
        <AppText
          variant="caption"
          color={entry.kind === 'closed' ? 'textSecondary' : 'accent'}
        >
          {hours}
        </AppText>
      </View>
    </Touchable>
  );
}

export function HolidayList({ market, nowMs }: Props): ReactElement {
  const { t } = useLocalizer();
  const holidays = listUpcomingHolidays(market, nowMs, HOLIDAY_COUNT);
  return (
    <>
      <SectionHeader title={t('marketDetail.holidays')} />
      <RowGroup>
        {holidays.map(holiday => (
          <HolidayRow
            key={holiday.date}
            entry={toHolidayEntry(market, holiday)}
          />
        ))}
        {holidays.length === 0 && (
          <AppText color="textSecondary" style={styles.empty}>
            {t('marketDetail.noHolidays')}
          </AppText>
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: layout.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  date: { width: '32%', fontSize: 13 },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  empty: { padding: spacing.md },
});
