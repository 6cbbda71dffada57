import { getApiSchema } from '../../api/getApiSchema';
import type { Exchange, ScheduleBundle } from '../../api/types';
import { isKnownTimeZone } from '../time/utcOffset';

const MAX_BUNDLE_LENGTH = 1_000_000;

function hasOpenEndedHours(exchange: Exchange): boolean {
  return exchange.sessions.some(
    session => session.kind === 'regular' && !session.validThrough,
  );
}

/**
 * Throws unless `json` is a whole bundle that this device can use. Beyond the
 * API's schema, it checks what would make the engine throw or never return.
 */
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
  for (const exchange of bundle.exchanges) {
    if (!hasOpenEndedHours(exchange)) {
      throw new RangeError(
        `Exchange ${exchange.id} has no regular session without validThrough`,
      );
    }
  }
  return bundle;
}
