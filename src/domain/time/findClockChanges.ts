import { containsInstant, type InstantRange } from './instantRange';
import { findOffsetStep } from './utcOffset';

/** The instants in `range` at which `timeZone` changes its UTC offset. */
export function findClockChanges(
  range: InstantRange,
  timeZone: string,
): number[] {
  const changes: number[] = [];
  let instantMs = range.startMs;
  while (instantMs < range.endMs) {
    const { changeMs, endMs } = findOffsetStep(instantMs, timeZone);
    if (containsInstant(range, changeMs)) {
      changes.push(changeMs);
    }
    instantMs = endMs;
  }
  return changes;
}
