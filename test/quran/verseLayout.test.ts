// The reader's geometry rules.
import {
  findVerseAtOffset,
  getReadingLineOffset,
  getVerseBoundsFromLines,
  READING_LINE_INSET,
} from '../../Rules/quran/verseLayout';

function createLines(texts: string[]) {
  return texts.map((text, index) => ({ text, y: index * 50, height: 50 }));
}

describe('getVerseBoundsFromLines', () => {
  test('a verse that starts after a marker shares that line', () => {
    expect(getVerseBoundsFromLines(createLines(['كلمة كلمة ', 'كلمة\u00A0٩ كلمة ', 'كلمة\u00A0١٠']), 9)).toEqual([
      { verse: 9, top: 0, bottom: 100 },
      { verse: 10, top: 50, bottom: 150 },
    ]);
  });

  test('a verse starts on the next line when a marker ends the line', () => {
    expect(getVerseBoundsFromLines(createLines(['كلمة\u00A0١ ', 'كلمة\u00A0٢']), 1)).toEqual([
      { verse: 1, top: 0, bottom: 50 },
      { verse: 2, top: 50, bottom: 100 },
    ]);
  });

  test('one line can contain several verses', () => {
    expect(getVerseBoundsFromLines(createLines(['كلمة\u00A0١ كلمة\u00A0٢']), 1)).toEqual([
      { verse: 1, top: 0, bottom: 50 },
      { verse: 2, top: 0, bottom: 50 },
    ]);
  });
});

describe('getReadingLineOffset', () => {
  test('the reading line is near the top in the middle of a surah', () => {
    expect(getReadingLineOffset({ scrollOffset: 900, height: 600, contentHeight: 3000 })).toBe(
      900 + READING_LINE_INSET,
    );
  });

  test('the reading line is near the top when the content does not scroll', () => {
    expect(getReadingLineOffset({ scrollOffset: 0, height: 600, contentHeight: 400 })).toBe(READING_LINE_INSET);
  });

  test.each([7, 30])('scrolling through %p verses passes each in order, including the last', (verseCount) => {
    const verseBounds = Array.from({ length: verseCount }, (_, index) => ({
      verse: index + 1,
      top: index * 100,
      bottom: (index + 1) * 100,
    }));
    const viewport = { height: 600, contentHeight: verseCount * 100 };
    const verses = Array.from({ length: viewport.contentHeight - viewport.height + 1 }, (_, scrollOffset) =>
      findVerseAtOffset(verseBounds, getReadingLineOffset({ ...viewport, scrollOffset })),
    );
    expect([...new Set(verses)]).toEqual(verseBounds.map(({ verse }) => verse));
  });
});
