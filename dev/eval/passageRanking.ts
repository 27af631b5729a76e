// Reads the Qur'an QA questions and scores a ranked list of verses against their gold passages.
import { join } from 'node:path';
import { parseSource, type QuranSource } from '../../Rules/assistant/sources';
import { formatVerseReference } from '../../Rules/quran/verseReference';
import { listVerses } from '../../server/assistant/quranText';
import { readRows } from '../../test/reference/referenceFiles';

export interface ReferenceQuestion {
  question: string;
  /** Empty if the Quran has no answer. */
  goldPassageIds: string[];
  /** The questions on odd lines were used to choose search parameters. The others were not. */
  isForTuning: boolean;
}

const RANK_CUTOFF = 10;
const NO_ANSWER_ID = '-1';

function readQuestionFile(referenceDirectory: string, fileName: string): string[][] {
  return readRows(join(referenceDirectory, 'questions', fileName));
}

export function readReferenceQuestions(referenceDirectory: string): ReferenceQuestion[] {
  const goldRows = readQuestionFile(referenceDirectory, 'gold.tsv');
  return readQuestionFile(referenceDirectory, 'questions.tsv').map(([questionId, question = ''], index) => ({
    question,
    goldPassageIds: goldRows.flatMap(([id, , passageId = NO_ANSWER_ID]) =>
      id === questionId && passageId !== NO_ANSWER_ID ? [passageId] : [],
    ),
    isForTuning: index % 2 === 0,
  }));
}

/** Maps each verse, such as "2:184", to the passage that holds it, such as "2:183-186". */
export function readPassageIds(referenceDirectory: string): Map<string, string> {
  return new Map(
    readQuestionFile(referenceDirectory, 'passages.txt').flatMap(([passageId = '']) => {
      const verses = listVerses(parseSource(`Quran ${passageId}`) as QuranSource);
      return verses.map((reference) => [formatVerseReference(reference), passageId] as const);
    }),
  );
}

/** Each source counts as the passage of its first verse. Average precision divides by all gold passages, as trec_eval does. */
export function scoreRanking(sources: QuranSource[], goldPassageIds: string[], passageIds: Map<string, string>) {
  const rankedIds = sources.map(({ surah, fromVerse }) =>
    passageIds.get(formatVerseReference({ surah, verse: fromVerse })),
  );
  const hitRanks = [...new Set(rankedIds)]
    .slice(0, RANK_CUTOFF)
    .flatMap((id, index) => (id && goldPassageIds.includes(id) ? [index + 1] : []));
  const precisionSum = hitRanks.reduce((sum, rank, index) => sum + (index + 1) / rank, 0);
  return { averagePrecision: precisionSum / goldPassageIds.length, reciprocalRank: hitRanks[0] ? 1 / hitRanks[0] : 0 };
}
