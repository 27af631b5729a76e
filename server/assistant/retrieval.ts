// Decides which texts a question is about: named verses, guide topics, related verses, or none.
import { detectLanguage } from '../../Rules/assistant/question';
import { createQuranSource, type QuranSource } from '../../Rules/assistant/sources';
import type { Language } from '../../Rules/preferences';
import type { GuideTopic } from './guide/topic';
import type { Corpus } from './corpus';
import { interleavePassages, listTopicPassages, removeRepeatedSources, type Passage } from './passages';
import { isExistingRange } from './quranText';
import type { TopicMatch } from './search/topicSearch';
import { findMentionedSurah, findMentionedVerses } from './search/verseMentions';
import type { VerseMatch } from './search/verseSearch';
import { splitWords } from './text/words';

export interface Retrieval {
  language: Language;
  namedVerses: QuranSource[];
  topics: GuideTopic[];
  relatedVerses: QuranSource[];
}

interface Thresholds {
  topicScore: number;
  verseCoverage: number;
}

// A question without any religious word is probably off-topic, so it must match more closely.
export const RELIGIOUS_THRESHOLDS: Thresholds = { topicScore: 0.4, verseCoverage: 0.3 };
export const NEUTRAL_THRESHOLDS: Thresholds = { topicScore: 0.6, verseCoverage: 0.9 };
export const Q = { second: 0.9, confident: 0.75, ratio: 0.6 };

const HADITH_MENTION =
  /(bukhari|بخاري|muslim|مسلم) (?:(?:hadith|number|no|حديث|رقم) )*(\d+)(?! (?:times|rak|مرات|ركع))/;

function selectTopics([best, secondBest]: TopicMatch[], thresholds: Thresholds): GuideTopic[] {
  if (!best || best.score < thresholds.topicScore) return [];
  const isAmbiguous = secondBest && secondBest.score >= Math.max(thresholds.topicScore, Q.second * best.score);
  return isAmbiguous ? [best.topic, secondBest.topic] : [best.topic];
}

function selectVerses(matches: VerseMatch[], minCoverage: number): QuranSource[] {
  if (!matches.some((match) => match.coverage >= minCoverage)) return [];
  const minScore = Q.ratio * Math.max(...matches.map((match) => match.score));
  return matches
    .filter((match) => match.score >= minScore)
    .map(({ reference }) => createQuranSource(reference.surah, reference.verse));
}

/** Returns the topics that cite the hadith that `question` names, or undefined if it names none. */
function findTopicsByHadith(question: string, topics: GuideTopic[]): GuideTopic[] | undefined {
  const [, name, number] = HADITH_MENTION.exec(splitWords(question).join(' ')) ?? [];
  if (!name) return undefined;
  const collection = name === 'bukhari' || name === 'بخاري' ? 'Bukhari' : 'Muslim';
  return topics.filter(({ hadith }) =>
    hadith.some((item) => item.collection === collection && item.number === Number(number)),
  );
}

export function retrieveTexts(question: string, corpus: Corpus): Retrieval {
  const language = detectLanguage(question);
  const emptyRetrieval: Retrieval = { language, namedVerses: [], topics: [], relatedVerses: [] };

  const namedVerses = findMentionedVerses(question).slice(0, 3);
  if (!namedVerses.every(isExistingRange)) return emptyRetrieval;
  const [topicOfNamedHadith] = findTopicsByHadith(question, corpus.topics) ?? [];
  if (topicOfNamedHadith) return { ...emptyRetrieval, namedVerses, topics: [topicOfNamedHadith] };

  const engine = corpus.engines[language];
  const terms = engine.analyzeQuestion(question);
  const thresholds = terms.some((term) => term.isReligious) ? RELIGIOUS_THRESHOLDS : NEUTRAL_THRESHOLDS;
  const topicMatches = engine.searchTopics(terms);
  const topics = selectTopics(topicMatches, thresholds);
  if (namedVerses.length > 0) return { ...emptyRetrieval, namedVerses, topics };

  const namedSurah = findMentionedSurah(question);
  const isConfident = topics.length > 0 && topicMatches[0]!.score >= Q.confident;
  if (isConfident) return { ...emptyRetrieval, topics };
  if (namedSurah) return { ...emptyRetrieval, namedVerses: [namedSurah] };

  return {
    ...emptyRetrieval,
    topics,
    relatedVerses: selectVerses(engine.searchVerses(terms), thresholds.verseCoverage),
  };
}

/** Returns every retrieved passage, most relevant first. */
export function listPassages({ namedVerses, topics, relatedVerses }: Retrieval): Passage[] {
  return removeRepeatedSources([
    ...namedVerses,
    ...interleavePassages(topics.map(listTopicPassages)),
    ...relatedVerses,
  ]);
}
