import {
  FREE_ENTITLEMENT,
  type PlanId,
} from '../../domain/entitlement/entitlement';
import type { Plan } from '../../domain/entitlement/plans';
import type {
  BillingFailure,
  PurchaseOutcome,
} from '../../services/BillingService';
import { toastShown } from '../toastSlice';
import type { AppThunk } from '../types';
import { applyBillingTimeout, getBillingFailure } from './billingFailures';
import { entitlementReceived } from './entitlementSlice';
import { loadEntitlement } from './refreshEntitlement';

export type PurchaseResult = PurchaseOutcome | BillingFailure;

type RestoreOutcome = 'restored' | 'nothingFound' | 'cancelled';

export function loadPlans(): AppThunk<Promise<Plan[] | BillingFailure>> {
  return (_dispatch, _getState, { services }) =>
    applyBillingTimeout(services.billing.getPlans()).catch(getBillingFailure);
}

/** The store has confirmed payment, so a failed or lagging query still grants Pro. */
function grantPurchase(planId: PlanId): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services, queues }) =>
    queues.billing(async () => {
      const reported = await applyBillingTimeout(
        services.billing.getEntitlement(),
      ).catch(() => FREE_ENTITLEMENT);
      dispatch(
        entitlementReceived(
          reported.tier === 'pro' ? reported : { tier: 'pro', source: planId },
        ),
      );
    });
}

/** Has no timeout, since the user can stay in the payment sheet for minutes. */
export function purchasePlan(
  planId: PlanId,
): AppThunk<Promise<PurchaseResult>> {
  return async (dispatch, _getState, { services }) => {
    const result = await services.billing
      .purchase(planId)
      .catch(getBillingFailure);
    if (result === 'purchased') {
      await dispatch(grantPurchase(planId));
    }
    return result;
  };
}

function restoreEntitlement(): AppThunk<Promise<RestoreOutcome>> {
  return async (dispatch, _getState, { services }) => {
    if ((await services.billing.restore()) === 'cancelled') {
      return 'cancelled';
    }
    const { tier } = await dispatch(loadEntitlement());
    return tier === 'pro' ? 'restored' : 'nothingFound';
  };
}

/** Reports its result in a toast. A restore that outlasts the timeout still applies. */
export function restorePurchases(): AppThunk<Promise<void>> {
  return async dispatch => {
    const result = await applyBillingTimeout(
      dispatch(restoreEntitlement()),
    ).catch(getBillingFailure);
    dispatch(toastShown({ messageKey: `billing.restoreResults.${result}` }));
  };
}

export function manageSubscription(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await services.billing
      .openSubscriptionPage()
      .catch(() =>
        dispatch(toastShown({ messageKey: 'billing.manageFailed' })),
      );
  };
}
