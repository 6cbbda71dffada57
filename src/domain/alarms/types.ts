import type { SyncedAlarm } from '../../api/types';

/** `days` are trading weekdays at the exchange, wherever the user is. */
export type Alarm = SyncedAlarm;

export type AlarmEvent = Alarm['event'];

/** The fields that the editor changes. */
export type AlarmDraft = Omit<Alarm, 'id' | 'createdAt' | 'updatedAt'>;

export type AlarmOccurrence = { fireAtMs: number; eventAtMs: number };
