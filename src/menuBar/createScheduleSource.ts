import { buildSchedule } from '../domain/schedule/buildSchedule';
import { builtInBundle } from '../domain/schedule/builtInBundle';
import { parseBundle } from '../domain/schedule/parseBundle';
import type { Schedule } from '../domain/schedule/types';
import { parseOrIgnore } from './parseOrIgnore';
import { NO_RESPONSE_STATUS, sendRequest } from './sendRequest';
import type { MenuBarHost } from './types';

const BUNDLE_KEY = 'bundle';

export type ScheduleSource = {
  getSchedule(): Schedule;
  /**
   * Adopts a newer valid bundle; on any failure the present one stays.
   * Resolves to false when no response arrives.
   */
  fetchBundle(): Promise<boolean>;
};

export function createScheduleSource(host: MenuBarHost): ScheduleSource {
  let schedule = buildSchedule(builtInBundle);

  function adoptBundle(json: string | null): boolean {
    const bundle = parseOrIgnore(json, parseBundle);
    if (!bundle || bundle.version <= schedule.bundle.version) {
      return false;
    }
    schedule = buildSchedule(bundle);
    return true;
  }

  adoptBundle(host.readValue(BUNDLE_KEY));

  return {
    getSchedule: () => schedule,
    async fetchBundle() {
      const { status, body } = await sendRequest(
        host,
        'GET',
        `/bundle?since=${schedule.bundle.version}`,
      );
      if (status === 200 && adoptBundle(body)) {
        host.writeValue(BUNDLE_KEY, body);
      }
      return status !== NO_RESPONSE_STATUS;
    },
  };
}
