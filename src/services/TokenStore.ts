/** The session token. Every call can reject, as it does on a locked keychain. */
export interface TokenStore {
  readToken(): Promise<string | undefined>;
  writeToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}
