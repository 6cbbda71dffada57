import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { manageSubscription } from '../../store/entitlement/purchases';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { useRestore } from '../../hooks/useRestore';
import { BusyRow } from './BusyRow';

export function PurchasesSection(): ReactElement {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const restore = useRestore();
  return (
    <>
      <SectionHeader title={t('settings.purchases')} />
      <RowGroup>
        <BusyRow
          icon={RotateCcw}
          title={restore.label}
          isBusy={restore.isRestoring}
          onPress={restore.startRestore}
        />
        {/* For every tier: a subscription can be on hold, or renew beside lifetime. */}
        <ListRow
          icon={CreditCard}
          title={t('billing.manage')}
          trailing={
            <Icon icon={ExternalLink} color="textSecondary" size={16} />
          }
          onPress={() => dispatch(manageSubscription())}
        />
      </RowGroup>
    </>
  );
}
