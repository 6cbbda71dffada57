import type { Unsubscribe } from './Unsubscribe';

export interface ConnectivityService {
  /** Calls `listener` with the current state soon, and then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
