// Turns text into search terms, in the same way for the indexed texts and for questions.
import { stem as getEnglishStem } from 'porter2';
import type { Language } from '../../../Rules/preferences';
import { createArabicStemmer } from './arabicStemmer';
import { ARABIC_LOANWORDS, RELIGIOUS_WORDS, SECULAR_WORDS } from './domainWords';
import { createSpellingCorrector } from './spelling';
import { FRAMING_WORDS, STOP_WORDS } from './stopWords';
import { SYNONYM_GROUPS } from './synonyms';
import { countOccurrences, splitWords } from './words';

/** One word at three levels of generality. */
export interface Term {
  word: string;
  /** The word's stem, or that of the first word of its synonym group. */
  concept: string;
  /** The Arabic roots of the word and of its concept. Empty in English. */
  roots: string[];
  isFraming: boolean;
  isReligious: boolean;
  isSecular: boolean;
}

export interface Analyzer {
  analyzeText(text: string): Term[];
  /** Also corrects spelling, and returns each concept once. */
  analyzeQuestion(question: string): Term[];
}

const HONORIFICS =
  /صلي الله عليه وسلم|عليه(?:ا|م|ما)? (?:الصلاه و)?السلام|رضي الله عن\S+|عز وجل|peace be upon him|\bpbuh\b/g;

function listContentWords(text: string, language: Language): string[] {
  const words = splitWords(text).join(' ').replace(HONORIFICS, '').split(' ');
  return words.filter((word) => word !== '' && !STOP_WORDS[language].has(word));
}

/** Misspelt words are corrected to words of `guideTexts`. Words of `verseTexts` are only known to be well spelt. */
export function createAnalyzer(language: Language, verseTexts: string[], guideTexts: string[]): Analyzer {
  const listWords = (text: string) => listContentWords(text, language);
  const synonymGroups = SYNONYM_GROUPS[language];
  const lexicon = [
    ...synonymGroups,
    RELIGIOUS_WORDS[language],
    SECULAR_WORDS[language],
    FRAMING_WORDS[language],
  ].flat();
  const guideWords = [...guideTexts.flatMap(listWords), ...lexicon];
  const wordCounts = countOccurrences([...verseTexts.flatMap(listWords), ...guideWords]);
  const correctSpelling = createSpellingCorrector(countOccurrences(guideWords), language);
  const arabicStemmer = language === 'ar' ? createArabicStemmer(wordCounts) : undefined;
  const getStem = arabicStemmer?.getStem ?? getEnglishStem;

  const conceptsByStem = new Map<string, string>();
  for (const [firstWord = '', ...synonyms] of synonymGroups) {
    for (const synonym of synonyms) conceptsByStem.set(getStem(synonym), getStem(firstWord));
  }
  const getConcept = (word: string) => conceptsByStem.get(getStem(word)) ?? getStem(word);
  const framingConcepts = new Set(FRAMING_WORDS[language].map(getConcept));
  const religiousConcepts = new Set(RELIGIOUS_WORDS[language].map(getConcept));
  const secularConcepts = new Set(SECULAR_WORDS[language].map(getConcept));

  function createTerm(word: string): Term {
    const concept = getConcept(word);
    return {
      word,
      concept,
      roots: arabicStemmer ? [...new Set([getStem(word), concept].map(arabicStemmer.getRoot))] : [],
      isFraming: framingConcepts.has(concept),
      isReligious: religiousConcepts.has(concept) || ARABIC_LOANWORDS.has(word),
      isSecular: secularConcepts.has(concept),
    };
  }

  // Only words of the texts are cached: nothing from a question outlives its request.
  const termsByWord = new Map([...wordCounts.keys()].map((word) => [word, createTerm(word)]));
  const knownConcepts = new Set([...termsByWord.values()].map((term) => term.concept));
  const getTerm = (word: string) => termsByWord.get(word) ?? createTerm(word);

  function getCorrectedTerm(word: string): Term {
    const term = getTerm(word);
    return knownConcepts.has(term.concept) || /\d/.test(word) ? term : getTerm(correctSpelling(word) ?? word);
  }

  return {
    analyzeText: (text) => listWords(text).map(getTerm),
    analyzeQuestion(question) {
      const terms = listWords(question).map(getCorrectedTerm);
      return [...new Map(terms.map((term) => [term.concept, term])).values()];
    },
  };
}
