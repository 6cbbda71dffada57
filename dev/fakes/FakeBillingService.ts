import type { BillingService } from '../../src/services/BillingService';

export const BILLING_OUTCOMES = ['succeed'] as const;

export class FakeBillingService implements BillingService {
  outcome: (typeof BILLING_OUTCOMES)[number] = 'succeed';
  tier: 'free' | 'pro' = 'free';

  /** `pro` gives the store account a yearly subscription; `free` expires it. */
  setTier(tier: 'free' | 'pro'): void {
    this.tier = tier;
  }
}
