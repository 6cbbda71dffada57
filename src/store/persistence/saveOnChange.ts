import { toastShown } from '../toastSlice';
import type { StartListening } from '../types';
import { STATE_KEY } from './storageKeys';
import { serializeState, STORED_SLICES } from './storedState';

export function saveOnChange(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      STORED_SLICES.some(name => state[name] !== previousState[name]),
    effect: (_action, { dispatch, getState, extra }) => {
      try {
        extra.services.storage.setString(STATE_KEY, serializeState(getState()));
      } catch {
        dispatch(toastShown({ messageKey: 'errors.saveFailed' }));
      }
    },
  });
}
