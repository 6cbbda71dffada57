import type { Entitlement } from '../../domain/entitlement/entitlement';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { AppThunk } from '../types';
import { applyBillingTimeout } from './billingFailures';
import { entitlementReceived } from './entitlementSlice';

/** Adopts the store's entitlement. Queued, so that no older response overwrites it. */
export function loadEntitlement(): AppThunk<Promise<Entitlement>> {
  return (dispatch, _getState, { services, queues }) =>
    queues.billing(async () => {
      const entitlement = await applyBillingTimeout(
        services.billing.getEntitlement(),
      );
      dispatch(entitlementReceived(entitlement));
      return entitlement;
    });
}

/** Never rejects: on a failure the last known entitlement stays in force. */
export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(loadEntitlement()).catch(() => undefined);
  };
}

export function watchEntitlement(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { services }) =>
    services.billing.subscribe(() => dispatch(refreshEntitlement()));
}
