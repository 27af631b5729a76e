// Decodes a recording to normalized mono audio, cuts its opening and encodes MP3. The codecs are WebAssembly.
import decode from 'audio-decode';
import { createMp3Encoder } from 'wasm-media-encoders';

interface MonoAudio {
  /** Values in [-1, 1]. */
  samples: Float32Array;
  sampleRate: number;
}

const FADE_SECONDS = 1;

const TARGET_PEAK = 0.9;
const SILENCE_PEAK = 0.001;
const MP3_BITRATE_KBPS = 64;

export function getDurationSeconds({ samples, sampleRate }: MonoAudio): number {
  return samples.length / sampleRate;
}

export async function decodeToMono(bytes: Uint8Array): Promise<MonoAudio> {
  const { channelData, sampleRate } = await decode(bytes).catch((error: Error) => {
    throw new Error(`The source is not decodable audio (${error.message}). Use Ogg, MP3, WAV, FLAC or M4A.`);
  });
  const mixedSamples = Float32Array.from(channelData[0] ?? [], (_, index) =>
    channelData.reduce((sum, channel) => sum + (channel[index] ?? 0), 0),
  );
  const peak = mixedSamples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  if (peak < SILENCE_PEAK) throw new Error('The source contains no audible samples.');
  return { samples: mixedSamples.map((sample) => (sample * TARGET_PEAK) / peak), sampleRate };
}

/** Returns the first `cutSeconds` of `audio`, followed by a linear fade of FADE_SECONDS. */
export function cutOpening({ samples, sampleRate }: MonoAudio, cutSeconds: number): MonoAudio {
  const opening = samples.subarray(0, Math.round((cutSeconds + FADE_SECONDS) * sampleRate));
  const getGain = (index: number) => Math.min(1, (opening.length - 1 - index) / (FADE_SECONDS * sampleRate));
  return { samples: opening.map((sample, index) => sample * getGain(index)), sampleRate };
}

export async function encodeMp3({ samples, sampleRate }: MonoAudio): Promise<Buffer> {
  const encoder = await createMp3Encoder();
  encoder.configure({ sampleRate, channels: 1, bitrate: MP3_BITRATE_KBPS });
  // The encoder reuses its output buffer, so each result is copied before the next call.
  const frames = Buffer.from(encoder.encode([samples]));
  return Buffer.concat([frames, encoder.finalize()]);
}
