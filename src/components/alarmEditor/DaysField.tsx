import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toggleDraftDay } from '../../domain/alarms/alarmDraft';
import { WEEKDAYS } from '../../domain/time/calendarDate';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { SectionHeader } from '../common/SectionHeader';
import type { AlarmFieldProps } from './types';

export function DaysField({
  draft,
  market,
  onChange,
}: AlarmFieldProps): ReactElement {
  const { t, formatWeekday, getCityName } = useLocalizer();
  const error = draft.days.length === 0 ? t('editor.noDays') : undefined;
  useAnnouncement(error);
  return (
    <>
      <SectionHeader
        title={t('editor.days')}
        detail={
          market &&
          t('editor.daysHint', { city: getCityName(market.exchange.city) })
        }
      />
      <View style={styles.days}>
        {WEEKDAYS.map(weekday => (
          <Chip
            key={weekday}
            role="checkbox"
            shape="box"
            label={formatWeekday(weekday)}
            spokenLabel={formatWeekday(weekday, 'weekdayLong')}
            isSelected={draft.days.includes(weekday)}
            onPress={() => onChange(toggleDraftDay(draft, weekday))}
            style={styles.day}
          />
        ))}
      </View>
      {error !== undefined && (
        <AppText role="alert" variant="captionMedium" color="danger">
          {error}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  day: { flexGrow: 1, minWidth: '18%', paddingHorizontal: spacing.xs },
});
