import { SECOND_MS } from '../domain/time/units';
import type { TickSource } from '../hooks/useClock';
import type { ClockService } from '../services/ClockService';

export type Ticker = TickSource & {
  /** Ticks at once, then at the start of every second. */
  start(): void;
  stop(): void;
};

export function createTicker(clock: ClockService): Ticker {
  const listeners = new Set<() => void>();
  let nowMs = clock.getNowMs();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function stop(): void {
    clearTimeout(timer);
  }

  function tick(): void {
    stop();
    nowMs = clock.getNowMs();
    timer = setTimeout(tick, SECOND_MS - (nowMs % SECOND_MS));
    listeners.forEach(listener => listener());
  }

  return {
    start: tick,
    stop,
    getNowMs: () => nowMs,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
