import type { Entitlement, PlanId } from '../domain/entitlement/entitlement';
import type { Plan } from '../domain/entitlement/plans';
import type { Unsubscribe } from './Unsubscribe';

export type BillingFailure = 'unreachable' | 'refused' | 'timeout';

export class BillingError extends Error {
  constructor(
    readonly failure: BillingFailure,
    message: string,
  ) {
    super(message);
  }
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/**
 * The app store's own billing. A failed call rejects with a `BillingError`.
 * No call has a timeout of its own.
 */
export interface BillingService {
  /** The plans that the store sells, in the order of `PLAN_IDS`. */
  getPlans(): Promise<Plan[]>;
  /** Opens the store's payment sheet. */
  purchase(planId: PlanId): Promise<PurchaseOutcome>;
  /** Reloads the store account's purchases, which can prompt for credentials. */
  restore(): Promise<'completed' | 'cancelled'>;
  getEntitlement(): Promise<Entitlement>;
  /** Opens the store's own page for changing or cancelling a subscription. */
  openSubscriptionPage(): Promise<void>;
  /** Calls `listener` on a renewal, refund, approval or purchase made elsewhere. */
  subscribe(listener: () => void): Unsubscribe;
}
