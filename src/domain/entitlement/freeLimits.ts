import type { Alarm } from '../alarms/types';
import type { Settings } from '../settings/settings';

export const FREE_ALARM_LIMIT = 3;
const LAST_FREE_THEME = 2;

export function canAddAlarm(alarmCount: number, isPro: boolean): boolean {
  return isPro || alarmCount < FREE_ALARM_LIMIT;
}

export function isThemeLocked(themeId: number, isPro: boolean): boolean {
  return !isPro && themeId > LAST_FREE_THEME;
}

/**
 * The alarms that ring. Without Pro these are the oldest enabled ones; the rest
 * are suspended, which is never stored, so a renewal brings them back.
 */
export function getActiveAlarms(alarms: Alarm[], isPro: boolean): Alarm[] {
  const enabledAlarms = alarms.filter(alarm => alarm.enabled);
  if (isPro) {
    return enabledAlarms;
  }
  return enabledAlarms
    .sort((first, second) =>
      first.createdAt + first.id < second.createdAt + second.id ? -1 : 1,
    )
    .slice(0, FREE_ALARM_LIMIT);
}

/** The settings in force: without Pro, its theme and digest fall back. */
export function applyFreeLimits(settings: Settings, isPro: boolean): Settings {
  if (isPro) {
    return settings;
  }
  return {
    ...settings,
    theme: isThemeLocked(settings.theme, isPro) ? 1 : settings.theme,
    digestTime: null,
  };
}
