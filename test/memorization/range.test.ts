// The default and maximum verse ranges of a recording.
import { estimateRecitationSeconds, findLastVerseWithin, resolveRange } from '../../Rules/memorization/range';
import { readVerseTexts } from './verseTexts';

const BAQARAH = readVerseTexts(2, 1, 286);

test.each([
  [undefined, undefined, 1, 7],
  [NaN, NaN, 1, 7],
  [3, undefined, 3, 7],
  [0, 99, 1, 7],
  [5, 2, 5, 5],
])('from %p to %p in Al-Fatihah resolves to %i-%i', (from, to, fromVerse, toVerse) => {
  expect(resolveRange(1, readVerseTexts(1, 1, 7), from, to)).toEqual({ surah: 1, fromVerse, toVerse });
});

test('the default range from a long verse is that verse alone', () => {
  expect(resolveRange(2, BAQARAH, 282)).toMatchObject({ fromVerse: 282, toVerse: 282 });
});

test('findLastVerseWithin returns the longest range that fits', () => {
  const toVerse = findLastVerseWithin(BAQARAH, 1, 120);
  expect(estimateRecitationSeconds(BAQARAH.slice(0, toVerse))).toBeLessThanOrEqual(120);
  expect(estimateRecitationSeconds(BAQARAH.slice(0, toVerse + 1))).toBeGreaterThan(120);
});
