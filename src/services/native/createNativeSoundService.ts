import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import type { SoundService } from '../SoundService';

export function createNativeSoundService(): SoundService {
  let player: Sound | undefined;

  function stopPreview(): void {
    player?.stop().release();
    player = undefined;
  }

  return {
    stopPreview,
    playPreview(sound) {
      stopPreview();
      if (Platform.OS === 'ios') {
        // The default category stops the audio of other apps.
        Sound.setCategory('Ambient');
      }
      return new Promise((resolve, reject) => {
        // On Android, the library drops the extension and looks in res/raw.
        const newPlayer = new Sound(
          `${sound}.wav`,
          Sound.MAIN_BUNDLE,
          error => {
            if (error) {
              reject(new Error(`Sound ${sound} could not be loaded`));
              return;
            }
            // Another preview can start, or the sheet close, during the load.
            if (player === newPlayer) {
              // The library replays an unreleased player when the audio route changes.
              newPlayer.play(() => newPlayer.release());
            } else {
              newPlayer.release();
            }
            resolve();
          },
        );
        player = newPlayer;
      });
    },
  };
}
