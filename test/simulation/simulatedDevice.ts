import bundle from '../../src/assets/schedule-bundle.json';
import { refreshDeviceState } from '../../src/store/device/refreshDeviceState';
import { replanNotifications } from '../../src/store/notifications/replanNotifications';
import { STATE_KEY } from '../../src/store/persistence/storageKeys';
import { serializeState } from '../../src/store/persistence/storedState';
import { changeSetting, createAlarm } from '../../src/store/userData/edits';
import { createTestDevice, restartDevice } from '../createTestDevice';
import { formatNotification } from './listExpectedNotifications';

/** The part of a launch that concerns notifications. */
export async function launchApp({ store }) {
  store.dispatch(refreshDeviceState());
  await store.dispatch(replanNotifications());
}

/** Written to storage at once, since toggling each would replan each time. */
function storeHolidayReminders({ services, store }, exchangeIds) {
  const state = store.getState();
  const reminders = bundle.holidays
    .filter(({ exchangeId }) => exchangeIds.includes(exchangeId))
    .map(({ exchangeId, date }) => ({
      key: `holiday:${exchangeId}:${date}`,
      enabled: true,
      updatedAt: '2026-12-01T00:00:00.000Z',
    }));
  services.storage.setString(
    STATE_KEY,
    serializeState({ ...state, userData: { ...state.userData, reminders } }),
  );
}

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
  ].forEach(action => device.store.dispatch(action));
  await launchApp(device);
  storeHolidayReminders(device, trackedIds);
  const restartedDevice = restartDevice(device);
  await launchApp(restartedDevice);
  return restartedDevice;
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
