import { hasChanged } from '../hasChanged';
import type { AppThunk, StartListening } from '../types';
import {
  selectLiveCountdownInput,
  selectSnapshotInput,
} from './surfaceSelectors';
import { updateLiveCountdown } from './updateLiveCountdown';
import { updateSnapshot } from './updateSnapshot';

/** Never rejects: a surface that fails is tried again on a later refresh. */
export function updateSurfaces(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { queues }) =>
    queues.surfaces(async () => {
      await Promise.allSettled([
        dispatch(updateLiveCountdown()),
        dispatch(updateSnapshot()),
      ]);
    });
}

export function updateSurfacesOnChange(startListening: StartListening): void {
  startListening({
    predicate: hasChanged(selectSnapshotInput, selectLiveCountdownInput),
    effect: (_action, { dispatch }) => dispatch(updateSurfaces()),
  });
}
