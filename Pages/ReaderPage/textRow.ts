// The props that the rows of both reading views share.
import type { VerseBounds } from '../../Rules/quran/verseLayout';
import type { SurahContent } from './surahContent';

export interface TextRowProps {
  surah: number;
  content: SurahContent;
  playingVerse?: number;
  highlightedVerse?: number;
  onPressIn: (verse: number) => void;
  /** Called on a tap or a screen reader's activation, the alternatives to a long press. */
  onSelect: (verse: number) => void;
}

/** `verseBounds` are relative to the top of the paragraph that starts at `firstVerse`. */
export type VerseLayoutHandler = (firstVerse: number, verseBounds: VerseBounds[]) => void;

export const ROW_PADDING = 16;
