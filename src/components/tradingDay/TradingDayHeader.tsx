import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing } from '../../theme/tokens';
import { ScreenHeader } from '../common/ScreenHeader';
import { SegmentedControl } from '../common/SegmentedControl';

export type RelativeDay = 'today' | 'tomorrow';

type Props = {
  date: CalendarDate;
  day: RelativeDay;
  onChange(day: RelativeDay): void;
};

/** Below this width the day control no longer fits beside the title. */
const MIN_INLINE_WIDTH = 385;

export function TradingDayHeader({ date, day, onChange }: Props): ReactElement {
  const { t, formatDate, getZoneName, timeZone } = useLocalizer();
  const { width, fontScale } = useWindowDimensions();
  const isInline = width / fontScale >= MIN_INLINE_WIDTH;
  const dayControl = (
    <SegmentedControl<RelativeDay>
      options={[
        { value: 'today', label: t('time.today') },
        { value: 'tomorrow', label: t('time.tomorrow') },
      ]}
      value={day}
      onChange={onChange}
    />
  );
  return (
    <>
      <ScreenHeader
        title={t('tradingDay.title')}
        subtitle={t('tradingDay.subtitle', {
          date: formatDate(date),
          zone: getZoneName(timeZone),
        })}
        trailing={isInline && dayControl}
      />
      {!isInline && <View style={styles.controlRow}>{dayControl}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  controlRow: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
