import { buildLiveCountdowns } from '../../domain/snapshot/buildLiveCountdowns';
import { MINUTE_MS } from '../../domain/time/units';
import { LIVE_COUNTDOWN_SLOT_COUNT } from '../notifications/replanNotifications';
import { liveCountdownChanged } from '../preferencesSlice';
import type { AppThunk } from '../types';
import { selectLiveCountdownInput } from './surfaceSelectors';

/**
 * An unchanged countdown is shown again after this time, since the OS may have
 * ended it. Not sooner, because refreshes come in bursts.
 */
const RESHOW_INTERVAL_MS = MINUTE_MS;

function endLiveCountdown(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, published }) => {
    if (getState().preferences.liveCountdownExchangeId !== null) {
      dispatch(liveCountdownChanged(null));
    }
    if (published.liveCountdown !== 'ended') {
      await services.liveCountdown.end();
      published.liveCountdown = 'ended';
    }
  };
}

/** Makes the lock screen match the state. Resolves to false if the OS refuses. */
export function updateLiveCountdown(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services, published }) => {
    const input = selectLiveCountdownInput(getState());
    if (!input) {
      await dispatch(endLiveCountdown());
      return true;
    }
    const { liveCountdown, clock } = services;
    const nowMs = clock.getNowMs();
    const countdowns = buildLiveCountdowns(
      input,
      nowMs,
      1 + LIVE_COUNTDOWN_SLOT_COUNT,
    );
    const json = JSON.stringify(countdowns);
    const previous = published.liveCountdown;
    if (
      typeof previous === 'object' &&
      previous.json === json &&
      Math.abs(nowMs - previous.shownAtMs) < RESHOW_INTERVAL_MS
    ) {
      return true;
    }
    // Recorded first, because a call that fails halfway has also displayed it.
    published.liveCountdown = { json, shownAtMs: nowMs };
    const isShown = await liveCountdown.show({
      countdowns,
      channelName: input.localizer.t('liveCountdown.title'),
    });
    if (!isShown) {
      published.liveCountdown = undefined;
    }
    return isShown;
  };
}
