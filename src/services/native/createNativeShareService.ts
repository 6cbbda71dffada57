import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import type { ShareService } from '../ShareService';

export function createNativeShareService(): ShareService {
  return {
    async shareView(view, { widthPx, heightPx, fileName }) {
      const base64 = await captureRef(view, {
        format: 'png',
        result: 'base64',
        width: widthPx,
        height: heightPx,
        sizeUnit: 'px',
      });
      // view-shot's own file can land in Android's external cache, which the
      // share library's FileProvider does not expose.
      const path = `${CachesDirectoryPath}/${fileName}`;
      await writeFile(path, base64, 'base64');
      await Share.open({
        url: `file://${path}`,
        type: 'image/png',
        failOnCancel: false,
      });
    },
  };
}
