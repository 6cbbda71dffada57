import { createContext, useContext, useSyncExternalStore } from 'react';
import { MINUTE_MS } from '../domain/time/units';
import type { Unsubscribe } from '../services/Unsubscribe';

export type TickSource = {
  /** The time of the latest tick. */
  getNowMs(): number;
  subscribe(listener: () => void): Unsubscribe;
};

export const TickContext = createContext<TickSource | undefined>(undefined);

export function useTickSource(): TickSource {
  const source = useContext(TickContext);
  if (!source) {
    throw new Error('useTickSource was called outside TickContext');
  }
  return source;
}

/**
 * Evaluates `select` on every tick, and re-renders only when its result
 * changes. `select` must be cheap: arithmetic, and no zone conversion.
 */
export function useClockValue<Value extends string | number | boolean>(
  select: (nowMs: number) => Value,
): Value {
  const { subscribe, getNowMs } = useTickSource();
  return useSyncExternalStore(subscribe, () => select(getNowMs()));
}

/** The start of the current minute. No status changes within a minute. */
export function useCurrentMinuteMs(): number {
  return useClockValue(nowMs => nowMs - (nowMs % MINUTE_MS));
}
