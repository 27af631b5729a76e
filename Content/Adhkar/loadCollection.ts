// Assembles the full cards of a collection, taking Quran passages from the bundled Quran.
import type { Collection } from '../../Rules/adhkar/collections';
import { loadVerseText } from '../Quran/editions';
import { BASMALA } from '../Quran/verses';
import { CARDS } from './cards';
import { getEntries } from './entries';
import { BASMALA_TRANSLITERATION } from './texts/passages';
import type { DhikrItem, PassageText, QuranPassage } from './types';

async function loadPassage({ title, surah, firstVerse, transliterations }: QuranPassage): Promise<PassageText> {
  const verses = await Promise.all(
    transliterations.map(async (transliteration, index) => {
      const reference = { surah, verse: firstVerse + index };
      const [arabic, translation] = await Promise.all([
        loadVerseText('uthmani', reference),
        loadVerseText('itani', reference),
      ]);
      return { number: reference.verse, arabic, transliteration, translation };
    }),
  );
  const basmala = firstVerse === 1 ? { arabic: BASMALA, transliteration: BASMALA_TRANSLITERATION } : null;
  return { title, basmala, verses };
}

export function loadCollection(collection: Collection): Promise<DhikrItem[]> {
  const entries = getEntries(collection);
  return Promise.all(
    CARDS[collection].map(async (card) => {
      const { text, evidence } = entries[card.key];
      return { ...card, evidence, text: 'surah' in text ? await loadPassage(text) : text };
    }),
  );
}
