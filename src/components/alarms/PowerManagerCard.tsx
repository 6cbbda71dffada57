import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';

export function PowerManagerCard(): ReactElement | null {
  const { t } = useLocalizer();
  const { notifications } = useServices();
  const permissions = useAppSelector(state => state.notifications.permissions);
  if (!permissions?.hasPowerManager) {
    return null;
  }
  return (
    <Card>
      <ListRow
        icon={BatteryWarning}
        title={t('alarms.powerTitle')}
        subtitle={t('alarms.powerBody')}
        onPress={() => notifications.openSystemSettings('powerManager')}
      />
    </Card>
  );
}
