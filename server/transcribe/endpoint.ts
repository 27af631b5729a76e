// POST /transcribe: takes audio bytes as the body and returns {words}. It never receives the expected text.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { Hono, type Context, type MiddlewareHandler } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { MAX_RECORDING_SECONDS } from '../../Rules/memorization/range';
import { REMOTE_TIMEOUT_MS, type Transcript } from '../../Services/RemoteAI';
import { sendError, sendOverloadError, type Endpoint } from '../endpoint';
import { limitBody } from '../limitBody';
import { MAX_BODY_BYTES, type DecodeResult } from './audio';
import { getModelDirectory, MODEL_FILE_NAME } from './modelFiles';
import { startWorkerProcess } from './workerProcess';

export interface TranscribeLimits {
  /** Requests admitted at once: uploading, queued or running. */
  maxPendingRequests: number;
  /** From the end of the upload to the response, including time in the queue. */
  deadlineMs: number;
}

export const DEFAULT_LIMITS: TranscribeLimits = { maxPendingRequests: 6, deadlineMs: REMOTE_TIMEOUT_MS };

const RETRY_AFTER_SECONDS = 10;

const ERROR_RESPONSES = {
  emptyBody: [400, 'The request body must be the bytes of an audio file.'],
  audioTooLong: [413, `The audio is longer than ${MAX_RECORDING_SECONDS} s.`],
  unsupportedAudio: [415, 'The request body must be m4a, WebM, WAV or MP3 audio at 8 to 192 kHz.'],
  invalidAudio: [422, 'The audio is corrupt or contains no samples.'],
  deadlineExceeded: [504, 'Transcription did not finish before the deadline.'],
} satisfies Record<string, [ContentfulStatusCode, string]>;

function sendTranscribeError(context: Context, error: keyof typeof ERROR_RESPONSES): Response {
  const [status, message] = ERROR_RESPONSES[error];
  return sendError(context, status, error, message);
}

function limitPendingRequests(maxCount: number): MiddlewareHandler {
  let pendingCount = 0;
  return async (context, next) => {
    if (pendingCount >= maxCount) return sendOverloadError(context, RETRY_AFTER_SECONDS);
    pendingCount += 1;
    try {
      await next();
    } finally {
      pendingCount -= 1;
    }
  };
}

function createUnavailableEndpoint(message: string): Endpoint {
  const route = new Hono().post('/', (context) => sendError(context, 503, 'modelUnavailable', message));
  return { route, isAvailable: false };
}

/** Resolves once the model is loaded. Without a usable model, the endpoint responds with 503 and the reason. */
export async function createTranscribeEndpoint(
  environment: Record<string, string | undefined>,
  limits = DEFAULT_LIMITS,
): Promise<Endpoint> {
  const modelDirectory = getModelDirectory(environment);
  if (!existsSync(join(modelDirectory, MODEL_FILE_NAME))) {
    return createUnavailableEndpoint(
      'No speech model is installed. Run `npm run model` or set SPEECH_MODEL_DIR, then restart the server.',
    );
  }

  const recognizer = startWorkerProcess<Float32Array, string[]>(require.resolve('./recognizerWorker'), [
    modelDirectory,
  ]);
  try {
    await recognizer.runTask(new Float32Array());
  } catch (error) {
    await recognizer.close();
    const reason = (error as Error).message.replaceAll(modelDirectory, '<model directory>').split('\n')[0];
    return createUnavailableEndpoint(`The speech model failed to load: ${reason}`);
  }
  // Decoding has its own process, so that a bad upload neither waits for the recognizer nor can crash it.
  const decoder = startWorkerProcess<Uint8Array, DecodeResult>(require.resolve('./decoderWorker'));

  async function handleRequest(context: Context): Promise<Response> {
    const bytes = new Uint8Array(await context.req.arrayBuffer());
    if (bytes.length === 0) return sendTranscribeError(context, 'emptyBody');

    const controller = new AbortController();
    const abortTasks = () => controller.abort();
    const deadlineTimer = setTimeout(abortTasks, limits.deadlineMs);
    context.req.raw.signal.addEventListener('abort', abortTasks);
    try {
      const decoded = await decoder.runTask(bytes, controller.signal).catch((): DecodeResult => {
        controller.signal.throwIfAborted();
        return { error: 'invalidAudio' };
      });
      if ('error' in decoded) return sendTranscribeError(context, decoded.error);
      const words = await recognizer.runTask(decoded.samples, controller.signal);
      return context.json({ words } satisfies Transcript);
    } catch (error) {
      if (controller.signal.aborted) return sendTranscribeError(context, 'deadlineExceeded');
      throw error;
    } finally {
      clearTimeout(deadlineTimer);
    }
  }

  return {
    route: new Hono().post(
      '/',
      limitPendingRequests(limits.maxPendingRequests),
      limitBody(MAX_BODY_BYTES),
      handleRequest,
    ),
    isAvailable: true,
    async close() {
      await Promise.all([decoder.close(), recognizer.close()]);
    },
  };
}
