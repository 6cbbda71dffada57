import type { TokenStore } from '../TokenStore';

export function createNativeTokenStore(): TokenStore {
  return {};
}
