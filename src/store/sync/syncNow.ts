import type { AppThunk, StartListening } from '../types';

/** Never rejects. */
export function syncNow(): AppThunk<Promise<void>> {
  return async () => {};
}

export function syncOnChange(_startListening: StartListening): void {}
