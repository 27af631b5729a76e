// Scrolls the reader's list to a verse, and determines the verse that the user has scrolled to.
import type { FlashListRef } from '@shopify/flash-list';
import {
  findVerseAtOffset,
  getMaxScrollOffset,
  getReadingLineOffset,
  isFullyVisible,
  isPartlyVisible,
  type VerseBounds,
  type Viewport,
} from '../../Rules/quran/verseLayout';
import { findRowIndex, type ReaderRow } from './surahContent';

export type ScrollableList = Pick<
  FlashListRef<ReaderRow>,
  | 'computeVisibleIndices'
  | 'getLayout'
  | 'getWindowSize'
  | 'getChildContainerDimensions'
  | 'scrollToIndex'
  | 'scrollToOffset'
>;

export type VerseScroller = ReturnType<typeof createVerseScroller>;

/** The list must have no header or padding outside `rows`, so that row offsets are scroll offsets. */
export function createVerseScroller(rows: readonly ReaderRow[], initialVerse: number) {
  /** For each page row that has been laid out, its verses relative to the row's top. */
  const pageLayouts = new Map<number, VerseBounds[]>();
  /** Null until the list's first layout. */
  let list: ScrollableList | null = null;
  /** Set while a programmatic scroll settles. Its scroll events pass other verses, and must not move the position. */
  let scrollTarget: { verse: number; isAnimated: boolean } | null = null;
  let scrollOffset = 0;
  let isDragging = false;
  let currentVerse = initialVerse;
  /** Differs from `currentVerse` if that verse starts in the middle of a line or cannot scroll to the top. */
  let readingLineVerse = initialVerse;

  function getViewport(): Viewport {
    return {
      scrollOffset,
      height: list?.getWindowSize().height ?? 0,
      contentHeight: list?.getChildContainerDimensions().height ?? 0,
    };
  }

  function getRowVerseBounds(rowIndex: number): VerseBounds[] {
    const row = rows[rowIndex];
    const layout = list?.getLayout(rowIndex);
    if (!layout) return [];
    if (row?.kind === 'verse') return [{ verse: row.firstVerse, top: layout.y, bottom: layout.y + layout.height }];
    const pageLayout = pageLayouts.get(rowIndex) ?? [];
    return pageLayout.map(({ verse, top, bottom }) => ({ verse, top: layout.y + top, bottom: layout.y + bottom }));
  }

  function getVerseBounds(verse: number): VerseBounds | undefined {
    return getRowVerseBounds(findRowIndex(rows, verse)).find((bounds) => bounds.verse === verse);
  }

  function findReadingLineVerse(): number {
    if (!list) return readingLineVerse;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    const verseBounds = rows
      .slice(startIndex, endIndex + 1)
      .flatMap((_, index) => getRowVerseBounds(startIndex + index));
    return findVerseAtOffset(verseBounds, getReadingLineOffset(getViewport())) ?? readingLineVerse;
  }

  /** Row heights are estimates until they are measured, so this runs again after each layout. */
  function alignScrollTarget(): void {
    if (!scrollTarget || scrollTarget.isAnimated) return;
    const top = scrollTarget.verse === 1 ? 0 : getVerseBounds(scrollTarget.verse)?.top;
    if (top === undefined) return;
    scrollOffset = Math.min(top, getMaxScrollOffset(getViewport()));
    list?.scrollToOffset({ offset: scrollOffset, animated: false });
  }

  function releaseScrollTarget(): void {
    scrollTarget = null;
    readingLineVerse = findReadingLineVerse();
  }

  async function scrollToVerse(verse: number, isAnimated = false): Promise<void> {
    const target = { verse, isAnimated };
    scrollTarget = target;
    currentVerse = verse;
    if (!list) return;
    // Verse 1 includes the heading above it.
    const index = verse === 1 ? 0 : findRowIndex(rows, verse);
    const viewOffset = pageLayouts.get(index)?.find((bounds) => bounds.verse === verse)?.top;
    await list.scrollToIndex({ index, viewOffset, animated: isAnimated });
    if (scrollTarget !== target) return;
    target.isAnimated = false;
    alignScrollTarget();
    releaseScrollTarget();
  }

  return {
    scrollToVerse,

    /** Scrolls to `verse` unless all of it is visible or a finger is on the list. */
    revealVerse(verse: number, isAnimated: boolean): void {
      const bounds = getVerseBounds(verse);
      const isVisible = !scrollTarget && bounds && isFullyVisible(bounds, getViewport());
      currentVerse = verse;
      if (!isVisible && !isDragging) void scrollToVerse(verse, isAnimated);
    },

    isVerseVisible(verse: number): boolean {
      const bounds = getVerseBounds(verse);
      return bounds !== undefined && isPartlyVisible(bounds, getViewport());
    },

    /** Returns the distance from the bottom of `verse` to the bottom of the viewport. */
    getSpaceBelowVerse(verse: number): number {
      return scrollOffset + getViewport().height - (getVerseBounds(verse)?.bottom ?? Infinity);
    },

    handleListLayout(laidOutList: ScrollableList): void {
      const isFirstLayout = list === null;
      list = laidOutList;
      if (isFirstLayout) void scrollToVerse(currentVerse);
      else alignScrollTarget();
    },

    handlePageLayout(firstVerse: number, verseBounds: VerseBounds[]): void {
      pageLayouts.set(findRowIndex(rows, firstVerse), verseBounds);
      alignScrollTarget();
    },

    handleDragStart(): void {
      isDragging = true;
      if (scrollTarget) releaseScrollTarget();
    },

    handleDragEnd(): void {
      isDragging = false;
    },

    /** Returns the verse being read, or null if the scroll is programmatic. */
    handleScroll(offset: number): number | null {
      const distance = offset - scrollOffset;
      if (Math.abs(distance) < 1) return null;
      scrollOffset = offset;
      if (!list || scrollTarget) return null;
      const verse = findReadingLineVerse();
      // The current verse only moves in the direction of the scroll.
      if (verse > readingLineVerse && distance > 0) currentVerse = Math.max(currentVerse, verse);
      if (verse < readingLineVerse) currentVerse = Math.min(currentVerse, verse);
      readingLineVerse = verse;
      return currentVerse;
    },
  };
}
