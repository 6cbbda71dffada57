import {
  getDefaultSettings,
  resolveSettings,
} from '../domain/settings/settings';
import {
  buildSnapshot,
  getSnapshotRange,
} from '../domain/snapshot/buildSnapshot';
import { createLocalizer } from '../i18n/createLocalizer';
import { resolveLocale } from '../i18n/languages';
import { buildPanel, type SignInState } from './buildPanel';
import type { Account } from './createAccount';
import type { ScheduleSource } from './createScheduleSource';
import type { MenuBarDevice, MenuBarHost } from './types';

export function readDevice(host: MenuBarHost): MenuBarDevice {
  return JSON.parse(host.readDevice());
}

/** Returns a function that shows the panel, and the snapshot if it has changed. */
export function createPresenter(
  host: MenuBarHost,
  scheduleSource: ScheduleSource,
  account: Account,
): (signInState: SignInState) => void {
  let shownSnapshotKey: string | undefined;

  return signInState => {
    const { nowMs, timeZone, locales, uses24HourClock } = readDevice(host);
    const schedule = scheduleSource.getSchedule();
    const profile = account.getProfile();
    const settings = resolveSettings(
      getDefaultSettings(schedule.bundle.exchanges, timeZone),
      profile?.settings ?? {},
      [],
    );
    const localizerOptions = {
      ...resolveLocale(settings.locale, locales),
      use24h: settings.use24h ?? uses24HourClock,
      timeZone,
    };
    const localizer = createLocalizer(localizerOptions);

    const snapshotKey = JSON.stringify([
      schedule.bundle.version,
      settings,
      localizerOptions,
      getSnapshotRange(nowMs),
    ]);
    if (snapshotKey !== shownSnapshotKey) {
      host.showSnapshot(
        JSON.stringify(
          buildSnapshot({ ...settings, schedule, localizer }, nowMs),
        ),
      );
      shownSnapshotKey = snapshotKey;
    }
    host.showPanel(
      JSON.stringify(buildPanel(localizer, signInState, profile?.email)),
    );
  };
}
