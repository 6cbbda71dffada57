import {
  configureStore,
  createListenerMiddleware,
  type Store,
} from '@reduxjs/toolkit';
import type { Services } from '../services/Services';
import { createSerialQueue } from './createSerialQueue';
import { replanOnChange } from './notifications/replanNotifications';
import { loadInitialState } from './persistence/loadInitialState';
import { saveOnChange } from './persistence/saveOnChange';
import { rootReducer } from './rootReducer';
import { updateSurfacesOnChange } from './surfaces/updateSurfaces';
import { syncOnChange } from './sync/syncNow';
import type { AppDispatch, RootState, ThunkExtra } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Needs no UI, so a background task can use it too. Create one per process. */
export function createAppStore(services: Services): AppStore {
  const extra: ThunkExtra = {
    services,
    queues: {
      notifications: createSerialQueue(),
      billing: createSerialQueue(),
      sync: createSerialQueue(),
      surfaces: createSerialQueue(),
    },
    published: {},
  };
  const listeners = createListenerMiddleware<
    RootState,
    AppDispatch,
    ThunkExtra
  >({ extra });
  for (const registerListener of [
    saveOnChange,
    replanOnChange,
    syncOnChange,
    updateSurfacesOnChange,
  ]) {
    registerListener(listeners.startListening);
  }
  return configureStore({
    reducer: rootReducer,
    preloadedState: loadInitialState(services),
    middleware: getDefaultMiddleware =>
      // Both development checks would walk the whole bundle on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
}
