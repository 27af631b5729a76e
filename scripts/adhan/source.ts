// Reads the adhan recording from a local file or a URL and verifies its checksum.
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

const DOWNLOAD_TIMEOUT_MS = 120_000;
/** Wikimedia rejects requests that have a generic User-Agent header. */
const USER_AGENT = 'Zulfa/1.0 (build script: npm run adhan)';

export interface Recording {
  bytes: Uint8Array;
  sha256: string;
}

async function downloadFile(url: string): Promise<Uint8Array> {
  try {
    const response = await fetch(url, {
      headers: { 'User-Agent': USER_AGENT },
      signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`HTTP status ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  } catch (error) {
    const { message } = error as Error;
    throw new Error(`Download of ${url} failed (${message}). Pass a local file instead: npm run adhan -- FILE`);
  }
}

export async function readRecording(source: string, expectedSha256: string | undefined): Promise<Recording> {
  const bytes = /^https?:\/\//.test(source) ? await downloadFile(source) : await readFile(source);
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  if (expectedSha256 !== undefined && sha256 !== expectedSha256.trim().toLowerCase()) {
    throw new Error(
      `The SHA-256 of ${source} is ${sha256}; expected ${expectedSha256}. ` +
        'Listen to the file and check its license, then pass its checksum with --sha256.',
    );
  }
  return { bytes, sha256 };
}
