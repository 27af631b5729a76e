// Ranks verses for a question with MiniSearch, counting matches in neighbouring verses too.
import MiniSearch from 'minisearch';
import type { VerseReference } from '../../../Rules/quran/verseReference';
import type { Term } from '../text/analyzer';
import { createTermSet, createIdfWeighting, getMatchStrength, getSubjectWeight, measureCoverage } from './termMatching';

export interface VerseDocument {
  reference: VerseReference;
  terms: Term[];
}

export interface VerseMatch {
  reference: VerseReference;
  score: number;
  /** The weighted fraction of the question's terms that the verse contains, from 0 to 1. */
  coverage: number;
}

const MAX_RESULT_COUNT = 10;
// Verses are returned down to this fraction of the best score.
const MIN_SCORE_RATIO = 0.55;
// These two bound the work for one question. Terms under the minimum weight occur in thousands of verses.
const MAX_TERM_COUNT = 10;
const MIN_TERM_WEIGHT = 0.6;

const FIELD_BOOSTS = { words: 0.5, concepts: 1, roots: 0.7 };
// A low b: long verses, which hold most of the law, are hardly penalized.
const BM25_PARAMETERS = { k: 1.2, b: 0.3, d: 0.2 };
// Below 1, matching several terms outranks matching one rare term.
const TERM_SCORE_EXPONENT = 0.8;
// The fraction of a term's score that a verse gets from a match 0, 1, 2 and 3 verses away.
const WEIGHTS_BY_DISTANCE = [1, 0.6, 0.48, 0.38];
const PASSAGE_RADIUS = WEIGHTS_BY_DISTANCE.length - 1;
const REPETITION_WEIGHT = 0.12;

function isSamePassage(first: VerseReference, second: VerseReference): boolean {
  return first.surah === second.surah && Math.abs(first.verse - second.verse) <= PASSAGE_RADIUS;
}

function createFields(terms: Term[]): Record<keyof typeof FIELD_BOOSTS, string> {
  return {
    words: terms.map((term) => term.word).join(' '),
    concepts: terms.map((term) => term.concept).join(' '),
    roots: terms.flatMap((term) => term.roots).join(' '),
  };
}

/** `documents` are in Quran order. The returned function gives the best verse of each of the best passages. */
export function createVerseSearch(documents: VerseDocument[]): (terms: Term[]) => VerseMatch[] {
  const getWeight = createIdfWeighting(documents.map((document) => document.terms));
  const documentIds = [...documents.keys()];
  const surahsById = documents.map((document) => document.reference.surah);
  const index = new MiniSearch({
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: (text) => text.split(' '),
    processTerm: (token) => token,
    searchOptions: { boost: FIELD_BOOSTS, bm25: BM25_PARAMETERS },
  });
  documents.forEach(({ terms }, id) => index.add({ id, ...createFields(terms) }));

  function scoreVerses(term: Term): Map<number, number> {
    const scores = new Map<number, number>();
    function addMatches(field: keyof typeof FIELD_BOOSTS, token: string, weight = 1): void {
      for (const { id, score } of index.search(token, { fields: [field] })) {
        scores.set(id, (scores.get(id) ?? 0) + weight * score);
      }
    }
    addMatches('words', term.word);
    addMatches('concepts', term.concept);
    for (const root of term.roots) addMatches('roots', root, 1 / term.roots.length);
    return scores;
  }

  /** Adds to each verse the best score of `term` within PASSAGE_RADIUS, plus a little for every match there. */
  function addPassageScores(term: Term, totalScores: Float64Array): void {
    const bestScores = new Float64Array(documents.length);
    for (const [matchId, verseScore] of scoreVerses(term)) {
      const matchScore = getSubjectWeight(term) * verseScore ** TERM_SCORE_EXPONENT;
      const lastId = Math.min(matchId + PASSAGE_RADIUS, documents.length - 1);
      for (let id = Math.max(matchId - PASSAGE_RADIUS, 0); id <= lastId; id++) {
        if (surahsById[id] !== surahsById[matchId]) continue;
        const score = matchScore * WEIGHTS_BY_DISTANCE[Math.abs(id - matchId)]!;
        const improvement = Math.max(score - bestScores[id]!, 0);
        bestScores[id]! += improvement;
        totalScores[id]! += improvement + REPETITION_WEIGHT * score;
      }
    }
  }

  function rankVerses(terms: Term[]): { document: VerseDocument; score: number }[] {
    const searchTerms = terms
      .filter((term) => getWeight(term) >= MIN_TERM_WEIGHT)
      .sort((first, second) => getWeight(second) - getWeight(first))
      .slice(0, MAX_TERM_COUNT);
    const scores = new Float64Array(documents.length);
    for (const term of searchTerms) addPassageScores(term, scores);

    const minScore = MIN_SCORE_RATIO * scores.reduce((best, score) => Math.max(best, score));
    return documentIds
      .filter((id) => scores[id]! > minScore)
      .map((id) => ({ document: documents[id]!, score: scores[id]! }))
      .sort((first, second) => second.score - first.score);
  }

  return (terms) => {
    const matches: VerseMatch[] = [];
    for (const { document, score } of rankVerses(terms)) {
      if (matches.some((match) => isSamePassage(match.reference, document.reference))) continue;
      const termSet = createTermSet(document.terms);
      const coverage = measureCoverage(terms, getWeight, (term) => getMatchStrength(term, termSet));
      matches.push({ reference: document.reference, score, coverage });
      if (matches.length === MAX_RESULT_COUNT) break;
    }
    return matches;
  };
}
