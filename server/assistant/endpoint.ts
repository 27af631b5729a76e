// POST /assistant: validates the question, limits concurrency and returns {answer, sources}.
import { setImmediate } from 'node:timers/promises';
import { Hono } from 'hono';
import { z } from 'zod';
import { findQuestionError, MAX_QUESTION_LENGTH, type QuestionError } from '../../Rules/assistant/question';
import { sendError, sendOverloadError, type Endpoint } from '../endpoint';
import { limitBody } from '../limitBody';
import type { Settings } from '../settings';
import { answerQuestion } from './answerQuestion';
import type { Corpus } from './corpus';
import { createModelClient } from './model/client';

// The longest valid question is 6,000 bytes: 500 characters, each escaped as a surrogate pair.
const MAX_BODY_BYTES = 16 * 1024;
const RETRY_AFTER_SECONDS = 2;

const QUESTION_ERROR_MESSAGES: Record<QuestionError, string> = {
  emptyQuestion: '"question" is empty.',
  questionTooLong: `"question" is longer than ${MAX_QUESTION_LENGTH} characters.`,
};

const bodySchema = z.object({ question: z.string() });

export function createAssistantEndpoint(settings: Settings, corpus: Corpus): Endpoint {
  const callModel = createModelClient(settings);
  let activeRequestCount = 0;

  const route = new Hono().post('/', limitBody(MAX_BODY_BYTES), async (context) => {
    const json: unknown = await context.req.json().catch(() => undefined);
    if (json === undefined) return sendError(context, 400, 'invalidJson', 'The body is not valid JSON.');
    const body = bodySchema.safeParse(json);
    if (!body.success) return sendError(context, 400, 'invalidBody', '"question" must be a string.');
    const questionError = findQuestionError(body.data.question);
    if (questionError) return sendError(context, 400, questionError, QUESTION_ERROR_MESSAGES[questionError]);

    if (activeRequestCount >= settings.ASSISTANT_MAX_CONCURRENCY)
      return sendOverloadError(context, RETRY_AFTER_SECONDS);
    activeRequestCount += 1;
    try {
      // Retrieval is synchronous. Yielding first lets a burst be counted, and disconnections be noticed, before it runs.
      await setImmediate();
      const { signal } = context.req.raw;
      signal.throwIfAborted();
      const { answer, sources } = await answerQuestion(body.data.question.trim(), corpus, callModel, signal);
      return context.json({ answer, sources });
    } finally {
      activeRequestCount -= 1;
    }
  });
  return { route, isAvailable: true };
}
