// Compares a transcript with the expected verses.
import { alignWords, type Edit } from './alignment';
import { listExpectedWords, type VerseSpellings } from './expectedWords';
import { listHeardWords } from './heardWords';
import { findRepeatedIndexes } from './repeats';
import type { WordResult } from './score';

/** `heardText` is empty for a deletion, and for a substitution whose heard word is only a repeat. */
function classifyWord(operation: Edit['operation'], heardText: string): Pick<WordResult, 'status' | 'heard'> {
  if (operation === 'match') return { status: 'correct' };
  return heardText === '' ? { status: 'missing' } : { status: 'wrong', heard: heardText };
}

function joinTexts(words: { text: string }[]): string {
  return words.map(({ text }) => text).join(' ');
}

/** Returns one result for each word of `verses`, or null if `transcript` contains no recitation. */
export function compareRecitation(verses: VerseSpellings[], transcript: string[]): WordResult[] | null {
  const expectedWords = verses.flatMap(listExpectedWords);
  const expectedKeys = expectedWords.map(({ acceptedKeys }) => acceptedKeys);
  const heardWords = listHeardWords(transcript, expectedKeys);
  const heardKeys = heardWords.map(({ key }) => key);
  const edits = alignWords(expectedWords, heardKeys);

  // A speech model can transcribe a cough or a click as isolated letters.
  const hasMatch = edits.some(({ operation }) => operation === 'match');
  if (!hasMatch && heardKeys.every((key) => key.length === 1)) return null;

  const repeatedIndexes = findRepeatedIndexes(edits, expectedKeys, heardKeys);
  const diff: WordResult[] = [];
  for (const { operation, expectedStart, expectedEnd, heardStart, heardEnd } of edits) {
    const heard = heardWords
      .slice(heardStart, heardEnd)
      .filter((_, offset) => !repeatedIndexes.has(heardStart + offset));
    for (const { verse, index, text } of expectedWords.slice(expectedStart, expectedEnd)) {
      diff.push({ verse, index, text, ...classifyWord(operation, joinTexts(heard)) });
    }

    // Speech before the first word or after the last is not reported, and neither is an isolated letter.
    const previousResult = diff.at(-1);
    const addedText = joinTexts(heard.filter(({ key }) => key.length > 1));
    if (operation === 'insertion' && previousResult && expectedStart < expectedWords.length && addedText !== '') {
      previousResult.addedAfter = addedText;
    }
  }
  return diff;
}
