import { Linking } from 'react-native';
import type { LinkService } from '../LinkService';
import { createUrlRelay } from './createUrlRelay';

export type NativeLinkService = LinkService & {
  /** Call once per mount of the root view, with its `initialUrl` prop. */
  openLaunchUrl(sceneUrl: string | undefined): Promise<void>;
};

export function createNativeLinkService(): NativeLinkService {
  const relay = createUrlRelay();
  Linking.addEventListener('url', ({ url }) => relay.emit(url));
  return {
    subscribe: relay.subscribe,
    async openLaunchUrl(sceneUrl) {
      // Under iOS's scene lifecycle, `getInitialURL` never has the link.
      const url = sceneUrl ?? (await Linking.getInitialURL());
      if (url) {
        relay.emit(url);
      }
    },
  };
}
