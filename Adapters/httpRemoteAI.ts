// RemoteAI over HTTP, against the server in server/.
import {
  REMOTE_TIMEOUT_MS,
  type AssistantAnswer,
  type RemoteAI,
  type RemoteResult,
  type Transcript,
} from '../Services/RemoteAI';
import { normalizeBaseUrl } from './baseUrl';

type JsonObject = Record<string, unknown>;

const INVALID_INPUT_STATUSES = [400, 413, 415, 422];

// Responses are validated without zod, because this module loads at app start.
function isStringArray(value: unknown): value is string[] {
  return Array.isArray(value) && value.every((item) => typeof item === 'string');
}

function parseAnswer({ answer, sources }: JsonObject): AssistantAnswer | null {
  return typeof answer === 'string' && isStringArray(sources) ? { answer, sources } : null;
}

function parseTranscript({ words }: JsonObject): Transcript | null {
  return isStringArray(words) ? { words } : null;
}

function parseFeatures({ features }: JsonObject): string[] | null {
  return isStringArray(features) ? features : null;
}

/** Returns an empty object if `text` is not JSON, as when a proxy or a captive portal responds with HTML. */
function parseJsonObject(text: string): JsonObject {
  try {
    return { ...JSON.parse(text) };
  } catch {
    return {};
  }
}

async function readResponse<Value>(
  response: Response,
  parseBody: (body: JsonObject) => Value | null,
): Promise<RemoteResult<Value>> {
  const body = parseJsonObject(await response.text());
  if (!response.ok) {
    return {
      ok: false,
      failure: INVALID_INPUT_STATUSES.includes(response.status) ? 'invalidInput' : 'refused',
      errorCode: typeof body.error === 'string' ? body.error : undefined,
    };
  }
  const value = parseBody(body);
  return value === null ? { ok: false, failure: 'unreachable' } : { ok: true, value };
}

export function createHttpRemoteAI(baseUrl: string | undefined): RemoteAI {
  const serverUrl = normalizeBaseUrl(baseUrl);

  async function sendRequest<Value>(
    path: string,
    { signal, ...request }: RequestInit,
    parseBody: (body: JsonObject) => Value | null,
  ): Promise<RemoteResult<Value>> {
    if (!serverUrl) return { ok: false, failure: 'noServer' };
    if (signal?.aborted) return { ok: false, failure: 'cancelled' };

    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, REMOTE_TIMEOUT_MS);
    signal?.addEventListener('abort', abortRequest);
    try {
      const response = await fetch(serverUrl + path, { ...request, credentials: 'omit', signal: controller.signal });
      return await readResponse(response, parseBody);
    } catch {
      if (signal?.aborted) return { ok: false, failure: 'cancelled' };
      return { ok: false, failure: controller.signal.aborted ? 'timeout' : 'unreachable' };
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  return {
    hasServer: () => Boolean(serverUrl),
    async checkHealth(feature, signal) {
      const result = await sendRequest('/health', { signal }, parseFeatures);
      if (!result.ok) return result;
      return result.value.includes(feature) ? { ok: true, value: null } : { ok: false, failure: 'refused' };
    },
    askQuestion(question, signal) {
      const headers = { 'Content-Type': 'application/json' };
      const body = JSON.stringify({ question });
      return sendRequest('/assistant', { method: 'POST', headers, body, signal }, parseAnswer);
    },
    transcribeAudio(audio, signal) {
      const headers = { 'Content-Type': 'application/octet-stream' };
      return sendRequest('/transcribe', { method: 'POST', headers, body: audio, signal }, parseTranscript);
    },
  };
}
