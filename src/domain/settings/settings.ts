import type { Exchange, SyncedReminder, SyncedSettings } from '../../api/types';
import type { WallTime } from '../time/calendarDate';

export type AppearanceMode = 'light' | 'dark' | 'system';

export type Settings = {
  /** 1 to 8. */
  theme: number;
  mode: AppearanceMode;
  /** Null follows the device. */
  locale: string | null;
  /** Null follows the device. */
  use24h: boolean | null;
  dstAlerts: boolean;
  overlapAlerts: boolean;
  /** The default for rate decisions that have no entry in `reminders`. */
  cbAlerts: boolean;
  /** Null turns the digest off. */
  digestTime: WallTime | null;
  pinnedExchangeId: string;
  favoriteExchangeIds: string[];
  /** The Calendar's toggles, by holiday or decision key. */
  reminders: Record<string, boolean>;
};

export type SettingName = keyof SyncedSettings;

const DEFAULT_FAVORITE_IDS = ['XNYS', 'XLON', 'XTKS'];

/** Android still reports India under the name that IANA replaced in 2008. */
const CANONICAL_ZONES: Record<string, string> = {
  'Asia/Calcutta': 'Asia/Kolkata',
};

export function getCanonicalTimeZone(timeZone: string): string {
  return CANONICAL_ZONES[timeZone] ?? timeZone;
}

/** `homeTimeZone` is the zone at first launch, so travel keeps the favorites. */
export function getDefaultSettings(
  exchanges: Exchange[],
  homeTimeZone: string,
): Settings {
  const homeExchange = exchanges.find(
    ({ tz }) => tz === getCanonicalTimeZone(homeTimeZone),
  );
  return {
    theme: 1,
    mode: 'system',
    locale: null,
    use24h: null,
    dstAlerts: false,
    overlapAlerts: false,
    cbAlerts: false,
    digestTime: null,
    pinnedExchangeId: 'XNYS',
    favoriteExchangeIds: [
      ...new Set([
        ...DEFAULT_FAVORITE_IDS,
        ...(homeExchange ? [homeExchange.id] : []),
      ]),
    ],
    reminders: {},
  };
}

/** Lays the values that the user has changed over `defaults`. */
export function resolveSettings(
  defaults: Settings,
  changed: SyncedSettings,
  reminders: SyncedReminder[],
): Settings {
  return {
    ...defaults,
    ...Object.fromEntries(
      Object.entries(changed).map(([name, field]) => [name, field.value]),
    ),
    reminders: Object.fromEntries(
      reminders.map(({ key, enabled }) => [key, enabled]),
    ),
  };
}

export function isDecisionReminderOn(
  settings: Settings,
  decisionKey: string,
): boolean {
  return settings.reminders[decisionKey] ?? settings.cbAlerts;
}

export function isHolidayReminderOn(
  settings: Settings,
  holidayKey: string,
): boolean {
  return settings.reminders[holidayKey] ?? false;
}
