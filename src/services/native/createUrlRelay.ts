import type { Unsubscribe } from '../Unsubscribe';

export type UrlRelay = {
  emit(url: string): void;
  subscribe(listener: (url: string) => void): Unsubscribe;
};

/** Holds the latest link until navigation is ready to follow it. */
export function createUrlRelay(): UrlRelay {
  let listener: ((url: string) => void) | undefined;
  let heldUrl: string | undefined;

  function emit(url: string): void {
    heldUrl = listener ? undefined : url;
    listener?.(url);
  }

  return {
    emit,
    subscribe(newListener) {
      listener = newListener;
      if (heldUrl) {
        emit(heldUrl);
      }
      return () => {
        // A recreated Android activity can subscribe before the old one leaves.
        if (listener === newListener) {
          listener = undefined;
        }
      };
    },
  };
}
