import { getTrackedMarkets } from '../src/domain/markets/trackedMarkets';
import { listDueNotifications } from '../src/domain/notifications/listDueNotifications';
import { toNotificationItem } from '../src/domain/notifications/toNotificationItem';
import { builtInBundle } from '../src/domain/schedule/builtInBundle';
import { getDefaultSettings } from '../src/domain/settings/settings';
import {
  createDraft,
  createTestLocalizer,
  schedule,
  toIso,
  toRange,
} from './fixtures';

export function getMarket(exchangeId) {
  return schedule.markets.get(exchangeId);
}

export function createStoredAlarm(overrides = {}) {
  return {
    ...createDraft(),
    id: 'first',
    createdAt: '2027-01-01T00:00:00.000Z',
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

/** A copy of the built-in bundle with the next version, changed by `edit`. */
export function createNewerBundle(edit = _bundle => {}) {
  const bundle = JSON.parse(JSON.stringify(builtInBundle));
  bundle.version += 1;
  edit(bundle);
  return bundle;
}

/** A user in London who tracks only NYSE. Other options are settings. */
export function createPlanInput({
  alarms = [],
  timeZone = 'Europe/London',
  trackedIds = ['XNYS'],
  ...changedSettings
} = {}) {
  const settings = {
    ...getDefaultSettings(builtInBundle.exchanges, timeZone),
    favoriteExchangeIds: trackedIds,
    pinnedExchangeId: trackedIds[0],
    ...changedSettings,
  };
  const trackedMarkets = getTrackedMarkets(schedule, settings, alarms);
  return { schedule, alarms, trackedMarkets, settings, timeZone };
}

/** What a user with `options` receives between two ISO instants. */
export function listDueItems(options, startIso, endIso) {
  const input = createPlanInput(options);
  const localizer = createTestLocalizer({ timeZone: input.timeZone });
  return listDueNotifications(input, toRange(startIso, endIso)).map(
    planned => ({
      ...toNotificationItem(planned, localizer),
      fireAt: toIso(planned.fireAtMs),
    }),
  );
}
