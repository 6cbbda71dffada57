import bundle from '../../src/assets/schedule-bundle.json';
import { refreshApp } from '../../src/store/refreshApp';
import {
  changeSetting,
  createAlarm,
  setReminder,
} from '../../src/store/userData/edits';
import { createTestDevice } from '../createTestDevice';
import { formatNotification } from './listExpectedNotifications';

/** A Pro user's device, with every alert and holiday reminder turned on. */
export async function setUpDevice({ alarms, trackedIds, digestTime, stays }) {
  const [{ start, timeZone }] = stays;
  const device = createTestDevice({ now: start, timeZone, tier: 'pro' });
  [
    ...alarms.map(createAlarm),
    changeSetting('favoriteExchangeIds', trackedIds),
    changeSetting('dstAlerts', true),
    changeSetting('overlapAlerts', true),
    changeSetting('cbAlerts', true),
    changeSetting('digestTime', digestTime),
    ...bundle.holidays
      .filter(
        ({ exchangeId, date }) =>
          trackedIds.includes(exchangeId) && date >= '2027',
      )
      .map(({ exchangeId, date }) =>
        setReminder(`holiday:${exchangeId}:${date}`, true),
      ),
  ].forEach(action => device.store.dispatch(action));
  await device.store.dispatch(refreshApp());
  return device;
}

/** The link's path, or for a DST alert its direction and markets. */
function getSubject({ title, body, url }) {
  const direction = title.match(/earlier|later/)?.[0];
  if (!direction) {
    return url.replace('bellhour://', '');
  }
  const codes = body.split('\n').map(line => line.split(':')[0]);
  return [direction, ...codes.sort()].join(' ');
}

/** In the format of `listExpectedNotifications`. */
export function listDeliveredNotifications({ notifications }) {
  return notifications.delivered
    .map(item => formatNotification([item.fireAtMs, getSubject(item)]))
    .sort();
}
