import uuid from 'react-native-uuid';
import type { Alarm, AlarmDraft } from '../../domain/alarms/types';
import type { SettingName, Settings } from '../../domain/settings/settings';
import { selectSettings } from '../selectors';
import { toastShown } from '../toastSlice';
import type { AppThunk } from '../types';
import {
  alarmDeleted,
  alarmSaved,
  reminderChanged,
  settingsChanged,
} from './userDataSlice';

function createTimestamp(): AppThunk<string> {
  return (_dispatch, _getState, { services }) =>
    new Date(services.clock.getNowMs()).toISOString();
}

export function createAlarm(draft: AlarmDraft): AppThunk {
  return dispatch => {
    const createdAt = dispatch(createTimestamp());
    dispatch(
      alarmSaved({ ...draft, id: uuid.v4(), createdAt, updatedAt: createdAt }),
    );
  };
}

/** Also restores an alarm that has been deleted. */
export function saveAlarm(alarm: Alarm): AppThunk {
  return dispatch => {
    dispatch(alarmSaved({ ...alarm, updatedAt: dispatch(createTimestamp()) }));
  };
}

export function deleteAlarm(alarm: Alarm): AppThunk {
  return dispatch => {
    dispatch(
      alarmDeleted({ id: alarm.id, updatedAt: dispatch(createTimestamp()) }),
    );
    dispatch(toastShown({ messageKey: 'alarms.deleted', deletedAlarm: alarm }));
  };
}

export function changeSetting<Name extends SettingName>(
  name: Name,
  value: Settings[Name],
): AppThunk {
  return dispatch => {
    dispatch(
      settingsChanged({
        [name]: { value, updatedAt: dispatch(createTimestamp()) },
      }),
    );
  };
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
  return dispatch => {
    dispatch(
      reminderChanged({ key, enabled, updatedAt: dispatch(createTimestamp()) }),
    );
  };
}
