import type { BeepName, ScheduledBeep } from '@hangboard/core';

interface Tone {
  frequencyHz: number;
  durationMs: number;
}

const FADE_MS = 8;
const PEAK_AMPLITUDE = 0.8 * 2 ** 15;
const WAV_HEADER_BYTE_COUNT = 44;

// High means hang and low means let go. Every pitch is in the range that phone speakers carry.
export const BEEP_TONES: Record<BeepName, Tone[]> = {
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

function countSamples(durationMs: number, sampleRateHz: number): number {
  return Math.round((durationMs / 1000) * sampleRateHz);
}

/** Returns a sine with its second harmonic, faded at both ends so that it does not click. */
function synthesizeTone({ frequencyHz, durationMs }: Tone, sampleRateHz: number): number[] {
  return Array.from({ length: countSamples(durationMs, sampleRateHz) }, (_, sampleIndex) => {
    const timeMs = (sampleIndex / sampleRateHz) * 1000;
    const gain = Math.min(1, timeMs / FADE_MS, (durationMs - timeMs) / FADE_MS);
    const angle = 2 * Math.PI * frequencyHz * (timeMs / 1000);
    return Math.round(
      PEAK_AMPLITUDE * gain * (0.85 * Math.sin(angle) + 0.15 * Math.sin(2 * angle)),
    );
  });
}

export function synthesizeBeep(name: BeepName, sampleRateHz: number): Int16Array {
  return Int16Array.from(BEEP_TONES[name].flatMap((tone) => synthesizeTone(tone, sampleRateHz)));
}

/** Returns `durationMs` of samples with each beep at its offset, cut off at the end. */
export function synthesizeTrack(
  beeps: readonly ScheduledBeep[],
  durationMs: number,
  sampleRateHz: number,
): Int16Array {
  const samples = new Int16Array(countSamples(durationMs, sampleRateHz));
  const samplesByName: Partial<Record<BeepName, Int16Array>> = {};
  for (const { name, offsetMs } of beeps) {
    const beepSamples = (samplesByName[name] ??= synthesizeBeep(name, sampleRateHz));
    const remainder = samples.subarray(countSamples(offsetMs, sampleRateHz));
    remainder.set(beepSamples.subarray(0, remainder.length));
  }
  return samples;
}

/** Encodes `samples` as a mono 16-bit PCM WAV file. */
export function encodeWav(samples: Int16Array, sampleRateHz: number): Uint8Array {
  const bytes = new Uint8Array(WAV_HEADER_BYTE_COUNT + samples.byteLength);
  const header = new DataView(bytes.buffer);
  const encoder = new TextEncoder();
  bytes.set(encoder.encode('RIFF'), 0);
  header.setUint32(4, bytes.length - 8, true);
  bytes.set(encoder.encode('WAVEfmt '), 8);
  header.setUint32(16, 16, true); // Size of the format chunk
  header.setUint16(20, 1, true); // PCM
  header.setUint16(22, 1, true); // Channel count
  header.setUint32(24, sampleRateHz, true);
  header.setUint32(28, sampleRateHz * 2, true); // Bytes per second
  header.setUint16(32, 2, true); // Bytes per frame
  header.setUint16(34, 16, true); // Bits per sample
  bytes.set(encoder.encode('data'), 36);
  header.setUint32(40, samples.byteLength, true);
  new Int16Array(bytes.buffer, WAV_HEADER_BYTE_COUNT).set(samples);
  return bytes;
}
