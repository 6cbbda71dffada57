import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AlarmSummary } from '../../domain/alarms/summarizeAlarms';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { describeAlarm, describeAlarmDays } from '../../i18n/describeAlarm';
import { deleteAlarm, saveAlarm } from '../../store/userData/edits';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Flag } from '../common/Flag';
import { ToggleTrack } from '../common/ToggleTrack';
import { Touchable } from '../common/Touchable';

type Props = {
  summary: AlarmSummary;
  nowMs: number;
  /** Keeps the touch that ends a swipe from also pressing the card. */
  ignoresPresses?: boolean;
};

const INACTIVE_STATE_KEYS = {
  off: 'common.off',
  suspended: 'alarms.suspended',
  unavailable: 'alarms.unavailable',
} as const;

export function AlarmCard({
  summary: { alarm, state, market, nextFireAtMs },
  nowMs,
  ignoresPresses,
}: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, formatTime, formatRelativeDay } = localizer;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOn = alarm.enabled && state !== 'suspended';
  const time =
    nextFireAtMs === undefined ? undefined : formatTime(nextFireAtMs);
  const stateText =
    state === 'active'
      ? formatRelativeDay(nextFireAtMs ?? nowMs, nowMs)
      : t(INACTIVE_STATE_KEYS[state]);
  // Separate texts, so that a line breaks before the days and not inside them.
  const descriptionParts = [
    `${describeAlarm(localizer, alarm, market)} · `,
    describeAlarmDays(localizer, alarm.days),
  ];
  const description = descriptionParts.join('');
  const textColor = state === 'active' ? 'textPrimary' : 'textSecondary';

  function openEditor(): void {
    navigation.navigate('AlarmEditor', { alarmId: alarm.id });
  }

  function toggleAlarm(): void {
    if (state === 'suspended') {
      navigation.navigate('Paywall', { reason: 'alarmLimit' });
    } else {
      dispatch(saveAlarm({ ...alarm, enabled: !alarm.enabled }));
    }
  }

  return (
    <Card style={styles.card}>
      <Touchable
        label={[time, stateText, description]
          .filter(Boolean)
          .join(t('common.listSeparator'))}
        onPress={ignoresPresses ? undefined : openEditor}
        accessibilityActions={[{ name: 'delete', label: t('alarms.delete') }]}
        onAccessibilityAction={() => dispatch(deleteAlarm(alarm))}
        style={styles.details}
      >
        <View style={styles.timeLine}>
          {time !== undefined && (
            <AppText
              variant="figure"
              color={textColor}
              isTabular
              maxFontSizeMultiplier={1.5}
            >
              {time}
            </AppText>
          )}
          <AppText
            variant="caption"
            color={
              state === 'suspended' || state === 'unavailable'
                ? 'lunch'
                : 'textSecondary'
            }
          >
            {stateText}
          </AppText>
        </View>
        <View style={styles.descriptionLine}>
          <Flag country={market?.exchange.country} size={18} />
          <View style={styles.description}>
            {descriptionParts.map(part => (
              <AppText key={part} variant="captionMedium" color={textColor}>
                {part}
              </AppText>
            ))}
          </View>
        </View>
      </Touchable>
      <Touchable
        role="switch"
        label={description}
        aria-checked={isOn}
        onPress={ignoresPresses ? undefined : toggleAlarm}
        style={styles.toggle}
      >
        <ToggleTrack isOn={isOn} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  details: {
    flex: 1,
    gap: spacing.xs,
    paddingLeft: 14,
    paddingVertical: spacing.md,
  },
  timeLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  descriptionLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  description: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  toggle: {
    justifyContent: 'center',
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
});
