/** Synthesizes the timer's sounds into assets/sounds. Run: npx tsx apps/mobile/scripts/generate-sounds.ts */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { BeepName } from '@hangboard/core';

interface Tone {
  frequencyHz: number;
  durationMs: number;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');
const BEEP_SAMPLE_RATE_HZ = 22_050;
const SILENCE_SAMPLE_RATE_HZ = 8_000;
const SILENCE_DURATION_SEC = 10;
const FADE_MS = 8;
const PEAK_AMPLITUDE = 0.8 * 2 ** 15;

// High means hang and low means let go. Every pitch is in the range that phone speakers carry.
const BEEP_TONES: Record<BeepName, Tone[]> = {
  tick: [{ frequencyHz: 880, durationMs: 70 }],
  hang: [{ frequencyHz: 1760, durationMs: 280 }],
  rest: [{ frequencyHz: 587, durationMs: 280 }],
  setDone: [
    { frequencyHz: 880, durationMs: 130 },
    { frequencyHz: 587, durationMs: 240 },
  ],
  warning: [
    { frequencyHz: 1175, durationMs: 80 },
    { frequencyHz: 0, durationMs: 50 },
    { frequencyHz: 1175, durationMs: 80 },
  ],
  finish: [
    { frequencyHz: 587, durationMs: 120 },
    { frequencyHz: 740, durationMs: 120 },
    { frequencyHz: 880, durationMs: 120 },
    { frequencyHz: 1175, durationMs: 320 },
  ],
};

/** Returns a sine with its second harmonic, faded at both ends so that it does not click. */
function synthesizeTone({ frequencyHz, durationMs }: Tone): number[] {
  const sampleCount = Math.round((durationMs / 1000) * BEEP_SAMPLE_RATE_HZ);
  return Array.from({ length: sampleCount }, (_, sampleIndex) => {
    const timeMs = (sampleIndex / BEEP_SAMPLE_RATE_HZ) * 1000;
    const gain = Math.min(1, timeMs / FADE_MS, (durationMs - timeMs) / FADE_MS);
    const angle = 2 * Math.PI * frequencyHz * (timeMs / 1000);
    return Math.round(
      PEAK_AMPLITUDE * gain * (0.85 * Math.sin(angle) + 0.15 * Math.sin(2 * angle)),
    );
  });
}

/** Encodes `samples` as a mono 16-bit PCM WAV file. */
function encodeWav(samples: Int16Array, sampleRateHz: number): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(sampleRateHz, 24);
  header.writeUInt32LE(sampleRateHz * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per frame
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

function writeSound(name: string, samples: Int16Array, sampleRateHz: number): void {
  const fileName = `${name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}.wav`;
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), encodeWav(samples, sampleRateHz));
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, tones] of Object.entries(BEEP_TONES)) {
  writeSound(name, Int16Array.from(tones.flatMap(synthesizeTone)), BEEP_SAMPLE_RATE_HZ);
}
writeSound(
  'silence',
  new Int16Array(SILENCE_DURATION_SEC * SILENCE_SAMPLE_RATE_HZ),
  SILENCE_SAMPLE_RATE_HZ,
);
