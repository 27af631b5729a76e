// Decides which texts a question is about: named verses, guide topics, related verses, or none.
import { detectLanguage } from '../../Rules/assistant/question';
import { createQuranSource, type QuranSource } from '../../Rules/assistant/sources';
import type { Language } from '../../Rules/preferences';
import type { Corpus } from './corpus';
import { CRISIS_TOPIC_ID, isCrisisQuestion } from './crisis';
import type { GuideTopic } from './guide/topic';
import { interleavePassages, listTopicPassages, removeRepeatedSources, type Passage } from './passages';
import { isExistingRange } from './quranText';
import { findTopicOfMentionedHadith } from './search/hadithMentions';
import type { TopicMatch } from './search/topicSearch';
import { findMentionedSurah, findMentionedVerses } from './search/verseMentions';
import type { VerseMatch } from './search/verseSearch';
import type { Term } from './text/analyzer';
import { PRACTICE_WORDS } from './text/domainWords';
import { splitWords } from './text/words';

export interface Retrieval {
  language: Language;
  namedVerses: QuranSource[];
  topics: GuideTopic[];
  /** Whether `topics` are only the nearest ones, which may not answer the question. */
  isApproximate: boolean;
  relatedVerses: QuranSource[];
}

interface Thresholds {
  topicScore: number;
  verseCoverage: number;
}

// From this score, a topic is the answer. Below it, the topic is only the nearest one.
const CLOSE_TOPIC_SCORE = 0.7;
// Below this score, a topic counts only if the question has one of its core terms.
const INCIDENTAL_TOPIC_SCORE = 0.55;
// A second topic is included if its score is within this margin of the best.
const SECOND_TOPIC_MARGIN = 0.06;
// Verses replace the nearest topic if their coverage exceeds its score by this much.
const VERSE_PREFERENCE_MARGIN = 0.28;
// Verses are omitted if their coverage is this much below the nearest topic's score.
const VERSE_OMISSION_MARGIN = 0.1;
// A verse that only shares some words with a question about practice seldom answers it.
const MIN_PRACTICE_VERSE_COVERAGE = 0.85;

const MAX_NAMED_RANGE_COUNT = 3;
// A longer question that names a surah is about something in it, not about the whole surah.
const MAX_SURAH_QUESTION_TERM_COUNT = 4;
const MIN_SURAH_TOPIC_SCORE = 0.45;

/** The thresholds are lowest if `terms` includes a religious term, and higher otherwise. */
function getThresholds(terms: Term[], language: Language): Thresholds {
  const hasReligiousFraming = terms.some((term) => term.isReligious && term.isFraming);
  if (terms.some((term) => term.isSecular)) {
    return { topicScore: hasReligiousFraming ? 0.4 : CLOSE_TOPIC_SCORE, verseCoverage: Infinity };
  }
  if (terms.some((term) => term.isReligious)) return { topicScore: 0.3, verseCoverage: 0.3 };
  if (terms.every((term) => term.isFraming)) return { topicScore: Infinity, verseCoverage: Infinity };
  // The Quran's Arabic is distinctive, while a translation shares its words with any English question.
  return { topicScore: 0.55, verseCoverage: language === 'ar' ? 0.75 : Infinity };
}

function selectTopics([best, secondBest]: TopicMatch[], minScore: number): GuideTopic[] {
  const isEligible = ({ score, hasCoreTerm }: TopicMatch) =>
    score >= minScore && (hasCoreTerm || score >= INCIDENTAL_TOPIC_SCORE);
  if (!best || !isEligible(best)) return [];
  const isAmbiguous = secondBest && isEligible(secondBest) && best.score - secondBest.score <= SECOND_TOPIC_MARGIN;
  return isAmbiguous ? [best.topic, secondBest.topic] : [best.topic];
}

function getBestCoverage(matches: VerseMatch[]): number {
  return Math.max(0, ...matches.map((match) => match.coverage));
}

function selectVerses(matches: VerseMatch[], minCoverage: number): QuranSource[] {
  if (getBestCoverage(matches) < minCoverage) return [];
  return matches.map(({ reference }) => createQuranSource(reference.surah, reference.verse));
}

function selectNearestTexts(
  question: string,
  topicMatches: TopicMatch[],
  searchVerses: () => VerseMatch[],
  thresholds: Thresholds,
) {
  const topics = selectTopics(topicMatches, thresholds.topicScore);
  if (splitWords(question).some((word) => PRACTICE_WORDS.has(word))) {
    const minCoverage = Math.max(MIN_PRACTICE_VERSE_COVERAGE, thresholds.verseCoverage);
    return { topics, relatedVerses: topics.length > 0 ? [] : selectVerses(searchVerses(), minCoverage) };
  }
  const verseMatches = searchVerses();
  const relatedVerses = selectVerses(verseMatches, thresholds.verseCoverage);
  const verseMargin = getBestCoverage(verseMatches) - (topicMatches[0]?.score ?? 0);
  if (topics.length > 0 && verseMargin < -VERSE_OMISSION_MARGIN) return { topics, relatedVerses: [] };
  const prefersVerses = relatedVerses.length > 0 && verseMargin >= VERSE_PREFERENCE_MARGIN;
  return { topics: prefersVerses ? [] : topics, relatedVerses };
}

/** "What does الصمد mean?" is answered in English, but its subject is searched for in Arabic. */
function analyzeSubject(question: string, language: Language, { engines }: Corpus) {
  const terms = engines[language].analyzeQuestion(question);
  const subject = terms.flatMap((term) => (term.isFraming || /\d/.test(term.word) ? [] : [term.word])).join(' ');
  const searchLanguage = subject === '' ? language : detectLanguage(subject);
  return {
    searchLanguage,
    terms: searchLanguage === language ? terms : engines[searchLanguage].analyzeQuestion(subject),
  };
}

function findTexts(question: string, language: Language, corpus: Corpus): Partial<Retrieval> {
  if (isCrisisQuestion(question)) return { topics: corpus.topics.filter((topic) => topic.id === CRISIS_TOPIC_ID) };

  const namedVerses = removeRepeatedSources(findMentionedVerses(question)).slice(0, MAX_NAMED_RANGE_COUNT);
  if (!namedVerses.every(isExistingRange)) return {};
  const hadithTopic = findTopicOfMentionedHadith(question, corpus.topics);
  if (hadithTopic) return { namedVerses, topics: [hadithTopic] };

  const { terms, searchLanguage } = analyzeSubject(question, language, corpus);
  const engine = corpus.engines[searchLanguage];
  const thresholds = getThresholds(terms, searchLanguage);
  const topicMatches = engine.searchTopics(terms);
  const closeTopics = selectTopics(topicMatches, Math.max(CLOSE_TOPIC_SCORE, thresholds.topicScore));
  if (namedVerses.length > 0 || closeTopics.length > 0) return { namedVerses, topics: closeTopics };

  const namedSurah = findMentionedSurah(question);
  if (namedSurah && terms.length <= MAX_SURAH_QUESTION_TERM_COUNT) {
    const topics = selectTopics(topicMatches, MIN_SURAH_TOPIC_SCORE);
    return topics.length > 0 ? { topics, isApproximate: true } : { namedVerses: [namedSurah] };
  }

  const quotedVerses = corpus.findQuotedVerses(question).map(({ surah, verse }) => createQuranSource(surah, verse));
  const searchVerses = () => engine.searchVerses(terms);
  const { topics, relatedVerses } = selectNearestTexts(question, topicMatches, searchVerses, thresholds);
  return { topics, isApproximate: true, relatedVerses: removeRepeatedSources([...quotedVerses, ...relatedVerses]) };
}

export function retrieveTexts(question: string, corpus: Corpus): Retrieval {
  const language = detectLanguage(question);
  const texts = findTexts(question, language, corpus);
  return { language, namedVerses: [], topics: [], isApproximate: false, relatedVerses: [], ...texts };
}

/** Returns every retrieved passage, most relevant first. */
export function listPassages({ namedVerses, topics, relatedVerses }: Retrieval): Passage[] {
  const topicPassages = interleavePassages(topics.map(listTopicPassages));
  return removeRepeatedSources([...namedVerses, ...topicPassages, ...relatedVerses]);
}
