import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { FREE_ALARM_LIMIT } from '../../domain/entitlement/freeLimits';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { PaywallReason } from '../../navigation/types';
import { NavigationHeader } from '../common/NavigationHeader';
import { ScreenLayout } from '../common/ScreenLayout';
import { SectionHeader } from '../common/SectionHeader';
import { TextButton } from '../common/TextButton';
import { BenefitList } from './BenefitList';
import { LegalLinks } from './LegalLinks';
import { ManageSubscriptionButton } from './ManageSubscriptionButton';
import { PaywallHeading } from './PaywallHeading';
import { PlanOffer } from './PlanOffer';
import type { PurchaseState } from '../../hooks/usePurchase';
import { useRestore } from '../../hooks/useRestore';

type Props = { reason: PaywallReason; purchase: PurchaseState };

/** The paywall for a free user, or for a subscriber who can change plan. */
export function PaywallOffer({ reason, purchase }: Props): ReactElement {
  const { t } = useLocalizer();
  const source = useAppSelector(state => state.entitlement.source);
  const restore = useRestore();
  const isSubscriber = source !== 'none';
  const restoreButton = (
    <TextButton
      label={restore.label}
      isDisabled={restore.isRestoring || purchase.status === 'purchasing'}
      onPress={restore.startRestore}
    />
  );
  return (
    <ScreenLayout
      header={<NavigationHeader exit="close" trailing={restoreButton} />}
    >
      <PaywallHeading
        icon={Crown}
        title={t('billing.proName')}
        body={
          isSubscriber
            ? t(`paywall.owned.${source}`)
            : t(`paywall.reasons.${reason}`, { limit: FREE_ALARM_LIMIT })
        }
      />
      <BenefitList isUnlocked={isSubscriber} />
      {isSubscriber && (
        <>
          <ManageSubscriptionButton />
          <SectionHeader title={t('paywall.changePlan')} />
        </>
      )}
      <PlanOffer purchase={purchase} />
      <LegalLinks />
    </ScreenLayout>
  );
}
