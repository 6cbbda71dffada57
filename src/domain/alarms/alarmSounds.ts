/** Each is also the name of a WAV file in `src/assets/sounds/raw`. */
export const ALARM_SOUNDS = ['bell', 'chime', 'pulse', 'gong'] as const;

export type AlarmSound = (typeof ALARM_SOUNDS)[number];

/** A sound synced from a newer version of the app plays as the first one. */
export function resolveAlarmSound(sound: string): AlarmSound {
  return (
    ALARM_SOUNDS.find(knownSound => knownSound === sound) ?? ALARM_SOUNDS[0]
  );
}
