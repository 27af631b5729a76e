// The rules for a question, shared by the question box and the server.
import type { Language } from '../preferences';

export const MAX_QUESTION_LENGTH = 500;

export type QuestionError = 'emptyQuestion' | 'questionTooLong';

// White space, and the zero-width and bidirectional controls that Arabic keyboards insert.
const BLANK_TEXT = /^[\s\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069]*$/;

/** Counts code points, without leading and trailing white space. */
export function getQuestionLength(question: string): number {
  return Array.from(question.trim()).length;
}

export function findQuestionError(question: string): QuestionError | null {
  if (BLANK_TEXT.test(question)) return 'emptyQuestion';
  return getQuestionLength(question) > MAX_QUESTION_LENGTH ? 'questionTooLong' : null;
}

/** Returns the language in whose script most words of `text` are written. */
export function detectLanguage(text: string): Language {
  // NFKC would expand the ligature ﷺ, which English text also uses, to four Arabic words.
  const words = text.replace(/ﷺ/g, '').normalize('NFKC').split(/\s+/);
  const countWords = (script: RegExp) => words.filter((word) => script.test(word)).length;
  return countWords(/[\u0621-\u0669]/) > countWords(/[a-z]/i) ? 'ar' : 'en';
}
