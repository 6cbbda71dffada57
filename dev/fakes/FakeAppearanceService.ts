import type { AppearanceMode } from '../../src/domain/settings/settings';
import type { AppearanceService } from '../../src/services/AppearanceService';

export class FakeAppearanceService implements AppearanceService {
  mode: AppearanceMode = 'system';

  setMode(mode: AppearanceMode): void {
    this.mode = mode;
  }
}
