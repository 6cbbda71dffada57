import { FREE_ENTITLEMENT, type Entitlement, type PlanId } from './entitlement';

/** A purchase that is paid for and in force. */
export type ActivePurchase = { planId: PlanId; expiresAtMs?: number };

const PLAN_PRECEDENCE: PlanId[] = ['lifetime', 'yearly', 'monthly'];

/** `expiresAtMs` plays no part: it lies in the past during a grace period. */
export function decideEntitlement(purchases: ActivePurchase[]): Entitlement {
  const [purchase] = PLAN_PRECEDENCE.flatMap(planId =>
    purchases.filter(candidate => candidate.planId === planId),
  );
  if (!purchase) {
    return FREE_ENTITLEMENT;
  }
  const entitlement: Entitlement = { tier: 'pro', source: purchase.planId };
  return purchase.expiresAtMs === undefined
    ? entitlement
    : {
        ...entitlement,
        expiresAt: new Date(purchase.expiresAtMs).toISOString(),
      };
}
