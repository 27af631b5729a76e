// Runs a wav2vec2-style CTC model with ONNX Runtime.
import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { SAMPLE_RATE } from './audio';
import { parseVocabulary, selectFrameTokens } from './ctc';
import { MODEL_FILE_NAME, VOCABULARY_FILE_NAME } from './modelFiles';
import { FRAMES_PER_SECOND } from './windows';

export interface SpeechModel {
  vocabulary: string[];
  /** Returns one token id for each frame of `samples`. */
  predictFrameTokens(samples: Float32Array): Promise<number[]>;
}

const VARIANCE_EPSILON = 1e-5;

/** The model is trained on waveforms with zero mean and unit variance. */
function standardizeSamples(samples: Float32Array): Float32Array {
  const mean = samples.reduce((sum, sample) => sum + sample, 0) / samples.length;
  const variance = samples.reduce((sum, sample) => sum + (sample - mean) ** 2, 0) / samples.length;
  const standardDeviation = Math.sqrt(variance + VARIANCE_EPSILON);
  return samples.map((sample) => (sample - mean) / standardDeviation);
}

/** Rejects unless the model maps `x` [1, samples] to `logits` [1, frames, tokens] at FRAMES_PER_SECOND. */
export async function loadSpeechModel(directory: string): Promise<SpeechModel> {
  const vocabulary = parseVocabulary(await readFile(join(directory, VOCABULARY_FILE_NAME), 'utf8'));
  const session = await InferenceSession.create(join(directory, MODEL_FILE_NAME), {
    intraOpNumThreads: availableParallelism(),
    // Memory patterns are planned for each input length, and recordings differ in length.
    enableMemPattern: false,
  });

  async function predictFrameTokens(samples: Float32Array): Promise<number[]> {
    const { logits } = await session.run({
      x: new Tensor('float32', standardizeSamples(samples), [1, samples.length]),
    });
    if (logits?.dims[2] !== vocabulary.length) {
      throw new Error(
        `Expected output "logits" of shape [1, frames, ${vocabulary.length}], received [${logits?.dims}].`,
      );
    }
    return selectFrameTokens(logits.data as Float32Array, vocabulary);
  }

  const frameCount = (await predictFrameTokens(new Float32Array(SAMPLE_RATE))).length;
  if (Math.abs(frameCount - FRAMES_PER_SECOND) > 1) {
    throw new Error(`Expected ${FRAMES_PER_SECOND} frames for one second of audio, received ${frameCount}.`);
  }
  return { vocabulary, predictFrameTokens };
}
