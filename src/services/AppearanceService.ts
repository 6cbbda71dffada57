import type { AppearanceMode } from '../domain/settings/settings';

export interface AppearanceService {
  /** Applies `mode` to what the OS draws: the keyboard, pickers and system bars. */
  setMode(mode: AppearanceMode): void;
}
