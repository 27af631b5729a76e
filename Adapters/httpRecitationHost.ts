// The RecitationHost service over HTTP.
import { RecitationError } from '../Rules/recitation/failure';
import type { RecitationHost } from '../Services/RecitationHost';
import { normalizeBaseUrl } from './baseUrl';

const IDLE_TIMEOUT_MS = 15_000;
// The longest verse, 2:282, lasts under 5 minutes, which is 12 MB at the highest MP3 bit rate.
export const MAX_FILE_BYTES = 16_000_000;

async function readBody(response: Response, onChunk: () => void): Promise<Uint8Array<ArrayBuffer>> {
  if (!response.body) return new Uint8Array();
  const reader = response.body.getReader();
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    onChunk();
    chunks.push(result.value);
    byteCount += result.value.length;
    if (byteCount > MAX_FILE_BYTES) {
      throw new RecitationError('invalidAudio', `The body of ${response.url} exceeds ${MAX_FILE_BYTES} bytes.`);
    }
  }

  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

async function fetchBytes(url: string, signal: AbortSignal, onChunk: () => void): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetch(url, { signal, credentials: 'omit' });
  if (response.status !== 200) {
    const failure = response.status === 404 ? 'notFound' : 'hostError';
    throw new RecitationError(failure, `GET ${url} returned status ${response.status}.`);
  }
  const bytes = await readBody(response, onChunk);
  const contentLength = Number(response.headers.get('Content-Length'));
  // With a Content-Encoding, Content-Length counts the compressed bytes.
  if (bytes.length < contentLength && !response.headers.has('Content-Encoding')) {
    throw new RecitationError('unreachable', `GET ${url} ended after ${bytes.length} of ${contentLength} bytes.`);
  }
  return bytes;
}

/** A request fails with `timeout` once no bytes have arrived for `idleTimeoutMs`, however long the whole file takes. */
export function createHttpRecitationHost(baseUrl: string | undefined, idleTimeoutMs = IDLE_TIMEOUT_MS): RecitationHost {
  const directoryUrl = normalizeBaseUrl(baseUrl);
  const getAudioUrl = (audioKey: string) => `${directoryUrl}/${audioKey}`;

  return {
    isConfigured: directoryUrl !== '',
    getAudioUrl,
    async fetchAudio(audioKey, signal) {
      const url = getAudioUrl(audioKey);
      const controller = new AbortController();
      const abortRequest = () => controller.abort();
      let idleTimer = setTimeout(abortRequest, idleTimeoutMs);
      function restartIdleTimer() {
        clearTimeout(idleTimer);
        idleTimer = setTimeout(abortRequest, idleTimeoutMs);
      }

      signal.addEventListener('abort', abortRequest);
      try {
        return await fetchBytes(url, controller.signal, restartIdleTimer);
      } catch (error) {
        const hasTimedOut = controller.signal.aborted && !signal.aborted;
        abortRequest();
        if (error instanceof RecitationError) throw error;
        throw new RecitationError(hasTimedOut ? 'timeout' : 'unreachable', `GET ${url} failed.`, { cause: error });
      } finally {
        clearTimeout(idleTimer);
        signal.removeEventListener('abort', abortRequest);
      }
    },
  };
}
