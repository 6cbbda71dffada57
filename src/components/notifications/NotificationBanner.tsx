import BellOff from 'lucide-react-native/icons/bell-off';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import type { SystemSettingsPage } from '../../services/NotificationService';
import {
  replanNotifications,
  requestNotificationPermission,
} from '../../store/notifications/replanNotifications';
import { Banner, type BannerAction } from '../common/Banner';

/** Names the most serious reason why notifications may not ring, if there is one. */
export function NotificationBanner(): ReactElement | null {
  const { t } = useLocalizer();
  const { notifications } = useServices();
  const dispatch = useAppDispatch();
  const { permissions, hasFailed } = useAppSelector(
    state => state.notifications,
  );

  function getSettingsAction(page: SystemSettingsPage): BannerAction {
    return {
      label: t('permission.openSettings'),
      onPress: () => notifications.openSystemSettings(page),
    };
  }

  if (permissions && permissions.status !== 'granted') {
    // iOS has no settings page for notifications until the app has asked.
    const action =
      permissions.status === 'undetermined'
        ? {
            label: t('permission.allowShort'),
            onPress: () => dispatch(requestNotificationPermission()),
          }
        : getSettingsAction('notifications');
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
  if (permissions?.canScheduleExactly === false) {
    return (
      <Banner
        tone="warning"
        icon={ClockAlert}
        message={t('permission.inexact')}
        action={getSettingsAction('exactAlarms')}
      />
    );
  }
  if (permissions?.canPlaySound === false) {
    return (
      <Banner
        tone="warning"
        icon={VolumeX}
        message={t('permission.silent')}
        action={getSettingsAction('notifications')}
      />
    );
  }
  return null;
}
