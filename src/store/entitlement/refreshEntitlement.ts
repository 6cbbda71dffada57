import type { Unsubscribe } from '../../services/Unsubscribe';
import type { AppThunk } from '../types';

/** Never rejects. */
export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async () => {};
}

export function watchEntitlement(): AppThunk<Unsubscribe> {
  return () => () => {};
}
