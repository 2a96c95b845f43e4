/** Synthesises assets/sounds/alarm.wav. Run with `npx tsx scripts/generate-alarm-sound.ts`. */
import { writeFileSync } from 'node:fs';

import notificationConfig from '../src/constants/notifications.json';

const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTES = 44;
const PEAK_AMPLITUDE = 0.95 * 0x7fff;
/** Each pulse fades in and out over this time, because a hard edge clicks. */
const RAMP_SEC = 0.004;

// Square waves near 520 Hz are the standard for waking sleepers. Their odd harmonics reach the 2 to
// 4 kHz band, where a phone's speaker is loudest. The highest stays below the Nyquist frequency.
const HARMONICS = [1, 3, 5, 7, 9];
const BURST_FREQUENCIES_HZ = [520, 1040, 520, 1040, 780, 1040];
const BURST_COUNT = 5;
const PULSE_SEC = 0.14;
const PULSE_GAP_SEC = 0.02;
const BURST_GAP_SEC = 0.24;

function createSilence(durationSec: number): number[] {
  return new Array<number>(Math.round(durationSec * SAMPLE_RATE_HZ)).fill(0);
}

function createPulse(frequencyHz: number): number[] {
  return createSilence(PULSE_SEC).map((_, sampleIndex) => {
    const timeSec = sampleIndex / SAMPLE_RATE_HZ;
    const phase = 2 * Math.PI * frequencyHz * timeSec;
    const envelope = Math.min(1, timeSec / RAMP_SEC, (PULSE_SEC - timeSec) / RAMP_SEC);
    return envelope * HARMONICS.reduce((sum, order) => sum + Math.sin(order * phase) / order, 0);
  });
}

function createBurst(): number[] {
  const pulses = BURST_FREQUENCIES_HZ.flatMap((frequencyHz) => [
    ...createPulse(frequencyHz),
    ...createSilence(PULSE_GAP_SEC),
  ]);
  return [...pulses, ...createSilence(BURST_GAP_SEC)];
}

/** Encodes `samples` as mono 16-bit linear PCM, scaled to PEAK_AMPLITUDE. */
function encodeWav(samples: number[]): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(HEADER_BYTES + dataBytes);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Size of the format chunk
  wav.writeUInt16LE(1, 20); // Linear PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataBytes, 40);

  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  samples.forEach((sample, index) => {
    const offset = HEADER_BYTES + index * BYTES_PER_SAMPLE;
    wav.writeInt16LE(Math.round((sample / peak) * PEAK_AMPLITUDE), offset);
  });
  return wav;
}

const samples = Array.from({ length: BURST_COUNT }, createBurst).flat();
writeFileSync(`assets/sounds/${notificationConfig.soundFileName}`, encodeWav(samples));
