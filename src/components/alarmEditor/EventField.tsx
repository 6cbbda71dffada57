import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getAlarmEventName,
  listAlarmEvents,
} from '../../domain/alarms/alarmEvents';
import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing } from '../../theme/tokens';
import { Chip } from '../common/Chip';
import { SectionHeader } from '../common/SectionHeader';
import type { AlarmFieldProps } from './types';

export function EventField({
  draft,
  market,
  onChange,
}: AlarmFieldProps): ReactElement | null {
  const { t } = useLocalizer();
  if (!market) {
    return null;
  }
  const events = listAlarmEvents(market);
  return (
    <>
      <SectionHeader title={t('editor.event')} />
      <View
        role="radiogroup"
        aria-label={t('editor.event')}
        style={styles.grid}
      >
        {events.map(event => (
          <Chip
            key={event}
            shape="box"
            label={t(`events.${getAlarmEventName(market, event)}`)}
            isSelected={event === draft.event}
            onPress={() => onChange({ ...draft, event })}
            style={events.length === 4 ? styles.half : styles.third}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  half: { flexGrow: 1, flexBasis: '45%', paddingHorizontal: spacing.xs },
  third: { flexGrow: 1, flexBasis: '31%', paddingHorizontal: spacing.xs },
});
