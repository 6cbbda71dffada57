import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlanId } from '../../domain/entitlement/entitlement';
import {
  getYearlySavingPercent,
  isSubscription,
  type Plan,
} from '../../domain/entitlement/plans';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { PlanOption } from './PlanOption';
import { PurchaseNotice } from './PurchaseNotice';
import { SubscriptionNotice } from './SubscriptionNotice';
import type { PurchaseState } from '../../hooks/usePurchase';

type Props = {
  /** The plans on offer: at least one. */
  plans: Plan[];
  /** The user's own plan too, which the yearly saving is measured against. */
  allPlans: Plan[];
  purchase: PurchaseState;
};

export function PlanPicker({ plans, allPlans, purchase }: Props): ReactElement {
  const { t } = useLocalizer();
  const source = useAppSelector(state => state.entitlement.source);
  const [selectedId, setSelectedId] = useState<PlanId>(
    source === 'yearly' ? 'lifetime' : 'yearly',
  );
  const selectedPlan = plans.find(({ id }) => id === selectedId) ?? plans[0];
  const isPurchasing = purchase.status === 'purchasing';
  return (
    <>
      <View role="radiogroup" style={styles.options}>
        {plans.map(plan => (
          <PlanOption
            key={plan.id}
            plan={plan}
            savingPercent={
              plan.id === 'yearly' ? getYearlySavingPercent(allPlans) : 0
            }
            isSelected={plan === selectedPlan}
            isDisabled={isPurchasing}
            onPress={() => setSelectedId(plan.id)}
          />
        ))}
      </View>
      {isSubscription(source) && (
        <SubscriptionNotice newPlanId={selectedPlan.id} />
      )}
      <PurchaseNotice status={purchase.status} />
      <Button
        label={
          isPurchasing
            ? t('paywall.purchasing')
            : t(`paywall.purchase.${selectedPlan.id}`, {
                price: selectedPlan.displayPrice,
              })
        }
        isBusy={isPurchasing}
        onPress={() => purchase.startPurchase(selectedPlan.id)}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {t(`paywall.renewalTerms.${selectedPlan.id}`)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
