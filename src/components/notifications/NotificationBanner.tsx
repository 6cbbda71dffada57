import BellOff from 'lucide-react-native/icons/bell-off';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import {
  replanNotifications,
  requestNotificationPermission,
} from '../../store/notifications/replanNotifications';
import { Banner } from '../common/Banner';

/** Names the most serious reason why notifications may not ring, if there is one. */
export function NotificationBanner(): ReactElement | null {
  const { t } = useLocalizer();
  const { notifications } = useServices();
  const dispatch = useAppDispatch();
  const { permissions, hasFailed } = useAppSelector(
    state => state.notifications,
  );

  if (permissions && permissions.status !== 'granted') {
    // iOS has no settings page for notifications until the app has asked.
    const action =
      permissions.status === 'undetermined'
        ? {
            label: t('permission.allowShort'),
            onPress: () => dispatch(requestNotificationPermission()),
          }
        : {
            label: t('permission.openSettings'),
            onPress: () => notifications.openSystemSettings('notifications'),
          };
    return (
      <Banner
        tone="danger"
        icon={BellOff}
        message={t('permission.denied')}
        action={action}
      />
    );
  }
  if (hasFailed) {
    const action = {
      label: t('common.retry'),
      onPress: () => dispatch(replanNotifications()),
    };
    return (
      <Banner
        tone="danger"
        icon={TriangleAlert}
        message={t('permission.scheduleFailed')}
        action={action}
      />
    );
  }
  if (permissions && !permissions.canScheduleExactly) {
    const action = {
      label: t('permission.openSettings'),
      onPress: () => notifications.openSystemSettings('exactAlarms'),
    };
    return (
      <Banner
        tone="warning"
        icon={ClockAlert}
        message={t('permission.inexact')}
        action={action}
      />
    );
  }
  return null;
}
