import type { LiveCountdownService } from '../../src/services/LiveCountdownService';

export class FakeLiveCountdownService implements LiveCountdownService {}
