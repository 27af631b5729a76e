// Locates the verses of a flowing paragraph from the lines that the platform lays out.
import type { TextProps } from 'react-native';
import { getVerseBoundsFromLines } from '../../Rules/quran/verseLayout';
import type { VerseLayoutHandler } from './textRow';

/** Returns the props for the paragraph's Text. */
export function useParagraphLayout(firstVerse: number, onVerseLayout: VerseLayoutHandler): TextProps {
  return {
    onTextLayout: ({ nativeEvent }) =>
      onVerseLayout(firstVerse, getVerseBoundsFromLines(nativeEvent.lines, firstVerse)),
  };
}
