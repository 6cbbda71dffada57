import type { TokenStore } from '../../src/services/TokenStore';

const TOKEN_KEY = 'preview.token';

/** Keeps the preview signed in across a reload. */
export const browserTokenStore: TokenStore = {
  readToken: async () => localStorage.getItem(TOKEN_KEY) ?? undefined,
  writeToken: async token => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};
