// Compares a transcript with the verses that the user set out to recite.
import { alignWords, type Edit } from './alignment';
import { listExpectedWords, type VerseSpellings } from './expectedWords';
import { listHeardWords, type HeardWord } from './heardWords';
import type { WordResult, WordStatus } from './score';

const STATUS_BY_OPERATION: Record<Exclude<Edit['operation'], 'insertion'>, WordStatus> = {
  match: 'correct',
  substitution: 'wrong',
  deletion: 'missing',
};

/**
 * Whether `inserted`, heard before expected word `index`, repeats the adjacent text, as after a breath or a false
 * start. Half of its words suffice, since a repeat can contain the slip that it corrects.
 */
function isRepeat(inserted: HeardWord[], expectedKeys: string[][], index: number): boolean {
  const adjacentKeys = expectedKeys.slice(Math.max(0, index - inserted.length), index + inserted.length).flat();
  const repeated = inserted.filter(({ key }) => adjacentKeys.some((adjacentKey) => adjacentKey.startsWith(key)));
  return repeated.length * 2 >= inserted.length;
}

/** Returns the inserted words to report. Speech outside the range, repeats and single letters are not reported. */
function listAddedWords(inserted: HeardWord[], expectedKeys: string[][], index: number): string[] {
  const isOutsideRange = index === 0 || index === expectedKeys.length;
  if (isOutsideRange || isRepeat(inserted, expectedKeys, index)) return [];
  return inserted.filter(({ key }) => key.length > 1).map(({ text }) => text);
}

/** Returns one result for each word of `verses`, or null if `transcript` contains no recitation. */
export function compareRecitation(verses: VerseSpellings[], transcript: string[]): WordResult[] | null {
  const expectedWords = verses.flatMap(listExpectedWords);
  const expectedKeys = expectedWords.map(({ acceptedKeys }) => acceptedKeys);
  const heardWords = listHeardWords(transcript, expectedKeys);
  if (heardWords.length === 0) return null;

  const diff: WordResult[] = [];
  const heardKeys = heardWords.map(({ key }) => key);
  for (const { operation, expectedStart, expectedEnd, heardStart, heardEnd } of alignWords(expectedKeys, heardKeys)) {
    const heard = heardWords.slice(heardStart, heardEnd);
    if (operation === 'insertion') {
      const addedWords = listAddedWords(heard, expectedKeys, expectedStart);
      const previousResult = diff.at(-1);
      if (previousResult && addedWords.length > 0) previousResult.addedAfter = addedWords.join(' ');
      continue;
    }
    for (const { verse, index, text } of expectedWords.slice(expectedStart, expectedEnd)) {
      const result: WordResult = { verse, index, text, status: STATUS_BY_OPERATION[operation] };
      if (operation === 'substitution') result.heard = heard[0]?.text;
      diff.push(result);
    }
  }

  // A speech model transcribes a cough or a click as isolated letters.
  const isNoise = heardKeys.every((key) => key.length === 1) && diff.every(({ status }) => status !== 'correct');
  return isNoise ? null : diff;
}
