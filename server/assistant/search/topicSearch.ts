// Ranks the guide's topics by their similarity to a question.
import type { Language } from '../../../Rules/preferences';
import type { GuideTopic } from '../guide/topic';
import type { Analyzer, Term } from '../text/analyzer';
import { createTermSet, createIdfWeighting, getMatchStrength, measureCoverage, type TermSet } from './termMatching';

export interface TopicMatch {
  topic: GuideTopic;
  /** From 0 to 1. */
  score: number;
  /** Whether the question has a word of the topic's title, or one that several of its phrasings use. */
  hasCoreTerm: boolean;
}

interface Phrasing {
  terms: Term[];
  termSet: TermSet;
}

interface TopicDocument {
  topic: GuideTopic;
  /** The first one is the title. */
  phrasings: Phrasing[];
  /** The terms of the phrasings, the summary and the hadith excerpts. */
  terms: Term[];
  termSet: TermSet;
}

const SINGLE_PHRASING_STRENGTH = 0.9;
const SUMMARY_STRENGTH = 0.6;
const SIMILARITY_WEIGHT = 0.35;
// More than the number of topics that share a word as common as "prayer".
const MAX_CANDIDATE_COUNT = 80;

export function listTopicTexts(topic: GuideTopic, language: Language): string[] {
  const keyPhrases = language === 'ar' ? topic.hadith.map((citation) => citation.keyPhrase) : [];
  return [topic.title[language], ...topic.phrasings[language], topic.summary[language], ...keyPhrases];
}

/** Highest if several of the topic's phrasings use `term`, and lowest if only the summary does. */
function getTopicRelevance(term: Term, { phrasings, termSet }: TopicDocument): number {
  const topicStrength = getMatchStrength(term, termSet);
  if (topicStrength === 0) return 0;
  const [best = 0, secondBest = 0] = phrasings
    .map((phrasing) => getMatchStrength(term, phrasing.termSet))
    .sort((first, second) => second - first);
  const phrasingStrength = SINGLE_PHRASING_STRENGTH * best + (1 - SINGLE_PHRASING_STRENGTH) * secondBest;
  return Math.max(phrasingStrength, SUMMARY_STRENGTH * topicStrength);
}

function isCoreTerm(term: Term, { phrasings }: TopicDocument): boolean {
  const matchingPhrasings = phrasings.filter((phrasing) => phrasing.termSet.concepts.has(term.concept));
  return !term.isFraming && (matchingPhrasings.length >= 2 || matchingPhrasings[0] === phrasings[0]);
}

/** The returned function gives the topics that share a term with the question, best first. */
export function createTopicSearch(
  topics: GuideTopic[],
  language: Language,
  { analyzeText }: Analyzer,
): (terms: Term[]) => TopicMatch[] {
  const documents = topics.map((topic): TopicDocument => {
    const phrasings = [topic.title[language], ...topic.phrasings[language]]
      .map(analyzeText)
      .map((terms) => ({ terms, termSet: createTermSet(terms) }));
    const terms = listTopicTexts(topic, language).flatMap(analyzeText);
    return { topic, phrasings, terms, termSet: createTermSet(terms) };
  });
  const getWeight = createIdfWeighting(documents.map((document) => document.terms));

  function measureOverlap(terms: Term[], termSet: TermSet): number {
    return measureCoverage(terms, getWeight, (term) => getMatchStrength(term, termSet));
  }

  /** The geometric mean of how much each phrasing covers of the other. */
  function measureSimilarity(first: Phrasing, second: Phrasing): number {
    return Math.sqrt(measureOverlap(first.terms, second.termSet) * measureOverlap(second.terms, first.termSet));
  }

  function matchTopic(question: Phrasing, document: TopicDocument, relevance: number): TopicMatch {
    const similarity = Math.max(...document.phrasings.map((phrasing) => measureSimilarity(question, phrasing)));
    return {
      topic: document.topic,
      score: SIMILARITY_WEIGHT * similarity + (1 - SIMILARITY_WEIGHT) * relevance,
      hasCoreTerm: question.terms.some((term) => isCoreTerm(term, document)),
    };
  }

  return (terms) => {
    const question = { terms, termSet: createTermSet(terms) };
    return documents
      .filter((document) => terms.some((term) => getMatchStrength(term, document.termSet) > 0))
      .map((document) => ({
        document,
        relevance: measureCoverage(terms, getWeight, (term) => getTopicRelevance(term, document)),
      }))
      .sort((first, second) => second.relevance - first.relevance)
      .slice(0, MAX_CANDIDATE_COUNT)
      .map(({ document, relevance }) => matchTopic(question, document, relevance))
      .sort((first, second) => second.score - first.score);
  };
}
