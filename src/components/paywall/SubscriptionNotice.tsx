import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { PlanId } from '../../domain/entitlement/entitlement';
import { useLocalizer } from '../../hooks/useLocalizer';
import { Banner } from '../common/Banner';

type Props = { newPlanId: PlanId };

/** Tells a subscriber what `newPlanId` does to the present subscription. */
export function SubscriptionNotice({ newPlanId }: Props): ReactElement {
  const { t } = useLocalizer();
  return newPlanId === 'lifetime' ? (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      message={t('paywall.keepsRenewing')}
    />
  ) : (
    <Banner
      tone="info"
      icon={Info}
      message={t('paywall.replacesSubscription')}
    />
  );
}
