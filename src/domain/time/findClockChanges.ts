import { getOrCreate } from '../getOrCreate';
import { containsInstant, type InstantRange } from './instantRange';
import { DAY_MS, MINUTE_MS } from './units';
import { getUtcOffsetMs } from './utcOffset';

/** No zone changes its clocks twice within this time. */
const SEARCH_STEP_MS = 14 * DAY_MS;

/** By zone and step. A bisection costs about ten zone conversions. */
const clockChangeCache = new Map<string, number>();

/** Both bounds are whole minutes, with different offsets. */
function bisectClockChange(range: InstantRange, timeZone: string): number {
  let { startMs, endMs } = range;
  const initialOffsetMs = getUtcOffsetMs(startMs, timeZone);
  while (endMs - startMs > MINUTE_MS) {
    const middleMs = Math.floor((startMs + endMs) / 2 / MINUTE_MS) * MINUTE_MS;
    if (getUtcOffsetMs(middleMs, timeZone) === initialOffsetMs) {
      startMs = middleMs;
    } else {
      endMs = middleMs;
    }
  }
  return endMs;
}

/** The instants in `range` at which `timeZone` changes its UTC offset. */
export function findClockChanges(
  range: InstantRange,
  timeZone: string,
): number[] {
  const changes: number[] = [];
  // Steps are aligned to the epoch so that repeated searches hit the cache.
  const firstStepMs =
    Math.floor((range.startMs - 1) / SEARCH_STEP_MS) * SEARCH_STEP_MS;
  for (
    let startMs = firstStepMs;
    startMs < range.endMs;
    startMs += SEARCH_STEP_MS
  ) {
    const endMs = startMs + SEARCH_STEP_MS;
    if (getUtcOffsetMs(startMs, timeZone) !== getUtcOffsetMs(endMs, timeZone)) {
      changes.push(
        getOrCreate(clockChangeCache, `${timeZone} ${startMs}`, () =>
          bisectClockChange({ startMs, endMs }, timeZone),
        ),
      );
    }
  }
  return changes.filter(changeMs => containsInstant(range, changeMs));
}
