import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Crown from 'lucide-react-native/icons/crown';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState, type ReactElement } from 'react';
import { BenefitList } from '../../components/paywall/BenefitList';
import { ManageSubscriptionButton } from '../../components/paywall/ManageSubscriptionButton';
import { PaywallOffer } from '../../components/paywall/PaywallOffer';
import { PaywallResult } from '../../components/paywall/PaywallResult';
import { SubscriptionNotice } from '../../components/paywall/SubscriptionNotice';
import { usePurchase } from '../../hooks/usePurchase';
import { isSubscription } from '../../domain/entitlement/plans';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { RootParams } from '../../navigation/types';

type Props = NativeStackScreenProps<RootParams, 'Paywall'>;

export function PaywallScreen({ route }: Props): ReactElement {
  const { t } = useLocalizer();
  const purchase = usePurchase();
  const { tier, source } = useAppSelector(state => state.entitlement);
  const [initialSource] = useState(source);
  // A restore or a late approval changes `source` without a `purchased` status;
  // a change of subscription is `purchased` before `source` changes.
  const hasSucceeded =
    tier === 'pro' &&
    (source !== initialSource || purchase.status === 'purchased');

  if (hasSucceeded) {
    return (
      <PaywallResult
        icon={Crown}
        title={t('paywall.successTitle')}
        body={t('paywall.successBody')}
      >
        <BenefitList isUnlocked />
        {source === 'lifetime' && isSubscription(initialSource) && (
          <>
            <SubscriptionNotice newPlanId="lifetime" />
            <ManageSubscriptionButton />
          </>
        )}
      </PaywallResult>
    );
  }
  if (purchase.status === 'pending') {
    return (
      <PaywallResult
        icon={Hourglass}
        title={t('paywall.pendingTitle')}
        body={t('paywall.pendingBody')}
      />
    );
  }
  if (source === 'lifetime') {
    return (
      <PaywallResult
        icon={Crown}
        title={t('billing.proName')}
        body={t('paywall.owned.lifetime')}
      >
        <BenefitList isUnlocked />
      </PaywallResult>
    );
  }
  return <PaywallOffer reason={route.params.reason} purchase={purchase} />;
}
