import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStore } from '../TokenStore';

const service = 'com.bellhour.app.session';

/**
 * iOS keeps keychain items across a reinstall. `syncNow` discards such a token
 * on the first launch, because the stored state then says signed out.
 */
export function createNativeTokenStore(): TokenStore {
  return {
    async readToken() {
      const credentials = await getGenericPassword({ service });
      return credentials ? credentials.password : undefined;
    },
    async writeToken(token) {
      const result = await setGenericPassword('token', token, {
        service,
        // Readable by a background sync, and left out of backups.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (!result) {
        throw new Error('setGenericPassword did not store the token');
      }
    },
    async clearToken() {
      await resetGenericPassword({ service });
    },
  };
}
