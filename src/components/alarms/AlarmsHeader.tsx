import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import type { AlarmSummary } from '../../domain/alarms/summarizeAlarms';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useOpenNewAlarm } from '../../hooks/useOpenNewAlarm';
import { RoundButton } from '../common/RoundButton';
import { ScreenHeader } from '../common/ScreenHeader';

type Props = { summaries: AlarmSummary[]; nowMs: number };

export function AlarmsHeader({ summaries, nowMs }: Props): ReactElement {
  const { t, formatDuration } = useLocalizer();
  const openNewAlarm = useOpenNewAlarm();
  const permissions = useAppSelector(state => state.notifications.permissions);

  function getSubtitle(): string {
    if (permissions && permissions.status !== 'granted') {
      return t('alarms.notificationsOff');
    }
    const nextFireAtMs = summaries.find(
      ({ state }) => state === 'active',
    )?.nextFireAtMs;
    return nextFireAtMs === undefined
      ? t('alarms.allOff')
      : t('alarms.nextIn', { duration: formatDuration(nextFireAtMs - nowMs) });
  }

  return (
    <ScreenHeader
      title={t('tabs.alarms')}
      subtitle={summaries.length > 0 ? getSubtitle() : undefined}
      trailing={
        <RoundButton
          icon={Plus}
          variant="primary"
          label={t('alarms.add')}
          onPress={() => openNewAlarm()}
        />
      }
    />
  );
}
