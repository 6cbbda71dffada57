import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { manageSubscription } from '../../store/entitlement/purchases';
import { Button } from '../common/Button';

export function ManageSubscriptionButton(): ReactElement {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  return (
    <Button
      label={t('billing.manage')}
      variant="secondary"
      icon={ExternalLink}
      onPress={() => dispatch(manageSubscription())}
    />
  );
}
