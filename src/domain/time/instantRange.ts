/** Includes `startMs` and excludes `endMs`. */
export type InstantRange = { startMs: number; endMs: number };

export function containsInstant(
  range: InstantRange,
  instantMs: number,
): boolean {
  return range.startMs <= instantMs && instantMs < range.endMs;
}

export function intersectRanges(
  first: InstantRange,
  second: InstantRange,
): InstantRange | undefined {
  const startMs = Math.max(first.startMs, second.startMs);
  const endMs = Math.min(first.endMs, second.endMs);
  return startMs < endMs ? { startMs, endMs } : undefined;
}

/** How far `instantMs` is through `range`, clamped to 0–1. */
export function getProgress(range: InstantRange, instantMs: number): number {
  const fraction = (instantMs - range.startMs) / (range.endMs - range.startMs);
  return Math.min(1, Math.max(0, fraction));
}
