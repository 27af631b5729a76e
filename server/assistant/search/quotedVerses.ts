// Finds the verses whose Arabic words a question quotes.
import { readVerseReferences } from '../../../Content/Quran/sources';
import type { VerseReference } from '../../../Rules/quran/verseReference';
import { getVerseText } from '../quranText';
import { STOP_WORDS } from '../text/stopWords';
import { countOccurrences, splitWords } from '../text/words';

const PHRASE_WORD_COUNT = 4;
const MIN_CONTENT_WORD_COUNT = 2;
// A phrase that more verses share identifies none of them.
const MAX_VERSE_COUNT = 3;
// A question may open with the basmala without being about it.
const BASMALA = 'بسم الله الرحمن الرحيم';

function listPhrases(text: string): string[] {
  const words = splitWords(text);
  const phrases = words
    .map((_, index) => words.slice(index, index + PHRASE_WORD_COUNT))
    .filter((phrase) => phrase.length === PHRASE_WORD_COUNT)
    .filter((phrase) => phrase.filter((word) => !STOP_WORDS.ar.has(word)).length >= MIN_CONTENT_WORD_COUNT)
    .map((phrase) => phrase.join(' '));
  return [...new Set(phrases)].filter((phrase) => phrase !== BASMALA);
}

/** The returned function gives the verses that share the most phrases with a question. */
export function createQuotedVerseFinder(): (question: string) => VerseReference[] {
  const versesByPhrase = new Map<string, VerseReference[]>();
  for (const reference of readVerseReferences()) {
    for (const phrase of listPhrases(getVerseText('plain', reference))) {
      versesByPhrase.set(phrase, [...(versesByPhrase.get(phrase) ?? []), reference]);
    }
  }

  return (question) => {
    const phraseCounts = countOccurrences(listPhrases(question).flatMap((phrase) => versesByPhrase.get(phrase) ?? []));
    const maxPhraseCount = Math.max(...phraseCounts.values());
    const verses = [...phraseCounts.keys()].filter((reference) => phraseCounts.get(reference) === maxPhraseCount);
    return verses.length <= MAX_VERSE_COUNT ? verses : [];
  };
}
