import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import type { AlarmSummary } from '../../domain/alarms/summarizeAlarms';
import { FREE_ALARM_LIMIT } from '../../domain/entitlement/freeLimits';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { selectCanAddAlarm } from '../../store/selectors';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';

type Props = { summaries: AlarmSummary[] };

export function FreeLimitCard({ summaries }: Props): ReactElement | null {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const canAddAlarm = useAppSelector(selectCanAddAlarm);
  if (canAddAlarm) {
    return null;
  }
  const suspendedCount = summaries.filter(
    ({ state }) => state === 'suspended',
  ).length;
  const title =
    suspendedCount > 0
      ? t('alarms.suspendedCount', { count: suspendedCount })
      : t('alarms.freeUsed', { limit: FREE_ALARM_LIMIT });
  return (
    <Card isHighlighted>
      <ListRow
        icon={Crown}
        title={title}
        subtitle={t('alarms.upgrade')}
        onPress={() => navigation.navigate('Paywall', { reason: 'alarmLimit' })}
      />
    </Card>
  );
}
