import type { TokenStore } from '../../src/services/TokenStore';

export class FakeTokenStore implements TokenStore {
  token?: string;
  /** As the iOS keychain is between a restart and the first unlock. */
  isLocked = false;

  async readToken(): Promise<string | undefined> {
    this.assertUnlocked();
    return this.token;
  }

  async writeToken(token: string): Promise<void> {
    this.assertUnlocked();
    this.token = token;
  }

  async clearToken(): Promise<void> {
    this.assertUnlocked();
    this.token = undefined;
  }

  private assertUnlocked(): void {
    if (this.isLocked) {
      throw new Error('The fake keychain is locked');
    }
  }
}
