import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { Banner } from '../common/Banner';

/** Its sign-in needs no Pro, since deleting the account needs a session. */
export function SessionExpiredBanner(): ReactElement | null {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const isExpired = useAppSelector(state => state.account.session?.isExpired);
  return isExpired ? (
    <Banner
      tone="warning"
      icon={CloudAlert}
      message={t('account.expired')}
      action={{
        label: t('signIn.submit'),
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  ) : null;
}
