import { useState } from 'react';
import type { View } from 'react-native';
import { toastShown } from '../store/toastSlice';
import { useAppDispatch } from './useAppStore';
import { useServices } from './useServices';

type ShareCardState = {
  /** Set while the card has to be mounted. */
  capturedAtMs?: number;
  startSharing(): void;
  shareCard(view: View): Promise<void>;
};

export function useShareCard(exchangeId: string): ShareCardState {
  const { clock, share } = useServices();
  const dispatch = useAppDispatch();
  const [capturedAtMs, setCapturedAtMs] = useState<number>();

  async function shareCard(view: View): Promise<void> {
    try {
      await share.shareView(view, {
        widthPx: 1080,
        heightPx: 1350,
        fileName: `bellhour-${exchangeId}.png`,
      });
    } catch {
      dispatch(toastShown({ messageKey: 'marketDetail.shareFailed' }));
    }
    setCapturedAtMs(undefined);
  }

  return {
    capturedAtMs,
    startSharing: () => setCapturedAtMs(clock.getNowMs()),
    shareCard,
  };
}
