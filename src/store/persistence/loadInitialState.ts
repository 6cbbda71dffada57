import type { ScheduleBundle } from '../../api/types';
import { parseBundle } from '../../domain/schedule/parseBundle';
import type { Services } from '../../services/Services';
import { readDeviceSettings } from '../device/deviceSlice';
import { rootReducer } from '../rootReducer';
import type { RootState } from '../types';
import {
  BUNDLE_KEY,
  STATE_KEY,
  UNREADABLE_STATE_KEY_PREFIX,
} from './storageKeys';
import { parseStoredState, serializeState } from './storedState';

/** A damaged copy is ignored, since the next update downloads it again. */
function loadDownloadedBundle({ storage }: Services): ScheduleBundle | null {
  const json = storage.getString(BUNDLE_KEY);
  try {
    return json === undefined ? null : parseBundle(json);
  } catch {
    return null;
  }
}

function createDefaultState(services: Services): RootState {
  const state = rootReducer(undefined, { type: 'init' });
  const deviceSettings = readDeviceSettings(services);
  return {
    ...state,
    device: { ...state.device, ...deviceSettings },
    preferences: {
      ...state.preferences,
      homeTimeZone: deviceSettings.timeZone,
    },
    schedule: { downloadedBundle: loadDownloadedBundle(services) },
  };
}

export function loadInitialState(services: Services): RootState {
  const { storage, clock } = services;
  const defaultState = createDefaultState(services);
  const json = storage.getString(STATE_KEY);
  if (json === undefined) {
    storage.setString(STATE_KEY, serializeState(defaultState));
    return defaultState;
  }
  try {
    return { ...defaultState, ...parseStoredState(json) };
  } catch {
    storage.setString(
      `${UNREADABLE_STATE_KEY_PREFIX}${clock.getNowMs()}`,
      json,
    );
    // Stored, so that the message also shows if this is a background launch.
    const state = {
      ...defaultState,
      preferences: { ...defaultState.preferences, hasUnreadableState: true },
    };
    storage.setString(STATE_KEY, serializeState(state));
    return state;
  }
}
