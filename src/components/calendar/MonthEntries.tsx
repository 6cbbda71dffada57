import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CalendarViewState } from '../../hooks/useCalendarView';
import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { TextButton } from '../common/TextButton';
import { EntryList } from './EntryList';

type Props = { view: CalendarViewState };

/** The entries of the month or of its selected date, or why there are none. */
export function MonthEntries({ view }: Props): ReactElement {
  const { t, formatDate } = useLocalizer();
  const { selectedDate, unpublishedSources } = view;
  const entries = view.entries.filter(
    ({ date }) => selectedDate === undefined || date === selectedDate,
  );
  const unpublishedNames = [
    ...unpublishedSources.markets.map(({ exchange }) => exchange.code),
    ...unpublishedSources.centralBanks.map(({ bank }) =>
      t(`bankCodes.${bank}`),
    ),
  ];
  const coverageMessage =
    unpublishedNames.length > 0 &&
    t('calendar.unpublished', {
      names: unpublishedNames.join(t('common.listSeparator')),
    });

  function renderEntries(): ReactElement {
    if (entries.length > 0) {
      return (
        <>
          {coverageMessage && (
            <Banner
              tone="info"
              icon={CalendarClock}
              message={coverageMessage}
            />
          )}
          <EntryList entries={entries} highlightedKey={view.highlightedKey} />
        </>
      );
    }
    if (coverageMessage) {
      return (
        <EmptyState
          icon={CalendarClock}
          title={t('calendar.unpublishedTitle')}
          body={coverageMessage}
        />
      );
    }
    return (
      <EmptyState
        icon={CalendarCheck}
        title={t(
          selectedDate ? 'calendar.emptyDayTitle' : 'calendar.emptyMonthTitle',
        )}
        body={t('calendar.emptyBody')}
      >
        {view.filter.kind !== 'all' && (
          <Button
            variant="secondary"
            label={t('calendar.showAll')}
            onPress={() => view.setFilter({ kind: 'all' })}
          />
        )}
      </EmptyState>
    );
  }

  return (
    <>
      {selectedDate && (
        <View style={styles.dayHeader}>
          <AppText role="heading" variant="heading">
            {formatDate(selectedDate)}
          </AppText>
          <TextButton
            label={t('calendar.wholeMonth')}
            onPress={() => view.selectDate(undefined)}
          />
        </View>
      )}
      {renderEntries()}
    </>
  );
}

const styles = StyleSheet.create({
  dayHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginVertical: -spacing.sm,
  },
});
