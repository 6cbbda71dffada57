import { Linking, Platform } from 'react-native';
import { decideEntitlement } from '../../domain/entitlement/decideEntitlement';
import type { Entitlement, PlanId } from '../../domain/entitlement/entitlement';
import { PLAN_IDS, type Plan } from '../../domain/entitlement/plans';
import NativeBilling from '../../specs/NativeBilling';
import {
  BillingError,
  type BillingService,
  type PurchaseOutcome,
} from '../BillingService';

const PRODUCT_IDS: Record<PlanId, string> = {
  monthly: 'com.bellhour.pro.monthly',
  yearly: 'com.bellhour.pro.yearly',
  lifetime: 'com.bellhour.pro.lifetime',
};

const APP_STORE_SUBSCRIPTIONS_URL =
  'https://apps.apple.com/account/subscriptions';
const GOOGLE_PLAY_SUBSCRIPTIONS_URL =
  'https://play.google.com/store/account/subscriptions';

function throwBillingError(error: Error & { code?: string }): never {
  throw new BillingError(
    error.code === 'unreachable' ? 'unreachable' : 'refused',
    error.message,
  );
}

async function getPlans(): Promise<Plan[]> {
  const products = await NativeBilling.getProducts(
    [PRODUCT_IDS.monthly, PRODUCT_IDS.yearly],
    [PRODUCT_IDS.lifetime],
  ).catch(throwBillingError);
  return PLAN_IDS.flatMap(id =>
    products
      .filter(product => product.productId === PRODUCT_IDS[id])
      .map(({ displayPrice, price, currencyCode }) => ({
        id,
        displayPrice,
        price,
        currencyCode,
      })),
  );
}

async function getEntitlement(): Promise<Entitlement> {
  const storePurchases =
    await NativeBilling.getPurchases().catch(throwBillingError);
  const activePurchases = PLAN_IDS.flatMap(planId =>
    storePurchases
      .filter(
        ({ productId, state }) =>
          productId === PRODUCT_IDS[planId] && state === 'purchased',
      )
      .map(purchase => ({ ...purchase, planId })),
  );
  // Not awaited: a slow or failed acknowledgement must not withhold Pro, and
  // the next call repeats it. Google Play refunds after three days without one.
  Promise.allSettled(
    activePurchases
      .filter(purchase => !purchase.isAcknowledged)
      .map(purchase =>
        NativeBilling.acknowledgePurchase(purchase.purchaseToken),
      ),
  );
  return decideEntitlement(activePurchases);
}

export function createNativeBillingService(): BillingService {
  return {
    getPlans,
    getEntitlement,
    async purchase(planId) {
      const outcome = await NativeBilling.purchase(PRODUCT_IDS[planId]).catch(
        throwBillingError,
      );
      return outcome as PurchaseOutcome;
    },
    async restore() {
      const isCompleted =
        await NativeBilling.syncPurchases().catch(throwBillingError);
      return isCompleted ? 'completed' : 'cancelled';
    },
    async openSubscriptionPage() {
      await Linking.openURL(
        Platform.OS === 'ios'
          ? APP_STORE_SUBSCRIPTIONS_URL
          : GOOGLE_PLAY_SUBSCRIPTIONS_URL,
      ).catch(throwBillingError);
    },
    subscribe(listener) {
      const subscription = NativeBilling.onPurchasesChanged(listener);
      return () => subscription.remove();
    },
  };
}
