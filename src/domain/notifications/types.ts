import type { AlarmSound } from '../alarms/alarmSounds';
import type { Alarm } from '../alarms/types';
import type { RateDecision } from '../schedule/decisions';
import type { HolidayEntry } from '../schedule/holidays';
import type { OpeningShift } from '../schedule/openingShifts';
import type { Overlap } from '../schedule/overlaps';
import type { ExchangeMarket, Schedule } from '../schedule/types';
import type { Settings } from '../settings/settings';

/** Everything that decides which notifications are due. */
export type PlanInput = {
  schedule: Schedule;
  /** Only the alarms that ring: enabled and not suspended. */
  alarms: Alarm[];
  trackedMarkets: ExchangeMarket[];
  settings: Settings;
  timeZone: string;
};

/** What happens in the 24 hours after a digest. */
export type Digest = {
  holidays: HolidayEntry[];
  opens: { market: ExchangeMarket; atMs: number }[];
  decisions: RateDecision[];
  shifts: OpeningShift[];
};

export type NotificationSubject =
  | { kind: 'alarm'; alarm: Alarm; market: ExchangeMarket; eventAtMs: number }
  | { kind: 'openingShift'; shifts: OpeningShift[] }
  | { kind: 'overlap'; overlap: Overlap }
  | { kind: 'decision'; decision: RateDecision }
  | { kind: 'holiday'; entry: HolidayEntry }
  | { kind: 'digest'; digest: Digest }
  | { kind: 'refill'; lastFireAtMs: number }
  | { kind: 'test' };

/** A notification before it has text. The same input gives the same `id`. */
export type PlannedNotification = NotificationSubject & {
  id: string;
  fireAtMs: number;
};

export type NotificationText = { title: string; body: string };

/** A one-shot local notification. */
export type NotificationItem = NotificationText & {
  id: string;
  fireAtMs: number;
  /** The deep link that a tap opens. */
  url: string;
  /** Set for alarms, which are time-sensitive; alerts use the system's sound. */
  alarmSound?: AlarmSound;
  /** The name of its channel in Android's settings. */
  channelName: string;
};
