// Checks the structure of the assistant's guide. Hadith numbers are checked by test/reference/guide.check.ts.
import { SURAHS } from '../../Content/Quran/surahs';
import { loadPlainVerses } from '../../Content/Quran/verses';
import { containsArabic, normalizeSearchText } from '../../Rules/arabic';
import { LANGUAGES, type Language } from '../../Rules/preferences';
import { GUIDE_TOPICS } from '../../server/assistant/guide';
import type { GuideTopic } from '../../server/assistant/guide/topic';
import { findCopiedPhrase } from './copiedPhrase';

let versesBySurah: string[][];

beforeAll(async () => {
  versesBySurah = await Promise.all(SURAHS.map((surah) => loadPlainVerses(surah.number)));
});

/** Returns the texts of a reference such as "2:183-185", or an empty array if it is malformed or out of range. */
function getVerseTexts(reference: string): string[] {
  const match = /^(\d+):([1-9]\d*)(?:-(\d+))?$/.exec(reference);
  if (!match) return [];
  const surahVerses = versesBySurah[Number(match[1]) - 1] ?? [];
  const firstVerse = Number(match[2]);
  const lastVerse = Number(match[3] ?? match[2]);
  return lastVerse <= surahVerses.length ? surahVerses.slice(firstVerse - 1, lastVerse) : [];
}

function getTexts(topic: GuideTopic, language: Language): string[] {
  return [topic.title[language], topic.summary[language], ...topic.phrasings[language]];
}

function findInvalidTopicIds(isValid: (topic: GuideTopic) => boolean): string[] {
  return GUIDE_TOPICS.filter((topic) => !isValid(topic)).map((topic) => topic.id);
}

function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function isInRange(value: number, min: number, max: number): boolean {
  return value >= min && value <= max;
}

describe('guide', () => {
  test('has at least 200 topics', () => {
    expect(GUIDE_TOPICS.length).toBeGreaterThanOrEqual(200);
  });

  test('gives each topic a unique id', () => {
    expect(findDuplicates(GUIDE_TOPICS.map((topic) => topic.id))).toEqual([]);
  });

  test('cites at least one text in each topic', () => {
    expect(findInvalidTopicIds((topic) => topic.verses.length + topic.hadith.length > 0)).toEqual([]);
  });

  test('cites only verse ranges that exist', () => {
    const isExistingRange = (reference: string) => getVerseTexts(reference).length > 0;
    expect(findInvalidTopicIds((topic) => topic.verses.every(isExistingRange))).toEqual([]);
  });

  test('cites a hadith at most once in a topic', () => {
    const citationKeys = GUIDE_TOPICS.flatMap((topic) =>
      topic.hadith.map(({ collection, number }) => `${topic.id}: ${collection} ${number}`),
    );
    expect(findDuplicates(citationKeys)).toEqual([]);
  });

  test('limits each key phrase to between 3 and 45 words', () => {
    const keyPhrases = GUIDE_TOPICS.flatMap((topic) => topic.hadith.map((citation) => citation.keyPhrase));
    const countWords = (text: string) => normalizeSearchText(text).split(' ').length;
    expect(keyPhrases.filter((keyPhrase) => !isInRange(countWords(keyPhrase), 3, 45))).toEqual([]);
  });

  test('copies no wording from a cited verse into an Arabic summary', () => {
    const copiedPhrases = GUIDE_TOPICS.flatMap(
      (topic) => findCopiedPhrase(topic.summary.ar, topic.verses.flatMap(getVerseTexts)) ?? [],
    );
    expect(copiedPhrases).toEqual([]);
  });

  test('writes each Arabic text in Arabic script only', () => {
    const isArabicText = (text: string) => containsArabic(text) && !/[a-z]/i.test(text);
    expect(findInvalidTopicIds((topic) => getTexts(topic, 'ar').every(isArabicText))).toEqual([]);
  });

  test('writes each English text in Latin script only', () => {
    const isLatinText = (text: string) => /[a-z]/i.test(text) && !containsArabic(text);
    expect(findInvalidTopicIds((topic) => getTexts(topic, 'en').every(isLatinText))).toEqual([]);
  });
});

describe.each(LANGUAGES)('guide in %s', (language) => {
  test('has 3 to 6 phrasings in each topic', () => {
    expect(findInvalidTopicIds((topic) => isInRange(topic.phrasings[language].length, 3, 6))).toEqual([]);
  });

  test('uses each phrasing once', () => {
    const phrasings = GUIDE_TOPICS.flatMap((topic) => topic.phrasings[language].map(normalizeSearchText));
    expect(findDuplicates(phrasings)).toEqual([]);
  });

  test('has 1 to 3 sentences in each summary', () => {
    const countSentences = (text: string) => text.match(/\.(\s|$)/g)?.length ?? 0;
    expect(findInvalidTopicIds((topic) => isInRange(countSentences(topic.summary[language]), 1, 3))).toEqual([]);
  });

  test('has no quotation marks in a summary', () => {
    expect(findInvalidTopicIds((topic) => !/["“”«»﴿﴾]/.test(topic.summary[language]))).toEqual([]);
  });
});
