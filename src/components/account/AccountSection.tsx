import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { selectIsPro } from '../../store/selectors';
import { signOut } from '../../store/sync/signOut';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { TintedLabel } from '../common/TintedLabel';
import { DeleteAccountRow } from './DeleteAccountRow';
import { SessionExpiredBanner } from './SessionExpiredBanner';
import { SyncStatusRow } from './SyncStatusRow';

function SignInRow(): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const isPro = useAppSelector(selectIsPro);
  return (
    <ListRow
      icon={RefreshCw}
      title={t('signIn.emailTitle')}
      subtitle={t('account.signInHint')}
      trailing={
        isPro ? undefined : (
          <TintedLabel label={t('common.pro')} color="accent" />
        )
      }
      onPress={() =>
        isPro
          ? navigation.navigate('SignIn')
          : navigation.navigate('Paywall', { reason: 'sync' })
      }
    />
  );
}

export function AccountSection(): ReactElement {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const session = useAppSelector(state => state.account.session);
  const email = session?.isExpired === false ? session.email : undefined;
  return (
    <>
      <SectionHeader title={t('account.title')} />
      <SessionExpiredBanner />
      <RowGroup>
        {!session && <SignInRow />}
        {email && <SyncStatusRow email={email} />}
        {session && (
          <ListRow
            icon={LogOut}
            title={t('account.signOut')}
            subtitle={t('account.signOutHint')}
            trailing={null}
            onPress={() => dispatch(signOut())}
          />
        )}
        {email && <DeleteAccountRow email={email} />}
      </RowGroup>
    </>
  );
}
