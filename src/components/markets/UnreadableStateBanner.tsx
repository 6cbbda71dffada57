import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { unreadableStateAcknowledged } from '../../store/preferencesSlice';
import { Banner } from '../common/Banner';

export function UnreadableStateBanner(): ReactElement | null {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const { hasUnreadableState } = useAppSelector(state => state.preferences);
  if (!hasUnreadableState) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon={TriangleAlert}
      message={t('errors.unreadableState')}
      action={{
        label: t('common.close'),
        onPress: () => dispatch(unreadableStateAcknowledged()),
      }}
    />
  );
}
