// Decodes m4a, WebM, WAV or MP3 bytes in memory to mono samples at SAMPLE_RATE.
import { create as createResampler } from '@alexanderolsen/libsamplerate-js';
import { decodeChunked, type AudioData } from 'audio-decode';
import { parseBuffer } from 'music-metadata';
import { concatenateSamples, MAX_AUDIO_SECONDS, SAMPLE_RATE, type DecodeResult } from './audio';

type AudioFormat = 'm4a' | 'webm' | 'wav' | 'mp3';

// Matched against the first 12 bytes, read as Latin-1.
const FORMAT_SIGNATURES: [AudioFormat, RegExp][] = [
  ['m4a', /^.{4}ftyp/s],
  ['webm', /^\x1A\x45\xDF\xA3/],
  ['wav', /^RIFF.{4}WAVE/s],
  ['mp3', /^(ID3|\xFF[\xE2\xE3\xF2\xF3\xFA\xFB])/],
];

// Small chunks let decoding stop at the duration limit, and the WebM decoder is far slower on large ones.
const CHUNK_BYTES = 8 * 1024;
const MIN_INPUT_SAMPLE_RATE = 8_000;
const MAX_INPUT_SAMPLE_RATE = 192_000;

function detectFormat(bytes: Uint8Array): AudioFormat | undefined {
  const header = Buffer.from(bytes.subarray(0, 12)).toString('latin1');
  return FORMAT_SIGNATURES.find(([, signature]) => signature.test(header))?.[0];
}

async function* splitIntoChunks(bytes: Uint8Array, chunkBytes: number): AsyncGenerator<Uint8Array> {
  for (let offset = 0; offset < bytes.length; offset += chunkBytes) yield bytes.subarray(offset, offset + chunkBytes);
}

function mixToMono({ channelData }: AudioData): Float32Array {
  const mono = new Float32Array(channelData[0]?.length ?? 0);
  for (const channel of channelData) {
    for (let index = 0; index < mono.length; index++) mono[index]! += channel[index]! / channelData.length;
  }
  return mono;
}

async function decodeSamples(chunks: AsyncIterable<Uint8Array>, format: AudioFormat): Promise<DecodeResult> {
  const parts: Float32Array[] = [];
  let durationSeconds = 0;
  let inputSampleRate = 0;
  for await (const audio of decodeChunked(chunks, format)) {
    inputSampleRate = audio.sampleRate;
    if (inputSampleRate < MIN_INPUT_SAMPLE_RATE || inputSampleRate > MAX_INPUT_SAMPLE_RATE) {
      return { error: 'unsupportedAudio' };
    }
    const mono = mixToMono(audio);
    durationSeconds += mono.length / inputSampleRate;
    if (durationSeconds > MAX_AUDIO_SECONDS) return { error: 'audioTooLong' };
    parts.push(mono);
  }
  if (parts.length === 0) return { error: 'invalidAudio' };

  const resampler = await createResampler(1, inputSampleRate, SAMPLE_RATE);
  const samples = concatenateSamples(parts.map((part) => resampler.full(part)));
  resampler.destroy();
  return samples.every(Number.isFinite) ? { samples } : { error: 'invalidAudio' };
}

/** Rejects if the decoder fails on corrupt data. */
export async function decodeAudio(bytes: Uint8Array): Promise<DecodeResult> {
  const format = detectFormat(bytes);
  if (!format) return { error: 'unsupportedAudio' };
  if (format !== 'm4a') return decodeSamples(splitIntoChunks(bytes, CHUNK_BYTES), format);

  // Phones write the m4a index last, so no sample can be decoded before the final chunk. The index has the duration.
  const metadata = await parseBuffer(bytes, { mimeType: 'audio/mp4' }, { skipCovers: true });
  if ((metadata.format.duration ?? 0) > MAX_AUDIO_SECONDS) return { error: 'audioTooLong' };
  return decodeSamples(splitIntoChunks(bytes, bytes.length), format);
}
