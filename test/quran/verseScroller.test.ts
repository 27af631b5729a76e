// The reader's scroll logic, over a list whose rows are all ROW_HEIGHT tall.
import { createReaderRows } from '../../Pages/ReaderPage/surahContent';
import { createVerseScroller, type ScrollableList } from '../../Pages/ReaderPage/verseScroller';
import type { ReaderView } from '../../Rules/quran/readerSettings';

const ROW_HEIGHT = 200;
const VIEWPORT_HEIGHT = 600;

/** Row 0 is the heading, so in the verse view verse N starts at N * ROW_HEIGHT. */
function openReader(initialVerse: number, view: ReaderView = 'verses') {
  const rows = createReaderRows(2, view);
  const scroller = createVerseScroller(rows, initialVerse);
  let scrollOffset = 0;
  let resolveScroll = () => {};

  const list: ScrollableList = {
    getLayout: (index) => ({ x: 0, y: index * ROW_HEIGHT, width: 300, height: ROW_HEIGHT }),
    getWindowSize: () => ({ width: 300, height: VIEWPORT_HEIGHT }),
    getChildContainerDimensions: () => ({ width: 300, height: rows.length * ROW_HEIGHT }),
    computeVisibleIndices: () => ({
      startIndex: Math.floor(scrollOffset / ROW_HEIGHT),
      endIndex: Math.floor((scrollOffset + VIEWPORT_HEIGHT) / ROW_HEIGHT),
    }),
    scrollToOffset: ({ offset }) => void (scrollOffset = offset),
    scrollToIndex: () => new Promise((resolve) => (resolveScroll = resolve)),
  };
  scroller.handleListLayout(list);

  return {
    scroller,
    getScrollOffset: () => scrollOffset,
    emitScroll(offset: number) {
      scrollOffset = offset;
      return scroller.handleScroll(offset);
    },
    async finishScroll() {
      resolveScroll();
      await new Promise((resolve) => setImmediate(resolve));
    },
  };
}

async function openSettledReader(initialVerse: number) {
  const reader = openReader(initialVerse);
  await reader.finishScroll();
  return reader;
}

test('the initial verse is scrolled to the top', async () => {
  expect((await openSettledReader(255)).getScrollOffset()).toBe(255 * ROW_HEIGHT);
});

test('verse 1 opens at the heading', async () => {
  expect((await openSettledReader(1)).getScrollOffset()).toBe(0);
});

test('scroll events report no verse while the list settles', () => {
  const reader = openReader(255);
  expect([256, 254, 255].map((verse) => reader.emitScroll(verse * ROW_HEIGHT))).toEqual([null, null, null]);
});

test('a scroll reports the verse at the reading line', async () => {
  expect((await openSettledReader(255)).emitScroll(257 * ROW_HEIGHT)).toBe(257);
});

test('a scroll of a few dp does not change the verse', async () => {
  expect((await openSettledReader(255)).emitScroll(255 * ROW_HEIGHT - 10)).toBe(255);
});

test('a drag interrupts a programmatic scroll', async () => {
  const reader = openReader(255);
  reader.emitScroll(255 * ROW_HEIGHT);
  reader.scroller.handleDragStart();
  reader.emitScroll(258 * ROW_HEIGHT);
  await reader.finishScroll();
  expect(reader.getScrollOffset()).toBe(258 * ROW_HEIGHT);
});

test('scrolling to the end reports the last verse', async () => {
  expect((await openSettledReader(280)).emitScroll(288 * ROW_HEIGHT - VIEWPORT_HEIGHT)).toBe(286);
});

test('scrolling back near the end never reports a later verse', async () => {
  const reader = await openSettledReader(284);
  expect(reader.emitScroll(284 * ROW_HEIGHT - 5)).toBe(284);
});

test('a verse inside a page row is scrolled to its first line', async () => {
  const reader = openReader(7, 'flowing');
  reader.scroller.handlePageLayout(6, [
    { verse: 6, top: 0, bottom: 100 },
    { verse: 7, top: 50, bottom: 150 },
  ]);
  await reader.finishScroll();
  expect(reader.getScrollOffset()).toBe(2 * ROW_HEIGHT + 50);
});

describe('revealVerse', () => {
  test.each([
    ['scrolls to a verse outside the viewport', 13, 13],
    ['does not scroll if the verse is fully visible', 11, 10],
  ])('%s', async (_title, verse, expectedTopVerse) => {
    const reader = await openSettledReader(10);
    reader.scroller.revealVerse(verse, true);
    await reader.finishScroll();
    expect(reader.getScrollOffset()).toBe(expectedTopVerse * ROW_HEIGHT);
  });

  test('does not scroll during a drag', async () => {
    const reader = await openSettledReader(10);
    reader.scroller.handleDragStart();
    reader.scroller.revealVerse(13, true);
    await reader.finishScroll();
    expect(reader.getScrollOffset()).toBe(10 * ROW_HEIGHT);
  });
});
