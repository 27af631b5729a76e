// Compares the quotations in an answer with the Quran package and with the reference text of Bukhari and Muslim.
import { readEditionBySurah } from '../../Content/Quran/sources';
import { parseSource, type HadithSource } from '../../Rules/assistant/sources';
import { readHadithCollections } from '../../test/reference/referenceFiles';

// Independent of the app's parser, so that a quotation in any position is found, with or without a source.
const QUOTATION = /[﴿«]([^﴾»]*)[﴾»](?: \[([^\]]+)\])?/g;

/** Punctuation in a hadith is its editor's. Every letter must match. */
function stripNonLetters(text: string): string {
  return ` ${text.replace(/[^\u0621-\u064A]+/g, ' ').trim()} `;
}

/** The returned function gives each quotation of an answer, and whether it is verbatim. */
export function createQuotationCheck(referenceDirectory: string) {
  const verses = readEditionBySurah('uthmani');
  const hadithCollections = readHadithCollections(referenceDirectory);

  function isInHadith(text: string, { collection, number }: HadithSource): boolean {
    const narrations = hadithCollections[collection].get(number) ?? [];
    return narrations.some((narration) => stripNonLetters(narration).includes(stripNonLetters(text)));
  }

  function isVerbatim(text: string, sourceText: string): boolean {
    const source = parseSource(sourceText);
    if (source?.collection === 'Quran') return verses[source.surah - 1]?.[source.fromVerse - 1] === text;
    return source !== null && isInHadith(text, source);
  }

  return (answer: string) =>
    [...answer.matchAll(QUOTATION)].map(([quotation, text = '', sourceText = '']) => ({
      quotation,
      isVerbatim: isVerbatim(text, sourceText),
    }));
}
