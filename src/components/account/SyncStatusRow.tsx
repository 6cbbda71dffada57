import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { getZonedDate } from '../../domain/time/zonedTime';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useCurrentMinuteMs } from '../../hooks/useClock';
import { useLocalizer } from '../../hooks/useLocalizer';
import {
  selectQueuedCount,
  selectSyncStatus,
  type SyncStatus,
} from '../../store/sync/selectSyncStatus';
import { syncNow } from '../../store/sync/syncNow';
import type { ColorName } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeContext';
import { IconBadge } from '../common/IconBadge';
import { RoundButton } from '../common/RoundButton';
import { ListRow } from '../common/ListRow';
import { TintedLabel } from '../common/TintedLabel';

const BADGES: Record<SyncStatus, { icon: LucideIcon; color: ColorName }> = {
  syncing: { icon: Cloud, color: 'accent' },
  synced: { icon: CloudCheck, color: 'open' },
  paused: { icon: CloudOff, color: 'textSecondary' },
  queued: { icon: CloudOff, color: 'lunch' },
  offline: { icon: CloudOff, color: 'lunch' },
  failed: { icon: CloudAlert, color: 'danger' },
  accountFull: { icon: CloudAlert, color: 'danger' },
  refused: { icon: CloudAlert, color: 'danger' },
};

type Props = { email: string };

export function SyncStatusRow({ email }: Props): ReactElement {
  const { t, formatDayTime, timeZone } = useLocalizer();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSyncStatus);
  const count = useAppSelector(selectQueuedCount);
  const syncedAtMs = useAppSelector(state => state.account.lastSyncedAtMs);
  const nowMs = useCurrentMinuteMs();

  const time = formatDayTime(
    syncedAtMs ?? nowMs,
    getZonedDate(nowMs, timeZone),
  );
  const rowProps = {
    leading: <IconBadge {...BADGES[status]} />,
    title: email,
    subtitle: t(`syncStatus.${status}`, { count, time }),
  };
  if (status === 'paused') {
    return (
      <ListRow
        {...rowProps}
        trailing={<TintedLabel label={t('common.pro')} color="accent" />}
        onPress={() => navigation.navigate('Paywall', { reason: 'sync' })}
      />
    );
  }
  const trailing =
    status === 'syncing' ? (
      <ActivityIndicator
        aria-hidden
        color={colors.accent}
        style={styles.spinner}
      />
    ) : (
      <RoundButton
        icon={RefreshCw}
        label={t('account.syncNow')}
        onPress={() => dispatch(syncNow())}
      />
    );
  return <ListRow {...rowProps} trailing={trailing} />;
}

const styles = StyleSheet.create({
  // The size of the button, so that the row does not shift.
  spinner: { width: 38, height: 38 },
});
