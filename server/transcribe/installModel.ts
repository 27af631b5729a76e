// Downloads a model archive, verifies it and extracts it. A failure leaves the output directory unchanged.
import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { ReadableStream } from 'node:stream/web';
import { extract } from 'tar';
import createBzip2Decoder from 'unbzip2-stream';
import { MODEL_FILE_NAME, VOCABULARY_FILE_NAME, type ModelArchive } from './modelFiles';

export type ProgressListener = (stage: 'Downloading' | 'Extracting', fraction: number) => void;

const REQUIRED_FILE_NAMES = [MODEL_FILE_NAME, VOCABULARY_FILE_NAME];
const EXTRACTED_FILE_NAMES = [...REQUIRED_FILE_NAMES, 'LICENSE'];

export function isModelInstalled(directory: string): boolean {
  return REQUIRED_FILE_NAMES.every((fileName) => existsSync(join(directory, fileName)));
}

async function downloadArchive(archive: ModelArchive, outputPath: string, onProgress: ProgressListener): Promise<void> {
  const response = await fetch(archive.url);
  if (!response.ok || !response.body) throw new Error(`GET ${archive.url} returned status ${response.status}.`);

  const hash = createHash('sha256');
  let byteCount = 0;
  const body = Readable.fromWeb(response.body as ReadableStream).on('data', (chunk: Buffer) => {
    hash.update(chunk);
    byteCount += chunk.length;
    onProgress('Downloading', byteCount / archive.byteCount);
  });
  await pipeline(body, createWriteStream(outputPath));

  const sha256 = hash.digest('hex');
  if (sha256 !== archive.sha256) throw new Error(`Expected SHA-256 ${archive.sha256}, received ${sha256}.`);
}

export async function installModel(
  archive: ModelArchive,
  outputDirectory: string,
  onProgress: ProgressListener,
): Promise<void> {
  const stagingDirectory = `${outputDirectory}.partial`;
  const archivePath = join(stagingDirectory, 'model.tar.bz2');
  const tarPath = join(stagingDirectory, 'model.tar');
  const extractedDirectory = join(stagingDirectory, 'extracted');
  await mkdir(extractedDirectory, { recursive: true });
  try {
    await downloadArchive(archive, archivePath, onProgress);

    const compressed = createReadStream(archivePath);
    compressed.on('data', () => onProgress('Extracting', compressed.bytesRead / archive.byteCount));
    await pipeline(compressed, createBzip2Decoder(), createWriteStream(tarPath));
    const shouldExtractFile = (path: string) => EXTRACTED_FILE_NAMES.includes(basename(path));
    await extract({
      file: tarPath,
      cwd: extractedDirectory,
      strip: 1,
      strict: true,
      preserveOwner: false,
      filter: shouldExtractFile,
    });
    if (!isModelInstalled(extractedDirectory)) {
      throw new Error(`The archive must contain ${REQUIRED_FILE_NAMES.join(' and ')}.`);
    }

    await rm(outputDirectory, { recursive: true, force: true });
    await rename(extractedDirectory, outputDirectory);
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}
