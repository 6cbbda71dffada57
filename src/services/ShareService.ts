import type { View } from 'react-native';

export type ShareImageOptions = {
  widthPx: number;
  heightPx: number;
  fileName: string;
};

export interface ShareService {
  /** Opens the share sheet with a PNG of `view`. Cancelling is not a failure. */
  shareView(view: View, options: ShareImageOptions): Promise<void>;
}
