import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useLocalizer } from '../../hooks/useLocalizer';
import { Banner } from '../common/Banner';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { PurchaseStatus } from '../../hooks/usePurchase';

type Props = { status: PurchaseStatus };

/** Says why the last purchase did not go through. */
export function PurchaseNotice({ status }: Props): ReactElement | null {
  const { t } = useLocalizer();
  const hasFailed = status === 'refused' || status === 'unreachable';
  const message =
    hasFailed || status === 'cancelled'
      ? t(`paywall.purchaseFailures.${status}`)
      : undefined;
  useAnnouncement(message);
  return message === undefined ? null : (
    <Banner
      tone={hasFailed ? 'danger' : 'info'}
      icon={hasFailed ? CircleAlert : Info}
      message={message}
    />
  );
}
