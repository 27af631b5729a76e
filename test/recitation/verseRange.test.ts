// The validation of a typed repeat range.
import { parseVerseRange } from '../../Rules/recitation/verseRange';

test('a range may be typed in either digit set', () => {
  expect(parseVerseRange(1, ' ٢ ', '7').range).toEqual({ surah: 1, fromVerse: 2, toVerse: 7 });
});

test.each(['', '0', '8', '1.5', 'two'])('first verse "%s" is refused with the accepted limits', (fromText) => {
  expect(parseVerseRange(1, fromText, '7').error).toEqual({ field: 'fromVerse', min: 1, max: 7 });
});

test.each(['', '2', '8'])('last verse "%s" is refused with the accepted limits', (toText) => {
  expect(parseVerseRange(1, '3', toText).error).toEqual({ field: 'toVerse', min: 3, max: 7 });
});
