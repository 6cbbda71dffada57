import type { Unsubscribe } from './Unsubscribe';

export interface ClockService {
  getNowMs(): number;
  /** The device's current IANA zone. */
  getTimeZone(): string;
  /** Calls `listener` when the zone changes or the clock is set. */
  subscribe(listener: () => void): Unsubscribe;
}
