// The default speech model, and the directory and file names under which a model is installed.
import { join, resolve } from 'node:path';

export const MODEL_FILE_NAME = 'model.int8.onnx';
export const VOCABULARY_FILE_NAME = 'tokens.txt';

export interface ModelArchive {
  /** A .tar.bz2 file with one top-level directory. */
  url: string;
  byteCount: number;
  sha256: string;
}

/** Meta's Omnilingual ASR CTC 300M v2 (Apache-2.0), as the sherpa-onnx project exports it. */
export const DEFAULT_MODEL_ARCHIVE: ModelArchive = {
  url: 'https://github.com/k2-fsa/sherpa-onnx/releases/download/asr-models/sherpa-onnx-omnilingual-asr-1600-languages-300M-ctc-v2-int8-2026-02-05.tar.bz2',
  byteCount: 292_313_120,
  sha256: '951b32409aade32bd525310bb39e9666773ba3fc611a39e817f620936d76c631',
};

export const DEFAULT_MODEL_DIRECTORY = join(__dirname, '../models/omnilingual-asr-ctc-300m-v2');

export function getModelDirectory(environment: Record<string, string | undefined>): string {
  return resolve(environment.SPEECH_MODEL_DIR?.trim() || DEFAULT_MODEL_DIRECTORY);
}
