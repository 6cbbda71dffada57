import { z } from 'zod';
import { getApiSchema } from '../api/getApiSchema';
import type { SyncedSettings } from '../api/types';
import { parseJson } from './parseOrIgnore';
import { sendRequest } from './sendRequest';
import type { MenuBarHost } from './types';

const PROFILE_KEY = 'profile';

/** Stored, so that the synced choices also apply offline. */
type Profile = { email: string; settings: SyncedSettings };

export type Account = {
  /** Undefined while signed out. */
  getProfile(): Profile | undefined;
  /** Returns false when the keychain refuses `token`. */
  signIn(email: string, token: string): boolean;
  /** Takes effect at once; the promise only waits for the revocation. */
  signOut(): Promise<void>;
  /** Resolves to false when the server has ended the session. */
  fetchSettings(): Promise<boolean>;
};

type Session = { token: string; profile: Profile };

function loadSession(host: MenuBarHost): Session | undefined {
  const profile = parseJson(
    host.readValue(PROFILE_KEY),
    z.object({ email: z.string(), settings: getApiSchema('SyncedSettings') }),
  );
  // The keychain outlives an uninstall, so a token alone is no session.
  const token = profile && host.readToken();
  return profile && token ? { token, profile } : undefined;
}

/** Only reads the account: the menu bar never uploads anything. */
export function createAccount(host: MenuBarHost): Account {
  let session = loadSession(host);

  function saveSession(token: string, profile: Profile): void {
    session = { token, profile };
    host.writeValue(PROFILE_KEY, JSON.stringify(profile));
  }

  function clearSession(): void {
    session = undefined;
    host.writeValue(PROFILE_KEY, null);
    host.writeToken(null);
  }

  return {
    getProfile: () => session?.profile,

    signIn(email, token) {
      const isSaved = host.writeToken(token);
      if (isSaved) {
        saveSession(token, { email, settings: {} });
      }
      return isSaved;
    },

    async signOut() {
      const token = session?.token;
      clearSession();
      await sendRequest(host, 'POST', '/auth/sign-out', { token });
    },

    async fetchSettings() {
      if (!session) {
        return true;
      }
      const { token, profile } = session;
      const { status, body } = await sendRequest(host, 'GET', '/sync', {
        token,
      });
      if (session?.token !== token) {
        return true;
      }
      if (status === 401) {
        clearSession();
        return false;
      }
      const syncState = parseJson(
        body,
        z.object({ settings: getApiSchema('SyncedSettings') }),
      );
      if (syncState) {
        saveSession(token, { ...profile, settings: syncState.settings });
      }
      return true;
    },
  };
}
