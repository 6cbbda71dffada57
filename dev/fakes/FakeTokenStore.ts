import type { TokenStore } from '../../src/services/TokenStore';

export class FakeTokenStore implements TokenStore {}
