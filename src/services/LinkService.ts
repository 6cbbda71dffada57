import type { Unsubscribe } from './Unsubscribe';

export interface LinkService {
  /** Calls `listener` with the link that launched the app, then with later ones. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}
