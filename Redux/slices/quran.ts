// The reading position, recent positions, bookmarks and reader settings.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getSurah } from '../../Content/Quran/surahs';
import type { Bookmark } from '../../Rules/quran/bookmarks';
import {
  DEFAULT_READER_SETTINGS,
  resolveTranslation,
  type ReaderSettings,
  type TranslationChoice,
} from '../../Rules/quran/readerSettings';
import { updateRecentPositions } from '../../Rules/quran/readingPosition';
import { compareVerseReferences, isSameVerse, type VerseReference } from '../../Rules/quran/verseReference';
import type { RootState } from '../types';
import { selectLanguage } from './preferences';

interface QuranState {
  position: VerseReference | null;
  /** Newest first. */
  recentPositions: VerseReference[];
  /** In Quran order, at most one per verse. */
  bookmarks: Bookmark[];
  readerSettings: ReaderSettings;
}

const initialState: QuranState = {
  position: null,
  recentPositions: [],
  bookmarks: [],
  readerSettings: DEFAULT_READER_SETTINGS,
};

export const quranSlice = createSlice({
  name: 'quran',
  initialState,
  reducers: {
    /** Moves the position. After a jump, the former position becomes a recent one. */
    readingPositionChanged(state, { payload: { surah, verse } }: PayloadAction<VerseReference>) {
      const origin = state.position;
      state.position = { surah, verse };
      if (origin) {
        const { verseCount } = getSurah(origin.surah);
        state.recentPositions = updateRecentPositions(state.recentPositions, origin, state.position, verseCount);
      }
    },
    /** Moves the position during continuous scrolling, which is never a jump, however fast. */
    readingPositionScrolled(state, action: PayloadAction<VerseReference>) {
      state.position = action.payload;
    },
    /** Adds the bookmark, or replaces the one on the same verse. */
    bookmarkSaved(state, action: PayloadAction<Bookmark>) {
      const otherBookmarks = state.bookmarks.filter((bookmark) => !isSameVerse(bookmark, action.payload));
      state.bookmarks = [...otherBookmarks, action.payload].sort(compareVerseReferences);
    },
    bookmarkDeleted(state, action: PayloadAction<{ id: string }>) {
      state.bookmarks = state.bookmarks.filter(({ id }) => id !== action.payload.id);
    },
    readerSettingsChanged(state, action: PayloadAction<Partial<ReaderSettings>>) {
      Object.assign(state.readerSettings, action.payload);
    },
  },
});

export const {
  readingPositionChanged,
  readingPositionScrolled,
  bookmarkSaved,
  bookmarkDeleted,
  readerSettingsChanged,
} = quranSlice.actions;

export function selectReadingPosition(state: RootState): VerseReference | null {
  return state.quran.position;
}

export function selectRecentPositions(state: RootState): VerseReference[] {
  return state.quran.recentPositions;
}

export function selectBookmarks(state: RootState): Bookmark[] {
  return state.quran.bookmarks;
}

export function selectBookmark(state: RootState, reference: VerseReference): Bookmark | undefined {
  return state.quran.bookmarks.find((bookmark) => isSameVerse(bookmark, reference));
}

export function selectReaderSettings(state: RootState): ReaderSettings {
  return state.quran.readerSettings;
}

export function selectTranslation(state: RootState): TranslationChoice {
  return resolveTranslation(state.quran.readerSettings.translation, selectLanguage(state));
}
