// The only module that consults the zone database. A conversion costs tens of
// microseconds, so each zone is sampled once per step and the result is cached.
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { getOrCreate } from '../getOrCreate';
import { fromEpochDay } from './calendarDate';
import type { InstantRange } from './instantRange';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './units';

/** No zone changes its clocks twice within this time. */
const STEP_DAYS = 14;

type OffsetSample = { atMs: number; offsetMs: number };

/** The range from one sample of a zone's UTC offset to the next. */
type OffsetStep = InstantRange & {
  beforeMs: number;
  afterMs: number;
  /** When `afterMs` replaces `beforeMs`; infinite if they are equal. */
  changeMs: number;
};

const samplesByZoneAndStep = new Map<string, OffsetSample>();
const stepsByZone = new Map<string, Map<number, OffsetStep>>();
const formattersByZone = new Map<string, Intl.DateTimeFormat>();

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

/** Noon is never skipped or repeated, the cases `fromZonedTime` gets wrong. */
function getNoonSample(stepIndex: number, timeZone: string): OffsetSample {
  return getOrCreate(samplesByZoneAndStep, `${timeZone} ${stepIndex}`, () => {
    // In every zone, noon on this date comes after `stepIndex * STEP_DAYS` in UTC.
    const epochDay = stepIndex * STEP_DAYS + 1;
    const noon = fromZonedTime(`${fromEpochDay(epochDay)}T12:00:00`, timeZone);
    const atMs = noon.getTime();
    return { atMs, offsetMs: epochDay * DAY_MS + 12 * HOUR_MS - atMs };
  });
}

/** The first minute in `range` at which the offset is no longer `offsetMs`. */
function bisectClockChange(
  range: InstantRange,
  offsetMs: number,
  timeZone: string,
): number {
  let { startMs, endMs } = range;
  while (endMs - startMs > MINUTE_MS) {
    const middleMs = Math.floor((startMs + endMs) / 2 / MINUTE_MS) * MINUTE_MS;
    if (
      readMinuteOfDay(middleMs, timeZone) ===
      getMinuteOfDay(middleMs + offsetMs)
    ) {
      startMs = middleMs;
    } else {
      endMs = middleMs;
    }
  }
  return endMs;
}

function getOffsetStep(stepIndex: number, timeZone: string): OffsetStep {
  const steps = getOrCreate(
    stepsByZone,
    timeZone,
    () => new Map<number, OffsetStep>(),
  );
  return getOrCreate(steps, stepIndex, () => {
    const start = getNoonSample(stepIndex, timeZone);
    const end = getNoonSample(stepIndex + 1, timeZone);
    const range = { startMs: start.atMs, endMs: end.atMs };
    return {
      ...range,
      beforeMs: start.offsetMs,
      afterMs: end.offsetMs,
      changeMs:
        start.offsetMs === end.offsetMs
          ? Infinity
          : bisectClockChange(range, start.offsetMs, timeZone),
    };
  });
}

/** The step that contains `instantMs`. */
export function findOffsetStep(
  instantMs: number,
  timeZone: string,
): OffsetStep {
  const stepIndex = Math.floor(instantMs / DAY_MS / STEP_DAYS);
  const step = getOffsetStep(stepIndex, timeZone);
  return instantMs < step.startMs
    ? getOffsetStep(stepIndex - 1, timeZone)
    : step;
}

/** Local time minus UTC at `instantMs`. */
export function getUtcOffsetMs(instantMs: number, timeZone: string): number {
  const { beforeMs, afterMs, changeMs } = findOffsetStep(instantMs, timeZone);
  return instantMs < changeMs ? beforeMs : afterMs;
}

export function isKnownTimeZone(timeZone: string): boolean {
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}
