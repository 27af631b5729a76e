// The vowel marks and transliterations of the adhkar.
import { CARDS } from '../../Content/Adhkar/cards';
import { getEntries } from '../../Content/Adhkar/entries';
import { PASSAGES } from '../../Content/Adhkar/texts/passages';
import { PHRASES } from '../../Content/Adhkar/texts/phrases';
import type { PrayerText } from '../../Content/Adhkar/types';
import { loadVerses } from '../../Content/Quran/verses';
import { compactTransliteration, convertUthmaniSigns, createTransliterationPattern } from './transliterationPattern';

const cardPrayers = Object.values(CARDS)
  .flat()
  .flatMap(({ id, key, collection }): [string, PrayerText][] => {
    const { text } = getEntries(collection)[key];
    return 'arabic' in text ? [[id, text]] : [];
  });
const prayers = [...cardPrayers, ...Object.entries(PHRASES)];

function findUnvowelledWords(arabic: string): string[] {
  // Long vowels and the assimilated lam of the article carry no mark.
  const unmarkedByRule = /[اآى]|(?<=\u064F\u0651?)و|(?<=\u0650\u0651?)ي|(?<=ا)ل(?=.[\u064E-\u0650]\u0651)/g;
  return arabic
    .normalize('NFC')
    .split(' ')
    .filter((word) => /[\u0621-\u064A](?![\u064B-\u0650\u0652])/.test(word.replace(unmarkedByRule, '')));
}

describe('vowel marks', () => {
  test('the check reports a word that has lost one vowel', () => {
    expect(findUnvowelledWords('لَهُ الْملْكُ')).toEqual(['الْملْكُ']);
  });

  test.each(prayers)('%s has a vowel or sukun on every consonant', (_id, { arabic }) => {
    expect(findUnvowelledWords(arabic)).toEqual([]);
  });
});

describe('transliteration', () => {
  test('the pattern rejects a changed vowel', () => {
    expect(compactTransliteration('wa sharakih')).not.toMatch(createTransliterationPattern('وَشِرْكِهِ'));
  });

  test.each(prayers)('%s has the letters and vowels of its Arabic', (_id, { arabic, transliteration }) => {
    expect(compactTransliteration(transliteration)).toMatch(createTransliterationPattern(arabic));
  });

  const verses = Object.values(PASSAGES)
    .flatMap(({ surah, firstVerse, transliterations }) =>
      transliterations.map((transliteration, index) => ({ surah, verse: firstVerse + index, transliteration })),
    )
    // The disjoined letters of 32:1 are read by their names.
    .filter(({ surah, verse }) => !(surah === 32 && verse === 1));

  test.each(verses)(
    'verse $surah:$verse has the letters and vowels of the Quran text',
    async ({ surah, verse, transliteration }) => {
      const { text } = (await loadVerses(surah))[verse - 1];
      expect(compactTransliteration(transliteration)).toMatch(createTransliterationPattern(convertUthmaniSigns(text)));
    },
  );
});
