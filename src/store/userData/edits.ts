import uuid from 'react-native-uuid';
import type { Alarm, AlarmDraft } from '../../domain/alarms/types';
import type { SettingName, Settings } from '../../domain/settings/settings';
import type { SyncRecord } from '../../domain/sync/records';
import type { ClockService } from '../../services/ClockService';
import { selectSettings } from '../selectors';
import { toastShown } from '../toastSlice';
import type { AppThunk } from '../types';
import { recordEdited } from './userDataSlice';

function createTimestamp(clock: ClockService): string {
  return new Date(clock.getNowMs()).toISOString();
}

/** Dates the edit by the device's clock, which a sync converts to the server's. */
function editRecord(
  collection: SyncRecord['collection'],
  id: string,
  fields: object,
): AppThunk {
  return (dispatch, _getState, { services }) => {
    const value = { ...fields, updatedAt: createTimestamp(services.clock) };
    dispatch(recordEdited({ collection, id, value }));
  };
}

export function createAlarm(draft: AlarmDraft): AppThunk {
  return (dispatch, _getState, { services }) => {
    const createdAt = createTimestamp(services.clock);
    dispatch(
      saveAlarm({ ...draft, id: uuid.v4(), createdAt, updatedAt: createdAt }),
    );
  };
}

/** Also restores an alarm that has been deleted. */
export function saveAlarm(alarm: Alarm): AppThunk {
  return editRecord('alarms', alarm.id, alarm);
}

export function deleteAlarm(alarm: Alarm): AppThunk {
  return dispatch => {
    dispatch(editRecord('deletedAlarms', alarm.id, { id: alarm.id }));
    dispatch(toastShown({ messageKey: 'alarms.deleted', deletedAlarm: alarm }));
  };
}

export function changeSetting<Name extends SettingName>(
  name: Name,
  value: Settings[Name],
): AppThunk {
  return editRecord('settings', name, { value });
}

export function toggleFavorite(exchangeId: string): AppThunk {
  return (dispatch, getState) => {
    const ids = selectSettings(getState()).favoriteExchangeIds;
    dispatch(
      changeSetting(
        'favoriteExchangeIds',
        ids.includes(exchangeId)
          ? ids.filter(id => id !== exchangeId)
          : [...ids, exchangeId],
      ),
    );
  };
}

/** `key` is the key of a holiday or a rate decision. */
export function setReminder(key: string, enabled: boolean): AppThunk {
  return editRecord('reminders', key, { key, enabled });
}
