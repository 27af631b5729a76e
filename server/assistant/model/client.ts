// Calls a self-hosted OpenAI-compatible chat server, such as llama.cpp or Ollama.
import { z } from 'zod';
import type { Settings } from '../../settings';
import type { ChatRequest } from './prompt';

/** Resolves with the reply's content, or with null if the model is busy, fails or times out, or `signal` aborts. */
export type ModelClient = (request: ChatRequest, signal: AbortSignal) => Promise<string | null>;

const completionSchema = z.object({ choices: z.array(z.object({ message: z.object({ content: z.string() }) })) });

/** Returns undefined if ASSISTANT_MODEL_URL is unset. The URL may be given with or without "/v1". */
export function createModelClient(settings: Settings): ModelClient | undefined {
  if (!settings.ASSISTANT_MODEL_URL) return undefined;
  const completionUrl = `${settings.ASSISTANT_MODEL_URL.replace(/(\/v1)?\/*$/, '')}/v1/chat/completions`;
  let activeCallCount = 0;

  return async (request, signal) => {
    if (activeCallCount >= settings.ASSISTANT_MODEL_MAX_CONCURRENCY) return null;
    activeCallCount += 1;
    // Not AbortSignal.timeout(): Node 20 can garbage-collect it inside AbortSignal.any() before it fires.
    const timeoutController = new AbortController();
    const timer = setTimeout(() => timeoutController.abort(), settings.ASSISTANT_MODEL_TIMEOUT_MS);
    try {
      const response = await fetch(completionUrl, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ model: settings.ASSISTANT_MODEL_NAME, ...request }),
        redirect: 'error',
        signal: AbortSignal.any([signal, timeoutController.signal]),
      });
      return completionSchema.parse(await response.json()).choices[0]?.message.content ?? null;
    } catch {
      return null;
    } finally {
      clearTimeout(timer);
      activeCallCount -= 1;
    }
  };
}
