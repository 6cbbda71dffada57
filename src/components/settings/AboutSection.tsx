import { useNavigation } from '@react-navigation/native';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import { selectBundle } from '../../store/schedule/scheduleSlice';
import { updateBundle } from '../../store/schedule/updateBundle';
import { toastShown } from '../../store/toastSlice';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { BusyRow } from './BusyRow';

export function AboutSection(): ReactElement {
  const { t, formatInstantDate } = useLocalizer();
  const { appVersion } = useServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { version, generatedAt } = useAppSelector(selectBundle);
  const [isUpdating, setIsUpdating] = useState(false);

  async function updateSchedule(): Promise<void> {
    setIsUpdating(true);
    const result = await dispatch(updateBundle());
    setIsUpdating(false);
    dispatch(toastShown({ messageKey: `markets.${result}` }));
  }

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
          onPress={updateSchedule}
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
