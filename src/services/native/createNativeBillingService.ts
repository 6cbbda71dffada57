import type { BillingService } from '../BillingService';

export function createNativeBillingService(): BillingService {
  return {};
}
