import type { LiveCountdownService } from '../LiveCountdownService';

export function createNativeLiveCountdownService(): LiveCountdownService {
  return {};
}
