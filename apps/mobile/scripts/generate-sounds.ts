/** Synthesizes the timer's sounds into assets/sounds. Run: npx tsx apps/mobile/scripts/generate-sounds.ts */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { BeepName } from '@hangboard/core';

import { BEEP_TONES, encodeWav, synthesizeBeep } from '../src/services/beep/beep-synthesis';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');
const BEEP_SAMPLE_RATE_HZ = 22_050;
const SILENCE_SAMPLE_RATE_HZ = 8_000;
const SILENCE_DURATION_SEC = 10;

function writeSound(name: string, samples: Int16Array, sampleRateHz: number): void {
  const fileName = `${name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}.wav`;
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), encodeWav(samples, sampleRateHz));
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const name of Object.keys(BEEP_TONES) as BeepName[]) {
  writeSound(name, synthesizeBeep(name, BEEP_SAMPLE_RATE_HZ), BEEP_SAMPLE_RATE_HZ);
}
writeSound(
  'silence',
  new Int16Array(SILENCE_DURATION_SEC * SILENCE_SAMPLE_RATE_HZ),
  SILENCE_SAMPLE_RATE_HZ,
);
