// Range summaries and missed words of stored attempts.
import { loadRangeSummaries, saveAttempt } from '../../Database/queries/memorization';
import { compareRecitation } from '../../Rules/memorization/compare';
import { rankMissedWords, type MemorizationAttempt } from '../../Rules/memorization/history';
import { calculateScore } from '../../Rules/memorization/score';
import { startTestApp } from '../support/testApp';
import { readVerseTexts } from './verseTexts';

/** Creates an attempt at surah 112 from verse 1 to `toVerse`. */
function createAttempt(transcript: string, createdAt = 0, toVerse = 1): MemorizationAttempt {
  const diff = compareRecitation(readVerseTexts(112, 1, toVerse), [transcript])!;
  return { id: String(createdAt), surah: 112, fromVerse: 1, toVerse, score: calculateScore(diff), diff, createdAt };
}

async function summarizeAttempts(attempts: MemorizationAttempt[], limit: number) {
  const { database } = await startTestApp();
  for (const attempt of attempts) await database.runTransaction((sql) => saveAttempt(sql, attempt));
  return database.runQuery((sql) => loadRangeSummaries(sql, limit));
}

test('a range summary has the best score of all attempts and the five latest scores', async () => {
  const transcripts = ['قل هو الله أحد', 'قل', 'قل', 'قل', 'قل هو الله', 'قل هو'];
  const attempts = transcripts.map((transcript, index) => createAttempt(transcript, index));
  expect(await summarizeAttempts(attempts, 10)).toMatchObject([
    { attemptCount: 6, bestScore: 100, recentScores: [50, 75, 25, 25, 25], lastAttemptAt: 5 },
  ]);
});

test('range summaries are limited to the most recently attempted ranges', async () => {
  const attempts = [createAttempt('قل', 20, 1), createAttempt('قل', 10, 2), createAttempt('قل', 30, 3)];
  expect(await summarizeAttempts(attempts, 2)).toMatchObject([{ toVerse: 3 }, { toVerse: 1 }]);
});

test('missed words are ranked by their wrong and missing counts together', () => {
  const attempts = [createAttempt('قل الله أحد'), createAttempt('قل هو الله'), createAttempt('قل هو الله واحد')];
  expect(rankMissedWords(attempts)).toMatchObject([
    { index: 3, missCount: 2 },
    { index: 1, missCount: 1 },
  ]);
});

test('the words of a verse that was not reached are not ranked', () => {
  expect(rankMissedWords([createAttempt('قل هو الله أحد', 0, 4)])).toEqual([]);
});
