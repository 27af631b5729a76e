// Tasbih phrases and the validation of their text and goal.
import { normalizeSearchText } from '../arabic';
import { parseInteger } from '../digits';
import { isNumberInRange } from '../numberRange';

export const GOAL_RANGE = { min: 1, max: 10_000 } as const;
export const MAX_PHRASE_LENGTH = 300;
/** The id of the preset "Subhana-llah". */
export const DEFAULT_PHRASE_ID = 'b2ff1d15-cb70-4d7b-aff4-289710b7cb05';

export interface TasbihPhrase {
  id: string;
  text: string;
  isPreset: boolean;
  goal: number;
}

export type PhraseTextError = 'empty' | 'tooLong';

/** Returns null unless `input` is an integer within GOAL_RANGE, in Western or Arabic digits. */
export function parseGoal(input: string): number | null {
  const goal = parseInteger(input);
  return isNumberInRange(goal, GOAL_RANGE) ? goal : null;
}

export function normalizePhraseText(input: string): string {
  return input.replace(/\s+/g, ' ').trim();
}

export function validatePhraseText(input: string): PhraseTextError | null {
  if (normalizePhraseText(input).length > MAX_PHRASE_LENGTH) return 'tooLong';
  // Normalization removes punctuation, lone marks and invisible characters.
  return normalizeSearchText(input) === '' ? 'empty' : null;
}
