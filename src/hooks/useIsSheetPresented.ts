import { createContext, useContext, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import {
  createSerialQueue,
  type SerialQueue,
} from '../store/createSerialQueue';

/** Longer than UIKit's animation that dismisses a modal. */
const DISMISSAL_MS = Platform.OS === 'ios' ? 450 : 0;

export const SheetQueueContext =
  createContext<SerialQueue>(createSerialQueue());

/**
 * Becomes true once every sheet that was requested earlier has gone. iOS refuses
 * to present a modal while another is shown or leaving, and never retries.
 */
export function useIsSheetPresented(isRequested: boolean): boolean {
  const enqueue = useContext(SheetQueueContext);
  const [isPresented, setIsPresented] = useState(false);

  useEffect(() => {
    if (!isRequested) {
      return;
    }
    let isCancelled = false;
    let releaseQueue: (() => void) | undefined;
    enqueue(async () => {
      if (!isCancelled) {
        setIsPresented(true);
        await new Promise<void>(resolve => {
          releaseQueue = resolve;
        });
      }
    });
    return () => {
      isCancelled = true;
      setIsPresented(false);
      setTimeout(() => releaseQueue?.(), DISMISSAL_MS);
    };
  }, [enqueue, isRequested]);

  return isRequested && isPresented;
}
