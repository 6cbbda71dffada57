import type { AppThunk } from '../types';
import { deviceSettingsRead, readDeviceSettings } from './deviceSlice';

export function refreshDeviceState(): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(deviceSettingsRead(readDeviceSettings(services)));
  };
}
