export type PlanId = 'monthly' | 'yearly' | 'lifetime';

export type Entitlement = {
  tier: 'free' | 'pro';
  source: PlanId | 'none';
  /** For display only: the tier changes on the store's word, never by date. */
  expiresAt?: string;
};

export const FREE_ENTITLEMENT: Entitlement = { tier: 'free', source: 'none' };
