// A tiny CTC model with the default model's interface, in which each token is a pure tone, and audio for it.
import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SAMPLE_RATE } from '../../server/transcribe/audio';
import { MODEL_FILE_NAME, VOCABULARY_FILE_NAME } from '../../server/transcribe/modelFiles';
import { encodeFloatValueInfo, encodeModel, encodeNode, encodeTensor } from './onnxWriter';

const VOCABULARY = ['<s>', ...' ءآأؤإئابةتثجحخدذرزسشصضطظعغفقكلمنهوىي'];
// The receptive field and stride of the wav2vec2 feature encoder, in samples.
const KERNEL_SIZE = 400;
const STRIDE = 320;
const BLANK_LOGIT = 0.1;
const TONE_SECONDS = 0.075;

// Not a multiple of the frame length, so that tones fall at every offset from a frame boundary.
export const SECONDS_PER_CHARACTER = 0.133;

function getAngularFrequency(tokenId: number, sampleRate: number): number {
  return (2 * Math.PI * (300 + 90 * tokenId)) / sampleRate;
}

function createFilterBank(name: string, basis: (angle: number) => number): Uint8Array {
  const weights = Float32Array.from({ length: VOCABULARY.length * KERNEL_SIZE }, (_, index) => {
    const tokenId = Math.floor(index / KERNEL_SIZE);
    return basis(getAngularFrequency(tokenId, SAMPLE_RATE) * (index % KERNEL_SIZE)) / KERNEL_SIZE;
  });
  return encodeTensor(name, [VOCABULARY.length, 1, KERNEL_SIZE], weights);
}

/** Writes the model to a new temporary directory. A token's logit is the power at its frequency. */
export function createToneModelDirectory(): string {
  const biases = Float32Array.from(VOCABULARY, (_, tokenId) => (tokenId === 0 ? BLANK_LOGIT : 0));
  const model = encodeModel({
    input: encodeFloatValueInfo('x', ['N', 'num_samples']),
    output: encodeFloatValueInfo('logits', ['N', 'num_frames', VOCABULARY.length]),
    initializers: [
      encodeTensor('channelAxis', [1], BigInt64Array.of(1n)),
      createFilterBank('cosines', Math.cos),
      createFilterBank('sines', Math.sin),
      encodeTensor('biases', [VOCABULARY.length, 1], biases),
    ],
    nodes: [
      encodeNode('Unsqueeze', ['x', 'channelAxis'], 'signal'),
      encodeNode('Conv', ['signal', 'cosines'], 'real', { strides: [STRIDE] }),
      encodeNode('Conv', ['signal', 'sines'], 'imaginary', { strides: [STRIDE] }),
      encodeNode('Mul', ['real', 'real'], 'realSquared'),
      encodeNode('Mul', ['imaginary', 'imaginary'], 'imaginarySquared'),
      encodeNode('Sum', ['realSquared', 'imaginarySquared', 'biases'], 'power'),
      encodeNode('Transpose', ['power'], 'logits', { perm: [0, 2, 1] }),
    ],
  });
  const directory = mkdtempSync(join(tmpdir(), 'zulfa-tone-model-'));
  writeFileSync(join(directory, MODEL_FILE_NAME), model);
  writeFileSync(join(directory, VOCABULARY_FILE_NAME), VOCABULARY.map((token, id) => `${token} ${id}\n`).join(''));
  return directory;
}

/** Returns samples that the tone model transcribes as `text`. */
export function synthesizeTones(text: string, sampleRate = SAMPLE_RATE): Float32Array {
  const tones = VOCABULARY.map((_, tokenId) => {
    const angularFrequency = getAngularFrequency(tokenId, sampleRate);
    return Float32Array.from(
      { length: TONE_SECONDS * sampleRate },
      (_, index) => Math.sin(angularFrequency * index) / 4,
    );
  });
  const samples = new Float32Array(Math.ceil((text.length + 1) * SECONDS_PER_CHARACTER * sampleRate));
  [...text].forEach((character, index) => {
    samples.set(tones[VOCABULARY.indexOf(character)]!, Math.round((index + 0.5) * SECONDS_PER_CHARACTER * sampleRate));
  });
  return samples;
}
