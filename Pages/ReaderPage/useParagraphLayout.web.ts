// Locates the verses of a flowing paragraph from their DOM spans, since react-native-web has no onTextLayout.
import { useLayoutEffect, useRef } from 'react';
import type { VerseLayoutHandler } from './textRow';

/** Returns the props for the paragraph's Text. */
export function useParagraphLayout(firstVerse: number, onVerseLayout: VerseLayoutHandler) {
  const paragraphRef = useRef<HTMLElement>(null);

  useLayoutEffect(() => {
    const paragraph = paragraphRef.current;
    if (!paragraph) return;
    const paragraphTop = paragraph.getBoundingClientRect().top;
    const lineHeight = parseFloat(getComputedStyle(paragraph).lineHeight);
    // A span's box excludes the leading, so it is rounded to whole lines.
    const roundToLine = (y: number) => Math.round((y - paragraphTop) / lineHeight) * lineHeight;
    const verseBounds = Array.from(paragraph.children, (span, index) => {
      const { top, bottom } = span.getBoundingClientRect();
      return { verse: firstVerse + index, top: roundToLine(top), bottom: roundToLine(bottom) };
    });
    onVerseLayout(firstVerse, verseBounds);
  }, [firstVerse, onVerseLayout]);

  return { ref: paragraphRef };
}
