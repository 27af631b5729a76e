// Checks the recitation comparison on the whole Quran, with independent editions as the transcript.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { compareRecitation } from '../../Rules/memorization/compare';
import { listVerseWords, type VerseSpellings } from '../../Rules/memorization/expectedWords';
import { calculateDisplayScore } from '../../Rules/memorization/score';
import { readVerseTexts } from '../memorization/verseTexts';

interface Recitation {
  verses: VerseSpellings[];
  words: string[];
}

interface KfgqpcVerse {
  sora: number;
  aya_no: number;
  aya_text_emlaey: string;
}

const MAX_FALSE_POSITIVE_RATE = 0.0005;
const MIN_DETECTION_RATE = 0.99;

function readRecitations(referenceDirectory: string): Recitation[] {
  const json = readFileSync(join(referenceDirectory, 'quran/kfgqpc-hafsData_v18.json'), 'utf8');
  return (JSON.parse(json.trim()) as KfgqpcVerse[]).map((verse) => ({
    verses: readVerseTexts(verse.sora, verse.aya_no),
    words: verse.aya_text_emlaey.trim().split(/\s+/),
  }));
}

function listFlaggedIndexes({ verses, words }: Recitation): number[] {
  const diff = compareRecitation(verses, words) ?? verses.flatMap(listVerseWords).map(() => ({ status: 'missing' }));
  return diff.flatMap(({ status }, index) => (status === 'correct' ? [] : [index]));
}

function formatRate(count: number, total: number): string {
  return `${count} of ${total} (${((100 * count) / total).toFixed(3)}%)`;
}

function assertDetectionRate(description: string, count: number, total: number): void {
  console.log(`memorization: ${description}: ${formatRate(count, total)}`);
  assert.ok(count / total >= MIN_DETECTION_RATE);
}

function checkPerfectRecitations(recitations: Recitation[]): void {
  const wordCount = recitations.flatMap(({ verses }) => verses.flatMap(listVerseWords)).length;
  const flaggedWords = recitations.flatMap((recitation) => {
    const words = recitation.verses.flatMap(listVerseWords);
    return listFlaggedIndexes(recitation).map((index) => words[index]!.text);
  });
  console.log(`memorization: correct words flagged: ${formatRate(flaggedWords.length, wordCount)}`, ...flaggedWords);
  assert.ok(flaggedWords.length / wordCount < MAX_FALSE_POSITIVE_RATE);
}

/** Applies `isHandled` to one random word index of each recitation, and checks the share for which it holds. */
function checkRandomEdits(
  description: string,
  recitations: Recitation[],
  isHandled: (recitation: Recitation, wordIndex: number, randomInteger: number) => boolean,
): void {
  const randomPairs = fc.sample(fc.noBias(fc.tuple(fc.nat(), fc.nat())), { seed: 1, numRuns: recitations.length });
  const handledCount = recitations.filter((recitation, index) => {
    const [first, second] = randomPairs[index]!;
    return isHandled(recitation, first % recitation.words.length, second);
  }).length;
  assertDetectionRate(description, handledCount, recitations.length);
}

/** Recites each three consecutive verses of a surah without the middle one. */
function checkSkippedVerses(recitations: Recitation[]): void {
  const outcomes = recitations.flatMap((skipped, index) => {
    const [previous, next] = [recitations[index - 1], recitations[index + 1]];
    const skippedVerse = skipped.verses[0]!.number;
    if (!previous || !next || skippedVerse === 1 || next.verses[0]!.number === 1) return [];
    const verses = [...previous.verses, ...skipped.verses, ...next.verses];
    const diff = compareRecitation(verses, [...previous.words, ...next.words])!;
    return diff.every(({ verse, status }) => status === (verse === skippedVerse ? 'missing' : 'correct'));
  });
  assertDetectionRate('skipped verse flagged, and no other word', outcomes.filter(Boolean).length, outcomes.length);
}

const recitations = readRecitations(process.argv[2]!);
const allWords = recitations.flatMap(({ words }) => words);
// A transcript index identifies an expected word only where both editions have the same word count.
const indexableRecitations = recitations.filter(
  ({ verses, words }) => words.length > 1 && words.length === verses.flatMap(listVerseWords).length,
);

checkPerfectRecitations(recitations);
checkSkippedVerses(recitations);

checkRandomEdits('dropped word flagged, and no other', indexableRecitations, ({ verses, words }, wordIndex) => {
  const flaggedIndexes = listFlaggedIndexes({ verses, words: words.toSpliced(wordIndex, 1) });
  return flaggedIndexes.length === 1 && flaggedIndexes[0] === wordIndex;
});

checkRandomEdits('replaced word flagged, and no other', indexableRecitations, ({ verses, words }, wordIndex, seed) => {
  let replacementIndex = seed % allWords.length;
  while (allWords[replacementIndex] === words[wordIndex]) replacementIndex = (replacementIndex + 1) % allWords.length;
  const flaggedIndexes = listFlaggedIndexes({ verses, words: words.with(wordIndex, allWords[replacementIndex]!) });
  return flaggedIndexes.length === 1 && flaggedIndexes[0] === wordIndex;
});

checkRandomEdits('repeat of up to 5 words scores 100', indexableRecitations, ({ verses, words }, wordIndex, seed) => {
  const transcript = [...words.slice(0, wordIndex + 1), ...words.slice(Math.max(0, wordIndex - (seed % 5)))];
  return calculateDisplayScore(compareRecitation(verses, transcript)!) === 100;
});
