import {
  FREE_ENTITLEMENT,
  type Entitlement,
  type PlanId,
} from '../../src/domain/entitlement/entitlement';
import { isSubscription, type Plan } from '../../src/domain/entitlement/plans';
import {
  BillingError,
  type BillingService,
  type PurchaseOutcome,
} from '../../src/services/BillingService';
import { Emitter } from './Emitter';

/**
 * `cancel` and `fail` apply to a purchase or a restore, `pending` to a purchase,
 * `hang` and `unreachable` to every call. `expire` ends a subscription at the
 * next `getEntitlement`.
 */
export const BILLING_OUTCOMES = [
  'succeed',
  'cancel',
  'fail',
  'pending',
  'hang',
  'unreachable',
  'expire',
] as const;

export class FakeBillingService implements BillingService {
  private readonly changes = new Emitter();
  outcome: (typeof BILLING_OUTCOMES)[number] = 'succeed';
  plans: Plan[] = [
    { id: 'yearly', displayPrice: '$19.99', price: 19.99, currencyCode: 'USD' },
    { id: 'monthly', displayPrice: '$2.99', price: 2.99, currencyCode: 'USD' },
    {
      id: 'lifetime',
      displayPrice: '$49.99',
      price: 49.99,
      currencyCode: 'USD',
    },
  ];
  /** What the store account owns. Assigning it notifies no subscriber. */
  entitlement: Entitlement = FREE_ENTITLEMENT;
  subscriptionPageOpenCount = 0;

  subscribe = this.changes.subscribe;

  get tier(): Entitlement['tier'] {
    return this.entitlement.tier;
  }

  /** `pro` gives the store account a yearly subscription; `free` expires it. */
  setTier(tier: Entitlement['tier']): void {
    this.setEntitlement(
      tier === 'pro' ? { tier, source: 'yearly' } : FREE_ENTITLEMENT,
    );
  }

  /** A renewal, refund or approval, which the store announces. */
  setEntitlement(entitlement: Entitlement): void {
    this.entitlement = entitlement;
    this.changes.emit();
  }

  async getPlans(): Promise<Plan[]> {
    await this.connectToStore();
    return this.plans;
  }

  async purchase(planId: PlanId): Promise<PurchaseOutcome> {
    if (!(await this.promptUser())) {
      return 'cancelled';
    }
    if (this.outcome === 'pending') {
      return 'pending';
    }
    this.entitlement = { tier: 'pro', source: planId };
    return 'purchased';
  }

  async restore(): Promise<'completed' | 'cancelled'> {
    return (await this.promptUser()) ? 'completed' : 'cancelled';
  }

  async getEntitlement(): Promise<Entitlement> {
    await this.connectToStore();
    if (this.outcome === 'expire' && isSubscription(this.entitlement.source)) {
      this.entitlement = FREE_ENTITLEMENT;
    }
    return this.entitlement;
  }

  async openSubscriptionPage(): Promise<void> {
    await this.connectToStore();
    this.subscriptionPageOpenCount += 1;
  }

  private async connectToStore(): Promise<void> {
    if (this.outcome === 'unreachable') {
      throw new BillingError('unreachable', 'The fake store is unreachable');
    }
    if (this.outcome === 'hang') {
      await new Promise(() => {});
    }
  }

  /** Resolves to false if the user cancels the store's sheet. */
  private async promptUser(): Promise<boolean> {
    await this.connectToStore();
    if (this.outcome === 'fail') {
      throw new BillingError('refused', 'The fake store refused the request');
    }
    return this.outcome !== 'cancel';
  }
}
