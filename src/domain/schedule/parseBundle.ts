import { getApiSchema } from '../../api/getApiSchema';
import type { ScheduleBundle } from '../../api/types';
import { isKnownTimeZone } from '../time/utcOffset';
import { buildSchedule } from './buildSchedule';
import { checkMarketHours } from './checkMarketHours';

const MAX_BUNDLE_LENGTH = 1_000_000;

/** Throws unless `json` is a whole bundle that this device can use. */
export function parseBundle(json: string): ScheduleBundle {
  if (json.length > MAX_BUNDLE_LENGTH) {
    throw new RangeError(
      `Bundle length ${json.length} exceeds ${MAX_BUNDLE_LENGTH}`,
    );
  }
  const bundle = getApiSchema('ScheduleBundle').parse(JSON.parse(json));
  for (const { tz } of [
    ...bundle.exchanges,
    ...bundle.centralBanks,
    ...bundle.futures,
  ]) {
    if (!isKnownTimeZone(tz)) {
      throw new RangeError(`Time zone ${tz} is unknown to this device`);
    }
  }
  const { markets } = buildSchedule(bundle);
  if (markets.size < bundle.exchanges.length) {
    throw new RangeError('Bundle has a duplicate exchange id');
  }
  for (const market of markets.values()) {
    checkMarketHours(market, bundle.generatedAt.slice(0, 10));
  }
  return bundle;
}
