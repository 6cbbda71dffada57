import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import { PromptSheet } from '../common/PromptSheet';

type Props = { isVisible: boolean; onClose(): void };

export function LiveCountdownRefusal({
  isVisible,
  onClose,
}: Props): ReactElement {
  const { t } = useLocalizer();
  const { liveCountdown, notifications } = useServices();
  return (
    <PromptSheet
      isVisible={isVisible}
      icon={TimerOff}
      title={t('liveCountdown.refusedTitle')}
      body={
        liveCountdown.needsNotificationPermission
          ? t('liveCountdown.refusedNotifications')
          : t('liveCountdown.refusedLiveActivities')
      }
      confirmLabel={t('permission.openSettings')}
      onConfirm={() => {
        onClose();
        notifications.openSystemSettings('notifications');
      }}
      cancelLabel={t('permission.notNow')}
      onCancel={onClose}
    />
  );
}
