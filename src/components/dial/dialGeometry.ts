import type { InstantRange } from '../../domain/time/instantRange';
import { DAY_MS } from '../../domain/time/units';
import { toWallClockMs } from '../../domain/time/zonedTime';

export type Point = { x: number; y: number };

/** Fractions of a turn, clockwise from midnight at the top. */
export type Arc = { start: number; end: number };

/** By the wall clock, so that the hour labels hold on a 23- or 25-hour day. */
export function toDayFraction(instantMs: number, timeZone: string): number {
  return (toWallClockMs(instantMs, timeZone) % DAY_MS) / DAY_MS;
}

/** The part of `range` that lies within `day`. */
export function toArc(
  range: InstantRange,
  day: InstantRange,
  timeZone: string,
): Arc {
  const toClampedFraction = (instantMs: number): number =>
    instantMs >= day.endMs
      ? 1
      : toDayFraction(Math.max(instantMs, day.startMs), timeZone);
  return {
    start: toClampedFraction(range.startMs),
    end: toClampedFraction(range.endMs),
  };
}

/** Relative to the dial's center. */
export function toPoint(fraction: number, radius: number): Point {
  const angle = fraction * 2 * Math.PI;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

export function toArcPath({ start, end }: Arc, radius: number): string {
  const from = toPoint(start, radius);
  const to = toPoint(end, radius);
  return `M ${from.x} ${from.y} A ${radius} ${radius} 0 ${end - start > 0.5 ? 1 : 0} 1 ${to.x} ${to.y}`;
}
