import { parseBundle } from '../../domain/schedule/parseBundle';
import { BUNDLE_KEY } from '../persistence/storageKeys';
import type { AppThunk } from '../types';
import { bundleDownloaded, selectBundle } from './scheduleSlice';

export type BundleUpdateResult = 'updated' | 'current' | 'updateFailed';

/** Adopts a newer valid bundle. On any failure the present one stays. */
export function updateBundle(): AppThunk<Promise<BundleUpdateResult>> {
  return async (dispatch, getState, { services }) => {
    try {
      const json = await services.backend.fetchBundleJson(
        selectBundle(getState()).version,
      );
      if (json === undefined) {
        return 'current';
      }
      const bundle = parseBundle(json);
      if (bundle.version <= selectBundle(getState()).version) {
        return 'current';
      }
      services.storage.setString(BUNDLE_KEY, json);
      dispatch(bundleDownloaded(bundle));
      return 'updated';
    } catch {
      return 'updateFailed';
    }
  };
}
