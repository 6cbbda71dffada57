import type { TFunction } from 'i18next';
import { getOrCreate } from '../domain/getOrCreate';
import { MINUTE_MS, SECOND_MS } from '../domain/time/units';

export type DurationFormatter = {
  /** "6:12:42", or "3d 17h" from 24 hours. Rounds up to whole seconds. */
  formatCountdown(remainingMs: number): string;
  /** "1 h 27 min". Rounds up to whole minutes. */
  formatDuration(durationMs: number): string;
  /** "1 hour" or "30 minutes", for use in a sentence. */
  formatLongDuration(minuteCount: number): string;
};

function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

export function createDurationFormatter(t: TFunction): DurationFormatter {
  // Cached so that a tick over a weekend does not call i18next.
  const dayTexts = new Map<number, string>();
  const longDurationTexts = new Map<number, string>();

  function formatDaysAndHours(hourCount: number): string {
    return getOrCreate(dayTexts, hourCount, () =>
      t('time.daysAndHours', {
        days: Math.floor(hourCount / 24),
        hours: hourCount % 24,
      }),
    );
  }

  return {
    formatCountdown(remainingMs) {
      const secondCount = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
      const hours = Math.floor(secondCount / 3600);
      if (hours >= 24) {
        return formatDaysAndHours(hours);
      }
      return `${hours}:${padTwoDigits(Math.floor(secondCount / 60) % 60)}:${padTwoDigits(secondCount % 60)}`;
    },

    formatDuration(durationMs) {
      const minuteCount = Math.ceil(durationMs / MINUTE_MS);
      const hours = Math.floor(minuteCount / 60);
      const minutes = minuteCount % 60;
      if (hours >= 24) {
        return formatDaysAndHours(hours);
      }
      return hours > 0
        ? t('time.hoursAndMinutes', { hours, minutes })
        : t('time.minutesShort', { minutes });
    },

    formatLongDuration(minuteCount) {
      return getOrCreate(longDurationTexts, minuteCount, () =>
        minuteCount % 60 === 0
          ? t('time.hours', { count: minuteCount / 60 })
          : t('time.minutes', { count: minuteCount }),
      );
    },
  };
}
