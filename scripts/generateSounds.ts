/** Synthesizes the alarm sounds: `npx tsx scripts/generateSounds.ts`. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../src/assets/sounds/raw');
const SAMPLE_RATE_HZ = 44_100;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
/** About -1 dBFS, which leaves headroom for the device's resampler. */
const PEAK_SAMPLE = 29_000;
const FADE_OUT_SECONDS = 0.5;

/** One exponentially decaying sine. `ratio` multiplies the note's frequency. */
type Overtone = [ratio: number, gain: number, decaySeconds: number];
type Note = [startSeconds: number, frequencyHz: number, gain: number];
type Sound = {
  durationSeconds: number;
  attackSeconds: number;
  overtones: Overtone[];
  notes: Note[];
};

const SOUNDS: Record<string, Sound> = {
  // A trading floor's brass bell, struck rapidly. Close ratios produce beats.
  bell: {
    durationSeconds: 4.5,
    attackSeconds: 0.002,
    overtones: [
      [0.5, 0.2, 0.9],
      [1, 1, 0.6],
      [1.004, 0.35, 0.7],
      [1.19, 0.3, 0.35],
      [2, 0.65, 0.28],
      [2.74, 0.45, 0.16],
      [4.07, 0.28, 0.09],
      [5.43, 0.15, 0.05],
    ],
    notes: Array.from({ length: 13 }, (_, index): Note => [
      index * 0.2,
      830,
      index % 2 === 0 ? 1 : 0.8,
    ]),
  },
  // A rising A major arpeggio on a vibraphone bar, then its resolution.
  chime: {
    durationSeconds: 3.8,
    attackSeconds: 0.005,
    overtones: [
      [1, 1, 0.55],
      [2, 0.12, 0.3],
      [4, 0.16, 0.12],
    ],
    notes: [
      [0, 659.26, 0.8],
      [0.26, 880, 0.85],
      [0.52, 1108.73, 0.9],
      [1.04, 987.77, 0.8],
      [1.3, 1318.51, 1],
      [1.3, 880, 0.4],
    ],
  },
  // Three groups of three short electronic tones.
  pulse: {
    durationSeconds: 3,
    attackSeconds: 0.012,
    overtones: [
      [1, 1, 0.055],
      [2, 0.2, 0.04],
      [3, 0.14, 0.03],
    ],
    notes: [0, 0.9, 1.8].flatMap((start): Note[] => [
      [start, 1046.5, 0.85],
      [start + 0.16, 1046.5, 0.85],
      [start + 0.32, 1567.98, 1],
    ]),
  },
  // Phone speakers reproduce little under 400 Hz, so the overtones carry it.
  gong: {
    durationSeconds: 5.5,
    attackSeconds: 0.02,
    overtones: [
      [1, 0.6, 2],
      [1.008, 0.3, 2],
      [2.01, 0.7, 1.7],
      [2.025, 0.35, 1.6],
      [2.76, 0.7, 1.4],
      [2.78, 0.3, 1.3],
      [3.52, 0.5, 1.1],
      [4.61, 0.4, 0.9],
      [5.87, 0.26, 0.65],
      [7.43, 0.16, 0.45],
      [9.2, 0.09, 0.3],
    ],
    notes: [[0, 196, 1]],
  },
};

/** A raised cosine from 0 to 1; an abrupt level change is audible as a click. */
function getRampGain(fraction: number): number {
  return (1 - Math.cos(Math.PI * Math.min(Math.max(fraction, 0), 1))) / 2;
}

function getNoteAmplitude(sound: Sound, note: Note, seconds: number): number {
  const [startSeconds, frequencyHz, noteGain] = note;
  const elapsedSeconds = seconds - startSeconds;
  if (elapsedSeconds < 0) {
    return 0;
  }
  let amplitude = 0;
  for (const [ratio, gain, decaySeconds] of sound.overtones) {
    amplitude +=
      gain *
      Math.exp(-elapsedSeconds / decaySeconds) *
      Math.sin(2 * Math.PI * frequencyHz * ratio * elapsedSeconds);
  }
  return (
    amplitude * noteGain * getRampGain(elapsedSeconds / sound.attackSeconds)
  );
}

function synthesizeSamples(sound: Sound): number[] {
  const sampleCount = Math.round(sound.durationSeconds * SAMPLE_RATE_HZ);
  const amplitudes = Array.from({ length: sampleCount }, (_, index) => {
    const seconds = index / SAMPLE_RATE_HZ;
    const amplitude = sound.notes.reduce(
      (sum, note) => sum + getNoteAmplitude(sound, note, seconds),
      0,
    );
    return (
      amplitude *
      getRampGain((sound.durationSeconds - seconds) / FADE_OUT_SECONDS)
    );
  });
  const peak = amplitudes.reduce(
    (max, value) => Math.max(max, Math.abs(value)),
    0,
  );
  return amplitudes.map(value => Math.round((value / peak) * PEAK_SAMPLE));
}

function encodeMonoWav(samples: number[]): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Size of the format chunk
  wav.writeUInt16LE(1, 20); // Linear PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) =>
    wav.writeInt16LE(sample, WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE),
  );
  return wav;
}

for (const [name, sound] of Object.entries(SOUNDS)) {
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, `${name}.wav`),
    encodeMonoWav(synthesizeSamples(sound)),
  );
}
