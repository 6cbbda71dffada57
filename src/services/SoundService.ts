import type { AlarmSound } from '../domain/alarms/alarmSounds';

export interface SoundService {
  /** Stops any other preview. Rejects if `sound` cannot be loaded. */
  playPreview(sound: AlarmSound): Promise<void>;
  stopPreview(): void;
}
