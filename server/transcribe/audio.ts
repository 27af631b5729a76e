// The audio format that the speech model takes, and the limits on an upload.
import { MAX_RECORDING_SECONDS } from '../../Rules/memorization/range';

/** In Hz. Samples are mono 32-bit floats. */
export const SAMPLE_RATE = 16_000;

// The extra second covers a recorder's stop latency and an encoder's padding.
export const MAX_AUDIO_SECONDS = MAX_RECORDING_SECONDS + 1;

// MAX_AUDIO_SECONDS of 48 kHz 16-bit stereo WAV is 22.2 MiB.
export const MAX_BODY_BYTES = 24 * 1024 * 1024;

export type DecodeError = 'unsupportedAudio' | 'invalidAudio' | 'audioTooLong';

export type DecodeResult = { samples: Float32Array } | { error: DecodeError };

export function concatenateSamples(parts: Float32Array[]): Float32Array {
  const samples = new Float32Array(parts.reduce((count, part) => count + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    samples.set(part, offset);
    offset += part.length;
  }
  return samples;
}
