import type { components } from './generated/openapi';

export type Schemas = components['schemas'];

export type CentralBank = Schemas['CentralBank'];
export type DaySession = Schemas['DaySession'];
export type Exchange = Schemas['Exchange'];
export type FundingWindow = Schemas['FundingWindow'];
export type FuturesSchedule = Schemas['FuturesSchedule'];
export type Holiday = Schemas['Holiday'];
export type ScheduleBundle = Schemas['ScheduleBundle'];
export type Session = Schemas['Session'];
export type TimeRange = Schemas['TimeRange'];

export type SyncChanges = Schemas['SyncChanges'];
export type SyncedAlarm = Schemas['SyncedAlarm'];
export type SyncedReminder = Schemas['SyncedReminder'];
export type SyncedSettings = Schemas['SyncedSettings'];
export type SyncState = Schemas['SyncState'];

export type ApiErrorCode = Schemas['ApiErrorCode'];
export type Credentials = Schemas['VerifyResponse'];
