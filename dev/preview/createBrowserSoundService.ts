import type { SoundService } from '../../src/services/SoundService';

export function createBrowserSoundService(): SoundService {
  const audio = new Audio();
  return {
    async playPreview(sound) {
      audio.src = new URL(
        `../../src/assets/sounds/raw/${sound}.wav`,
        import.meta.url,
      ).href;
      await audio.play();
    },
    stopPreview: () => audio.pause(),
  };
}
