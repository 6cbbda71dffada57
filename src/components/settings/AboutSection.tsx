import { useNavigation } from '@react-navigation/native';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { useBundleUpdate } from '../../hooks/useBundleUpdate';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import { selectBundle } from '../../store/schedule/scheduleSlice';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { BusyRow } from './BusyRow';

export function AboutSection(): ReactElement {
  const { t, formatInstantDate } = useLocalizer();
  const { appVersion } = useServices();
  const navigation = useNavigation();
  const { version, generatedAt } = useAppSelector(selectBundle);
  const { isUpdating, checkForUpdate } = useBundleUpdate();

  return (
    <>
      <SectionHeader title={t('settings.about')} />
      <RowGroup>
        <ListRow
          icon={ShieldCheck}
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon={FileText}
          title={t('terms.title')}
          onPress={() => navigation.navigate('Terms')}
        />
        <BusyRow
          icon={CalendarSync}
          title={t('settings.checkSchedule')}
          subtitle={t('settings.scheduleVersion', {
            version,
            date: formatInstantDate(Date.parse(generatedAt), 'long', 'UTC'),
          })}
          isBusy={isUpdating}
          onPress={checkForUpdate}
        />
        <ListRow
          icon={Info}
          title={t('settings.appVersion')}
          value={appVersion}
        />
      </RowGroup>
    </>
  );
}
