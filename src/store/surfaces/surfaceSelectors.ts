import { createSelector } from '@reduxjs/toolkit';
import type { LiveCountdownInput } from '../../domain/snapshot/buildLiveCountdowns';
import type { SnapshotInput } from '../../domain/snapshot/buildSnapshot';
import {
  selectIsPro,
  selectLocalizer,
  selectSchedule,
  selectSettings,
} from '../selectors';
import type { RootState } from '../types';

const selectThemeId = (state: RootState): number => selectSettings(state).theme;

export const selectSnapshotInput = createSelector(
  [
    selectSchedule,
    selectLocalizer,
    selectThemeId,
    (state: RootState) => selectSettings(state).mode,
    (state: RootState) => selectSettings(state).pinnedExchangeId,
    (state: RootState) => selectSettings(state).favoriteExchangeIds,
  ],
  (
    schedule,
    localizer,
    theme,
    mode,
    pinnedExchangeId,
    favoriteExchangeIds,
  ): SnapshotInput => ({
    schedule,
    localizer,
    theme,
    mode,
    pinnedExchangeId,
    favoriteExchangeIds,
  }),
);

/** Undefined while off, without Pro, or once a bundle has removed the market. */
export const selectLiveCountdownInput = createSelector(
  [
    (state: RootState) => state.preferences.liveCountdownExchangeId,
    selectIsPro,
    selectSchedule,
    selectLocalizer,
    selectThemeId,
  ],
  (
    exchangeId,
    isPro,
    schedule,
    localizer,
    theme,
  ): LiveCountdownInput | undefined => {
    const market = isPro && exchangeId && schedule.markets.get(exchangeId);
    return market ? { market, localizer, theme } : undefined;
  },
);
