// The only module that consults the zone database. A conversion costs tens of
// microseconds, so each zone is sampled once per date and the result is cached.
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { getOrCreate } from '../getOrCreate';
import { fromEpochDay } from './calendarDate';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './units';

const noonOffsetsByZone = new Map<string, Map<number, number>>();
const formattersByZone = new Map<string, Intl.DateTimeFormat>();

/** Noon is never skipped or repeated, the cases `fromZonedTime` gets wrong. */
function getNoonOffsetMs(epochDay: number, timeZone: string): number {
  const offsets = getOrCreate(
    noonOffsetsByZone,
    timeZone,
    () => new Map<number, number>(),
  );
  return getOrCreate(offsets, epochDay, () => {
    const noon = fromZonedTime(`${fromEpochDay(epochDay)}T12:00:00`, timeZone);
    return epochDay * DAY_MS + 12 * HOUR_MS - noon.getTime();
  });
}

/**
 * The zone's offsets before and after `epochDay`, whether that day is read in
 * UTC or in the zone. They are equal unless the clocks change around that day.
 */
export function getSurroundingOffsets(
  epochDay: number,
  timeZone: string,
): { beforeMs: number; afterMs: number } {
  return {
    beforeMs: getNoonOffsetMs(epochDay - 1, timeZone),
    afterMs: getNoonOffsetMs(epochDay + 2, timeZone),
  };
}

/** Throws a `RangeError` for a zone that the device does not know. */
function getFormatter(timeZone: string): Intl.DateTimeFormat {
  // Hermes on iOS labels parts correctly only for numeric en-US fields.
  return getOrCreate(
    formattersByZone,
    timeZone,
    () =>
      new Intl.DateTimeFormat('en-US', {
        timeZone,
        hourCycle: 'h23',
        hour: '2-digit',
        minute: '2-digit',
      }),
  );
}

function readMinuteOfDay(instantMs: number, timeZone: string): number {
  const parts = getFormatter(timeZone).formatToParts(instantMs);
  const readPart = (type: string): number =>
    Number(parts.find(part => part.type === type)?.value);
  return (readPart('hour') % 24) * 60 + readPart('minute');
}

export function getMinuteOfDay(wallClockMs: number): number {
  return Math.floor((wallClockMs % DAY_MS) / MINUTE_MS);
}

/** Local time minus UTC at `instantMs`. */
export function getUtcOffsetMs(instantMs: number, timeZone: string): number {
  const { beforeMs, afterMs } = getSurroundingOffsets(
    Math.floor(instantMs / DAY_MS),
    timeZone,
  );
  if (beforeMs === afterMs) {
    return beforeMs;
  }
  const isBeforeChange =
    readMinuteOfDay(instantMs, timeZone) ===
    getMinuteOfDay(instantMs + beforeMs);
  return isBeforeChange ? beforeMs : afterMs;
}

export function isKnownTimeZone(timeZone: string): boolean {
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}
