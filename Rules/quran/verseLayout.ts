// The reader's geometry: where each verse is, and which verse a scroll offset stands for. Lengths are in dp.
export interface VerseBounds {
  verse: number;
  top: number;
  bottom: number;
}

export interface TextLine {
  text: string;
  y: number;
  height: number;
}

export interface Viewport {
  scrollOffset: number;
  height: number;
  contentHeight: number;
}

/** The distance from the viewport's top to the reading line. It is less than one line of text at any font scale. */
export const READING_LINE_INSET = 24;

const VERSE_MARKER = /[٠-٩]+/;
const ARABIC_LETTER = /[\u0621-\u064A]/;

/**
 * Locates the verses of a flowing paragraph from its laid-out lines, since nested Text has no layout of its own. A
 * verse spans from the line with its first letter to the line with its marker, so adjacent verses can share a line.
 */
export function getVerseBoundsFromLines(lines: readonly TextLine[], firstVerse: number): VerseBounds[] {
  const verseBounds: VerseBounds[] = [];
  let top: number | null = null;
  for (const line of lines) {
    // Every fragment but the last is followed by a marker.
    const fragments = line.text.split(VERSE_MARKER);
    for (const [index, fragment] of fragments.entries()) {
      if (ARABIC_LETTER.test(fragment)) {
        top ??= line.y;
      }
      if (index < fragments.length - 1) {
        verseBounds.push({ verse: firstVerse + verseBounds.length, top: top ?? line.y, bottom: line.y + line.height });
        top = null;
      }
    }
  }
  return verseBounds;
}

export function getMaxScrollOffset({ height, contentHeight }: Viewport): number {
  return Math.max(0, contentHeight - height);
}

/**
 * Returns the content offset of the line being read. It is near the viewport's top, except over the last quarter
 * screen of scrolling, where it moves to the bottom to reach the verses that cannot scroll to the top.
 */
export function getReadingLineOffset(viewport: Viewport): number {
  const { scrollOffset, height } = viewport;
  const maxScrollOffset = getMaxScrollOffset(viewport);
  if (maxScrollOffset === 0) {
    return READING_LINE_INSET;
  }
  const endZoneLength = Math.min(height / 4, maxScrollOffset);
  const endZoneProgress = Math.max(0, 1 - (maxScrollOffset - scrollOffset) / endZoneLength);
  return scrollOffset + READING_LINE_INSET + endZoneProgress * (height - READING_LINE_INSET);
}

/** Returns the first verse that reaches below `offset`, or else the last verse. */
export function findVerseAtOffset(verseBounds: readonly VerseBounds[], offset: number): number | undefined {
  return (verseBounds.find(({ bottom }) => bottom > offset) ?? verseBounds.at(-1))?.verse;
}

export function isPartlyVisible({ top, bottom }: VerseBounds, { scrollOffset, height }: Viewport): boolean {
  return bottom > scrollOffset && top < scrollOffset + height;
}

export function isFullyVisible({ top, bottom }: VerseBounds, { scrollOffset, height }: Viewport): boolean {
  return top >= scrollOffset && bottom <= scrollOffset + height;
}
