// Everything that the assistant searches, indexed once at start: the guide and the Quran in each language.
import { readVerseReferences } from '../../Content/Quran/sources';
import type { Language } from '../../Rules/preferences';
import type { GuideTopic } from './guide/topic';
import { getVerseText } from './quranText';
import { createAnalyzer } from './text/analyzer';
import { createQuotedVerseFinder } from './search/quotedVerses';
import { createTopicSearch, listTopicTexts } from './search/topicSearch';
import { createVerseSearch } from './search/verseSearch';

// The Arabic verse is listed twice so that its words outweigh those of its longer tafsir.
const INDEXED_EDITIONS = { ar: ['plain', 'plain', 'muyassar'], en: ['itani', 'pickthall'] } as const;

function createSearchEngine(language: Language, topics: GuideTopic[]) {
  const verses = readVerseReferences().map((reference) => ({
    reference,
    text: INDEXED_EDITIONS[language].map((edition) => getVerseText(edition, reference)).join(' '),
  }));
  const analyzer = createAnalyzer(
    language,
    verses.map((verse) => verse.text),
    topics.flatMap((topic) => listTopicTexts(topic, language)),
  );
  return {
    analyzeText: analyzer.analyzeText,
    analyzeQuestion: analyzer.analyzeQuestion,
    searchTopics: createTopicSearch(topics, language, analyzer),
    searchVerses: createVerseSearch(
      verses.map(({ reference, text }) => ({ reference, terms: analyzer.analyzeText(text) })),
    ),
  };
}

export interface Corpus {
  topics: GuideTopic[];
  engines: Record<Language, ReturnType<typeof createSearchEngine>>;
  findQuotedVerses: ReturnType<typeof createQuotedVerseFinder>;
}

export function createCorpus(topics: GuideTopic[]): Corpus {
  return {
    topics,
    engines: { ar: createSearchEngine('ar', topics), en: createSearchEngine('en', topics) },
    findQuotedVerses: createQuotedVerseFinder(),
  };
}
