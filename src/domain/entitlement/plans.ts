import type { Entitlement, PlanId } from './entitlement';

export type Plan = {
  id: PlanId;
  /** The price as the store formats it. */
  displayPrice: string;
  /** The price in whole currency units, such as 19.99. */
  price: number;
  currencyCode: string;
};

/** In the paywall's order. */
export const PLAN_IDS: PlanId[] = ['yearly', 'monthly', 'lifetime'];

const MONTHS_PER_YEAR = 12;

export function isSubscription(source: Entitlement['source']): boolean {
  return source === 'monthly' || source === 'yearly';
}

export function getPricePerMonth(yearlyPlan: Plan): number {
  return yearlyPlan.price / MONTHS_PER_YEAR;
}

/**
 * The saving of the yearly plan over twelve monthly payments, rounded down.
 * It is 0 if there is none, or if `plans` lacks either plan.
 */
export function getYearlySavingPercent(plans: Plan[]): number {
  const yearlyPlan = plans.find(plan => plan.id === 'yearly');
  const monthlyPlan = plans.find(plan => plan.id === 'monthly');
  if (!yearlyPlan || !monthlyPlan) {
    return 0;
  }
  const saving = 1 - getPricePerMonth(yearlyPlan) / monthlyPlan.price;
  // Basis points absorb the floating-point error that would turn 20 into 19.
  const basisPoints = Math.round(saving * 10_000);
  return Math.max(0, Math.floor(basisPoints / 100));
}
