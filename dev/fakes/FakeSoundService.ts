import type { AlarmSound } from '../../src/domain/alarms/alarmSounds';
import type { SoundService } from '../../src/services/SoundService';

export class FakeSoundService implements SoundService {
  playingSound?: AlarmSound;

  async playPreview(sound: AlarmSound): Promise<void> {
    this.playingSound = sound;
  }

  stopPreview(): void {
    this.playingSound = undefined;
  }
}
