import { SECOND_MS } from '../../domain/time/units';
import {
  BillingError,
  type BillingFailure,
} from '../../services/BillingService';

const BILLING_TIMEOUT_MS = 15 * SECOND_MS;

/** Rejects after `BILLING_TIMEOUT_MS`. The stores cannot abort `request` itself. */
export function applyBillingTimeout<Result>(
  request: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      const message = `The store did not respond within ${BILLING_TIMEOUT_MS} ms`;
      reject(new BillingError('timeout', message));
    }, BILLING_TIMEOUT_MS);
    request.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

export function getBillingFailure(error: unknown): BillingFailure {
  return error instanceof BillingError ? error.failure : 'refused';
}
