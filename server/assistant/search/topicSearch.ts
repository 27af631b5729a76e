// Ranks the guide's topics by their similarity to a question.
import type { Language } from '../../../Rules/preferences';
import type { GuideTopic } from '../guide/topic';
import type { Analyzer, Term } from '../text/analyzer';
import { createTermSet, createTermWeigher, getMatchStrength, measureCoverage, type TermSet } from './termMatching';

export interface TopicMatch {
  topic: GuideTopic;
  /** From 0 to 1. */
  score: number;
  /** The weighted share of the question's terms that the topic contains, from 0 to 1. */
  coverage: number;
}

interface Phrasing {
  terms: Term[];
  termSet: TermSet;
}

interface TopicDocument {
  topic: GuideTopic;
  /** Includes the title. */
  phrasings: Phrasing[];
  /** The terms of the phrasings and the summary. */
  terms: Term[];
  termSet: TermSet;
}

export const P = { summary: 0.5, once: 0.8, sim: 0.45 };

export function listTopicTexts(topic: GuideTopic, language: Language): string[] {
  return [topic.title[language], ...topic.phrasings[language], topic.summary[language]];
}

/** A term is typical of a topic if several phrasings use it, and marginal if only the summary does. */
function getTypicality(term: Term, { phrasings, termSet }: TopicDocument): number {
  const [best = 0, secondBest = 0] = phrasings
    .map((phrasing) => getMatchStrength(term, phrasing.termSet))
    .sort((first, second) => second - first);
  const phrasingStrength = P.once * best + (1 - P.once) * secondBest;
  return Math.max(phrasingStrength, P.summary * getMatchStrength(term, termSet));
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
  const getWeight = createTermWeigher(documents.map((document) => document.terms));

  function measureOverlap(terms: Term[], termSet: TermSet): number {
    return measureCoverage(terms, getWeight, (term) => getMatchStrength(term, termSet));
  }

  /** The geometric mean of how much each phrasing covers of the other. */
  function measureSimilarity(first: Phrasing, second: Phrasing): number {
    return Math.sqrt(measureOverlap(first.terms, second.termSet) * measureOverlap(second.terms, first.termSet));
  }

  function matchTopic(question: Phrasing, document: TopicDocument): TopicMatch {
    const similarity = Math.max(...document.phrasings.map((phrasing) => measureSimilarity(question, phrasing)));
    const typicality = measureCoverage(question.terms, getWeight, (term) => getTypicality(term, document));
    return {
      topic: document.topic,
      score: P.sim * similarity + (1 - P.sim) * typicality,
      coverage: measureOverlap(question.terms, document.termSet),
    };
  }

  return (terms) => {
    const question = { terms, termSet: createTermSet(terms) };
    return documents
      .filter((document) => terms.some((term) => getMatchStrength(term, document.termSet) > 0))
      .map((document) => matchTopic(question, document))
      .sort((first, second) => second.score - first.score);
  };
}
