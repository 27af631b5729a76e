// The bundled Quran text and metadata, read through the loaders that the app uses.
import { createHash } from 'node:crypto';
import { getJuzNumber, getPageRanges, JUZ_STARTS, SAJDA_VERSES } from '../../Content/Quran/divisions';
import { loadSurahTexts, loadVerseText } from '../../Content/Quran/editions';
import {
  getSurah,
  getVerseReference,
  hasBasmalaHeading,
  isValidVerseReference,
  SURAHS,
} from '../../Content/Quran/surahs';
import type { Edition } from '../../Content/Quran/types';
import { formatVerseMarker, loadVerses } from '../../Content/Quran/verses';
import { toStandardEncoding } from '../../Rules/quran/standardEncoding';
import { getTafsirPassage } from '../../Rules/quran/tafsir';

async function loadEdition(edition: Edition): Promise<string[][]> {
  return Promise.all(SURAHS.map(({ number }) => loadSurahTexts(edition, number)));
}

describe('Quran text', () => {
  test('the displayed text has the pinned SHA-256 checksum', async () => {
    const verses = (await Promise.all(SURAHS.map(({ number }) => loadVerses(number)))).flat();
    const checksum = createHash('sha256')
      .update(verses.map(({ text }) => text).join('\n'))
      .digest('hex');
    expect(checksum).toBe('ef73a688345ff57c4d877acc1a1ae183b299dfffa67434c6d6184412ab408786');
  });

  test.each<Edition>(['uthmani', 'plain', 'itani', 'pickthall', 'muyassar'])(
    '%s has a text for every verse',
    async (edition) => {
      const textCounts = (await loadEdition(edition)).map((texts) => texts.filter(Boolean).length);
      expect(textCounts).toEqual(SURAHS.map(({ verseCount }) => verseCount));
    },
  );

  test('the Uthmani and plain spellings have the same word count in every verse', async () => {
    const countWords = async (edition: Edition) =>
      (await loadEdition(edition)).flat().map((text) => text.split(' ').length);
    expect(await countWords('plain')).toEqual(await countWords('uthmani'));
  });

  test("Pickthall's 22:76 has no markup token", async () => {
    expect(await loadVerseText('pickthall', { surah: 22, verse: 76 })).toMatch(/returned\.$/);
  });

  test('a verse has the SSSAAA.mp3 audio key', async () => {
    expect((await loadVerses(2))[254]).toMatchObject({ surah: 2, number: 255, audioKey: '002255.mp3' });
  });

  test('a verse marker is a no-break space and Arabic-Indic digits', () => {
    expect(formatVerseMarker(255)).toBe('\u00A0٢٥٥');
  });

  test.each([0, 115, 1.5, NaN])('loading surah %p rejects with a RangeError', async (surah) => {
    await expect(loadVerses(surah)).rejects.toThrow(RangeError);
  });
});

describe('surahs', () => {
  test('114 surahs contain 6,236 verses', () => {
    expect([SURAHS.length, SURAHS.reduce((sum, { verseCount }) => sum + verseCount, 0)]).toEqual([114, 6236]);
  });

  test('surah 42 is spelled with alef maqsura', () => {
    expect(getSurah(42).nameAr).toBe('الشورى');
  });

  test('only surahs 1 and 9 have no basmala heading', () => {
    expect(SURAHS.map(({ number }) => number).filter((surah) => !hasBasmalaHeading(surah))).toEqual([1, 9]);
  });

  test.each([
    [2, 286, true],
    [2, 287, false],
    [2, 0, false],
    [2, 1.5, false],
    [115, 1, false],
    [NaN, 1, false],
  ])('isValidVerseReference(%p:%p) is %p', (surah, verse, expected) => {
    expect(isValidVerseReference({ surah, verse })).toBe(expected);
  });

  test.each([
    [0, 1, 1],
    [7, 2, 1],
    [6235, 114, 6],
  ])('verse index %p is %p:%p', (verseIndex, surah, verse) => {
    expect(getVerseReference(verseIndex)).toEqual({ surah, verse });
  });
});

describe('divisions', () => {
  test('there are 30 juz', () => {
    expect(JUZ_STARTS).toHaveLength(30);
  });

  test.each([
    [2, 141, 1],
    [2, 142, 2],
    [114, 6, 30],
  ])('%p:%p is in juz %p', (surah, verse, expected) => {
    expect(getJuzNumber({ surah, verse })).toBe(expected);
  });

  test('the page ranges of each surah cover each verse once', () => {
    for (const { number, verseCount } of SURAHS) {
      const ranges = getPageRanges(number);
      const expectedStarts = [1, ...ranges.map(({ lastVerse }) => lastVerse + 1)];
      expect([...ranges.map(({ firstVerse }) => firstVerse), verseCount + 1]).toEqual(expectedStarts);
    }
  });

  test('the last surah is on page 604', () => {
    expect(getPageRanges(114)).toEqual([{ page: 604, firstVerse: 1, lastVerse: 6 }]);
  });

  test('the sajda verses are those whose text has the sajda sign', async () => {
    const texts = (await loadEdition('uthmani')).flat();
    expect(SAJDA_VERSES).toEqual(texts.flatMap((text, index) => (text.includes('۩') ? getVerseReference(index) : [])));
  });
});

describe('tafsir passages', () => {
  test('a passage spans the consecutive verses that share its text', () => {
    expect(getTafsirPassage(['a', 'b', 'b', 'b', 'c', 'b'], 3)).toEqual({ firstVerse: 2, lastVerse: 4, text: 'b' });
  });
});

describe('toStandardEncoding', () => {
  test('staggered tanween becomes ordinary tanween', () => {
    expect(toStandardEncoding('د\u0657 د\u065E د\u0656')).toBe('د\u064B د\u064C د\u064D');
  });

  test('sukun and the silent-letter sign stay distinct', () => {
    expect(toStandardEncoding('ل\u06E1 ا\u0652')).toBe('ل\u0652 ا\u06DF');
  });
});
