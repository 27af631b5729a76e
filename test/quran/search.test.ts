// The Quran search box, run against the generated indexes.
import fc from 'fast-check';
import { loadVerseText } from '../../Content/Quran/editions';
import { loadExcerpt, MAX_QUERY_LENGTH, searchQuran } from '../../Content/Quran/search';
import { getVerseReference, SURAHS } from '../../Content/Quran/surahs';
import type { SearchEdition } from '../../Content/Quran/types';
import { createPreview } from '../../Rules/quran/excerpt';
import type { TranslationChoice } from '../../Rules/quran/readerSettings';
import { formatVerseReference, type VerseReference } from '../../Rules/quran/verseReference';

async function getMatches(query: string, translation: TranslationChoice = 'itani') {
  const result = await searchQuran(query, translation);
  if (result.kind !== 'matches') {
    throw new Error(`Expected kind "matches" for "${query}", received "${result.kind}"`);
  }
  return result;
}

async function findReferences(query: string): Promise<string[]> {
  const { verseMatches } = await getMatches(query);
  return verseMatches?.verseIndexes.map(getVerseReference).map(formatVerseReference) ?? [];
}

async function getExcerpt(query: string, reference: VerseReference) {
  const { verseMatches } = await getMatches(query);
  return verseMatches ? loadExcerpt(reference, verseMatches.edition, verseMatches.matchers) : [];
}

describe('surah search', () => {
  test.each([
    ['baqara', 2],
    ['Al-Baqarah', 2],
    ['  AL BAQARAH ', 2],
    ['baqra', 2],
    ['the cow', 2],
    ['البقره', 2],
    ['سُورَةُ البَقَرَةِ', 2],
    ['ال عمران', 3],
    ['Yousef', 12],
    ['surat al-kahf', 18],
    ['yaseen', 36],
    ['ياسين', 36],
    ['الشوري', 42],
    ['Rehman', 55],
    ['تبارك', 67],
    ['kausar', 108],
    ['al nas', 114],
    ['36', 36],
    ['٣٦', 36],
  ])('%p ranks surah %p first', async (query, expected) => {
    expect((await getMatches(query)).surahs[0]).toBe(expected);
  });

  test.each(['nameAr', 'nameEn'] as const)('each surah ranks first for its own %s', async (field) => {
    const results = await Promise.all(SURAHS.map((surah) => getMatches(surah[field])));
    expect(results.map(({ surahs }) => surahs[0])).toEqual(SURAHS.map(({ number }) => number));
  });

  test.each(['zzzz', '(*', '😀', ''])('%p matches nothing', async (query) => {
    expect(await getMatches(query)).toMatchObject({ surahs: [], verseMatches: null });
  });
});

describe('reference search', () => {
  test.each([
    '2:255',
    '٢:٢٥٥',
    '۲:۲۵۵',
    ' 2 : 255 ',
    '2.255',
    '2:255-257',
    'baqara 255',
    'البقرة آية ٢٥٥',
    'آية الكرسي',
  ])('%p is 2:255', async (query) => {
    expect(await searchQuran(query, 'itani')).toEqual({ kind: 'reference', reference: { surah: 2, verse: 255 } });
  });

  test.each([
    ['2:999', 2],
    ['2:0', 2],
    ['115', 115],
    ['115:1', 115],
  ])('%p is an invalid reference to surah %p', async (query, surah) => {
    expect(await searchQuran(query, 'itani')).toEqual({ kind: 'invalidReference', surah });
  });
});

describe('verse search', () => {
  test.each([
    'يا أيها الذين آمنوا',
    'يا ايها  الذين امنوا ',
    'ياأيها الذين آمنوا',
    'يَا أَيُّهَا الَّذِينَ آمَنُوا',
    'يَٰٓأَيُّهَا ٱلَّذِينَ ءَامَنُواْ',
  ])('%p finds 89 verses', async (query) => {
    expect(await findReferences(query)).toHaveLength(89);
  });

  test.each([
    ['آمنوا بالله ورسوله', ['4:136', '57:7']],
    ['لا ريب فيه هدى', ['2:2']],
    ['نور السموات', ['24:35']],
    ['امرأة فرعون', ['28:9', '66:11']],
    ['اذكروا نعمة الله', ['2:231', '5:7']],
    ['Neither SLUMBER', ['2:255']],
    ['prayer patience', ['2:45', '2:153']],
  ])('%p finds %p', async (query, expected) => {
    expect(await findReferences(query)).toEqual(expect.arrayContaining(expected));
  });

  test('an English term does not match inside a word', async () => {
    expect(await findReferences('lumber')).toEqual([]);
  });

  test('the selected translation is searched first', async () => {
    expect((await getMatches('slumber', 'pickthall')).verseMatches?.edition).toBe('pickthall');
  });

  test('the other translation is searched when the selected one has no match', async () => {
    expect((await getMatches('Allah is the Light', 'itani')).verseMatches?.edition).toBe('pickthall');
  });

  test.each<SearchEdition>(['uthmani', 'plain', 'itani'])(
    'a whole verse pasted from %s finds itself',
    async (edition) => {
      const property = fc.asyncProperty(fc.nat(6235).map(getVerseReference), async (reference) => {
        expect(await findReferences(await loadVerseText(edition, reference))).toContain(
          formatVerseReference(reference),
        );
      });
      await fc.assert(property, { seed: 1, numRuns: 60 });
    },
  );

  test('a query over MAX_QUERY_LENGTH is rejected', async () => {
    expect(await searchQuran('a'.repeat(MAX_QUERY_LENGTH + 1), 'itani')).toEqual({ kind: 'queryTooLong' });
  });
});

describe('excerpts', () => {
  test('a preview of a long verse ends after a whole word', async () => {
    const text = await loadVerseText('uthmani', { surah: 2, verse: 282 });
    expect(text.startsWith(createPreview(text).replace('\u00A0…', '') + ' ')).toBe(true);
  });

  test('a match in the plain spelling marks the same words of the Uthmani text', async () => {
    const reference = { surah: 2, verse: 2 };
    const expected = (await loadVerseText('uthmani', reference)).split(' ').slice(1, 5).join(' ');
    const excerpt = await getExcerpt('الكتاب لا ريب فيه', reference);
    expect(excerpt.filter(({ isMatch }) => isMatch)).toEqual([{ text: expected, isMatch: true }]);
  });

  test('a short verse is reproduced exactly', async () => {
    const reference = { surah: 2, verse: 2 };
    const excerpt = await getExcerpt('لا ريب', reference);
    expect(excerpt.map(({ text }) => text).join(' ')).toBe(await loadVerseText('uthmani', reference));
  });

  test('a long verse is truncated around the match', async () => {
    const excerpt = await getExcerpt('شهيدين', { surah: 2, verse: 282 });
    expect(excerpt).toMatchObject([
      { text: expect.stringMatching(/^… /) },
      { isMatch: true },
      { text: expect.stringMatching(/ …$/) },
    ]);
  });
});
