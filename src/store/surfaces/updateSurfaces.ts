import type { AppThunk, StartListening } from '../types';

/** Never rejects. */
export function updateSurfaces(): AppThunk<Promise<void>> {
  return async () => {};
}

export function updateSurfacesOnChange(_startListening: StartListening): void {}
