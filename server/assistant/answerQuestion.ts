// Answers a question: retrieves texts first, then lets the model, if there is one, write about them.
import type { AssistantAnswer } from '../../Services/RemoteAI';
import { composeModelAnswer, composeNoSourceAnswer, composeRetrievedAnswer } from './composeAnswer';
import type { Corpus } from './corpus';
import { CRISIS_TOPIC_ID } from './crisis';
import type { ModelClient } from './model/client';
import { createChatRequest, listCandidatePassages } from './model/prompt';
import { validateReply } from './model/validateReply';
import { retrieveTexts } from './retrieval';

export interface AnswerResult extends AssistantAnswer {
  /** For the evaluation. It is not sent to the app. */
  modelOutcome: 'notCalled' | 'failed' | 'discarded' | 'accepted';
}

export async function answerQuestion(
  question: string,
  corpus: Corpus,
  callModel?: ModelClient,
  signal = new AbortController().signal,
): Promise<AnswerResult> {
  const retrieval = retrieveTexts(question, corpus);
  const candidatePassages = listCandidatePassages(retrieval);
  if (candidatePassages.length === 0)
    return { ...composeNoSourceAnswer(retrieval.language), modelOutcome: 'notCalled' };
  const isCrisis = retrieval.topics.some((topic) => topic.id === CRISIS_TOPIC_ID);
  if (!callModel || isCrisis) return { ...composeRetrievedAnswer(retrieval), modelOutcome: 'notCalled' };

  const content = await callModel(createChatRequest(question, retrieval, candidatePassages), signal);
  if (content === null) return { ...composeRetrievedAnswer(retrieval), modelOutcome: 'failed' };

  const reply = validateReply(content, candidatePassages, retrieval, corpus.engines[retrieval.language].analyzeText);
  if (!reply) return { ...composeRetrievedAnswer(retrieval), modelOutcome: 'discarded' };
  if (reply.passages.length === 0) return { ...composeNoSourceAnswer(retrieval.language), modelOutcome: 'accepted' };
  return { ...composeModelAnswer(reply.text, reply.passages, retrieval), modelOutcome: 'accepted' };
}
