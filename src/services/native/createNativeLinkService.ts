import { Linking } from 'react-native';
import type { LinkService } from '../LinkService';

export function createNativeLinkService(): LinkService {
  return {
    subscribe(listener) {
      // Read on each subscription: Android can start a new activity, with a new
      // link, in a process that is already running.
      Linking.getInitialURL().then(url => url && listener(url));
      const subscription = Linking.addEventListener('url', ({ url }) =>
        listener(url),
      );
      return () => subscription.remove();
    },
  };
}
