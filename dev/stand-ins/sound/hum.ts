import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

/** At a byte a sample, a second weighs about as much as a second from a phone's recorder. */
const SAMPLE_RATE = 5500;
const NOTES_HZ = [262, 330, 392, 330];
const NOTE_SAMPLES = SAMPLE_RATE / 3;
const NOISE = 16;

function littleEndian(bytes: number, value: number): Uint8Array {
  return Uint8Array.from({ length: bytes }, (_, index) => value >>> (8 * index));
}

function chunk(name: string, ...parts: Uint8Array[]): Uint8Array {
  const body = concatBytes(...parts);
  return concatBytes(utf8ToBytes(name), littleEndian(4, body.length), body);
}

function monoWav(samples: Uint8Array): Uint8Array {
  const [one, rate] = [littleEndian(2, 1), littleEndian(4, SAMPLE_RATE)];
  // PCM, channels, samples a second, bytes a second, bytes a sample, bits a sample.
  const format = chunk('fmt ', one, one, rate, rate, one, littleEndian(2, 8));
  return chunk('RIFF', utf8ToBytes('WAVE'), format, chunk('data', samples));
}

/**
 * A tune in place of a voice. A triangle wave uses all byte values evenly and the noise keeps it
 * from repeating, so it compresses as badly as AAC and takes as long to send.
 */
export function hum(ms: number, random: () => number): Uint8Array {
  const evenLength = 2 * Math.round((ms * SAMPLE_RATE) / 2000);
  let phase = 0.25;
  const samples = Uint8Array.from({ length: evenLength }, (_, index) => {
    const note = NOTES_HZ[Math.floor(index / NOTE_SAMPLES) % NOTES_HZ.length] ?? 0;
    phase = (phase + note / SAMPLE_RATE) % 1;
    return Math.abs(2 * phase - 1) * (256 - NOISE) + random() * NOISE;
  });
  return monoWav(samples);
}
