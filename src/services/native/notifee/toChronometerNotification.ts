import {
  AndroidCategory,
  AndroidVisibility,
  type Notification,
} from '@notifee/react-native';
import { getMarketUrl } from '../../../domain/deepLinks';
import type { LiveCountdown } from '../../../domain/snapshot/types';
import { SECOND_MS } from '../../../domain/time/units';

export const CHRONOMETER_CHANNEL_ID = 'live-countdown';
export const CHRONOMETER_ID_PREFIX = 'live-countdown:';

type Display = {
  index: number;
  displayAtMs: number;
  /** False when Android may display it later than `displayAtMs`. */
  isExact: boolean;
};

export function toChronometerNotification(
  countdown: LiveCountdown,
  { index, displayAtMs, isExact }: Display,
): Notification {
  const targetMs = countdown.target * SECOND_MS;
  return {
    id: `${CHRONOMETER_ID_PREFIX}${index}`,
    title: countdown.title,
    body: countdown.subtitle,
    data: { url: getMarketUrl(countdown.exchangeId) },
    android: {
      channelId: CHRONOMETER_CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: countdown.statusColor,
      category: AndroidCategory.STATUS,
      visibility: AndroidVisibility.PUBLIC,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      pressAction: { id: 'default' },
      // A chronometer runs past zero, so the notification ends at its target.
      // The timeout counts from display, and so would end a late one late.
      timeoutAfter: Math.max(1, targetMs - displayAtMs),
      ...(isExact && {
        showChronometer: true,
        chronometerDirection: 'down',
        timestamp: targetMs,
      }),
    },
  };
}
