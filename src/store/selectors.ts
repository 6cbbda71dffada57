import { createSelector } from '@reduxjs/toolkit';
import type { Alarm } from '../domain/alarms/types';
import {
  applyFreeLimits,
  canAddAlarm,
  getActiveAlarms,
} from '../domain/entitlement/freeLimits';
import {
  findMarkets,
  getPinnedMarket,
  getTrackedMarkets,
} from '../domain/markets/trackedMarkets';
import type { PlanInput } from '../domain/notifications/types';
import { buildSchedule } from '../domain/schedule/buildSchedule';
import {
  getDefaultSettings,
  resolveSettings,
} from '../domain/settings/settings';
import { createLocalizer } from '../i18n/createLocalizer';
import { resolveLocale } from '../i18n/languages';
import { selectBundle } from './schedule/scheduleSlice';
import type { RootState } from './types';

export const selectTimeZone = (state: RootState): string =>
  state.device.timeZone;

export const selectIsPro = (state: RootState): boolean =>
  state.entitlement.tier === 'pro';

export const selectAlarms = (state: RootState): Alarm[] =>
  state.userData.alarms;

export const selectCanAddAlarm = (state: RootState): boolean =>
  canAddAlarm(selectAlarms(state).length, selectIsPro(state));

export const selectActiveAlarms = createSelector(
  [selectAlarms, selectIsPro],
  getActiveAlarms,
);

export const selectSchedule = createSelector([selectBundle], buildSchedule);

export const selectAllMarkets = createSelector([selectSchedule], schedule => [
  ...schedule.markets.values(),
]);

const selectDefaultSettings = createSelector(
  [selectBundle, (state: RootState) => state.preferences.homeTimeZone],
  (bundle, homeTimeZone) => getDefaultSettings(bundle.exchanges, homeTimeZone),
);

/** The settings in force, with defaults filled in and the free limits applied. */
export const selectSettings = createSelector(
  [
    selectDefaultSettings,
    (state: RootState) => state.userData.settings,
    (state: RootState) => state.userData.reminders,
    selectIsPro,
  ],
  (defaults, changed, reminders, isPro) =>
    applyFreeLimits(resolveSettings(defaults, changed, reminders), isPro),
);

export const selectFavoriteMarkets = createSelector(
  [
    selectSchedule,
    (state: RootState) => selectSettings(state).favoriteExchangeIds,
  ],
  findMarkets,
);

export const selectPinnedMarket = createSelector(
  [
    selectSchedule,
    (state: RootState) => selectSettings(state).pinnedExchangeId,
  ],
  getPinnedMarket,
);

const selectTrackedMarkets = createSelector(
  [selectSchedule, selectSettings, selectActiveAlarms],
  getTrackedMarkets,
);

export const selectLocalizer = createSelector(
  [
    (state: RootState) => selectSettings(state).locale,
    (state: RootState) => state.device.locales,
    (state: RootState) =>
      selectSettings(state).use24h ?? state.device.uses24HourClock,
    selectTimeZone,
  ],
  (chosenLocale, deviceLocales, use24h, timeZone) =>
    createLocalizer({
      ...resolveLocale(chosenLocale, deviceLocales),
      use24h,
      timeZone,
    }),
);

export const selectPlanInput = createSelector(
  [
    selectSchedule,
    selectActiveAlarms,
    selectTrackedMarkets,
    selectSettings,
    selectTimeZone,
  ],
  (schedule, alarms, trackedMarkets, settings, timeZone): PlanInput => ({
    schedule,
    alarms,
    trackedMarkets,
    settings,
    timeZone,
  }),
);
