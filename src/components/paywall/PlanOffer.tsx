import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Plan } from '../../domain/entitlement/plans';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { BillingFailure } from '../../services/BillingService';
import { loadPlans } from '../../store/entitlement/purchases';
import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { PlanPicker } from './PlanPicker';
import type { PurchaseState } from '../../hooks/usePurchase';

const FAILURE_ICONS = {
  timeout: Hourglass,
  unreachable: CloudOff,
  refused: CircleAlert,
};

type Props = { purchase: PurchaseState };

/** Loads the store's plans and offers those that the user does not have. */
export function PlanOffer({ purchase }: Props): ReactElement {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const source = useAppSelector(state => state.entitlement.source);
  const [result, setResult] = useState<Plan[] | BillingFailure>();

  const reloadPlans = useCallback(() => {
    setResult(undefined);
    dispatch(loadPlans()).then(setResult);
  }, [dispatch]);
  useEffect(reloadPlans, [reloadPlans]);

  if (result === undefined) {
    return (
      <Card style={styles.loading}>
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
        <AppText color="textSecondary" align="center">
          {t('paywall.loading')}
        </AppText>
      </Card>
    );
  }

  const allPlans = Array.isArray(result) ? result : [];
  const plans = allPlans.filter(plan => plan.id !== source);
  if (plans.length > 0) {
    return <PlanPicker plans={plans} allPlans={allPlans} purchase={purchase} />;
  }

  const failure = Array.isArray(result) ? 'refused' : result;
  return (
    <Card>
      <EmptyState
        icon={FAILURE_ICONS[failure]}
        title={t(`paywall.loadFailures.${failure}.title`)}
        body={t(`paywall.loadFailures.${failure}.body`)}
      >
        <Button label={t('common.retry')} onPress={reloadPlans} />
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  loading: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    // About the height of the plans, so that little moves when they arrive.
    minHeight: 296,
    padding: spacing.lg,
  },
});
