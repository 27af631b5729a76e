// The order in which verse files play: the basmala, repeats, and the end of a surah.
import { findSurah, getSurah, hasBasmalaHeading } from '../../Content/Quran/surahs';
import { formatAudioKey, type VerseRange, type VerseReference } from '../quran/verseReference';
import type { RecitationSettings } from './settings';

const BASMALA_AUDIO_KEY = formatAudioKey({ surah: 1, verse: 1 });

export type Repeat = { mode: 'off' | 'verse' | 'surah' } | { mode: 'range'; range: VerseRange };

/** A position in the playlist. */
export interface PlaylistCursor {
  reference: VerseReference;
  /** True while the basmala that precedes verse 1 plays. */
  isBasmala: boolean;
  /** The current pass through the repeated verse, range or surah, counted from 1. */
  iteration: number;
}

export function createCursor({ surah, verse }: VerseReference, iteration = 1): PlaylistCursor {
  return { reference: { surah, verse }, isBasmala: verse === 1 && hasBasmalaHeading(surah), iteration };
}

export function getCursorAudioKey(cursor: PlaylistCursor): string {
  return cursor.isBasmala ? BASMALA_AUDIO_KEY : formatAudioKey(cursor.reference);
}

export function isInRange({ surah, verse }: VerseReference, range: VerseRange): boolean {
  return surah === range.surah && verse >= range.fromVerse && verse <= range.toVerse;
}

/** Returns the position that plays when the file at `cursor` ends, or null if playback ends there. */
export function getNextCursor(
  cursor: PlaylistCursor,
  repeat: Repeat,
  settings: RecitationSettings,
): PlaylistCursor | null {
  const { repeatCount, continuesToNextSurah } = settings;
  const { surah, verse } = cursor.reference;
  const hasIterationsLeft = repeat.mode !== 'off' && (repeatCount === null || cursor.iteration < repeatCount);

  if (cursor.isBasmala) return { ...cursor, isBasmala: false };
  if (repeat.mode === 'verse' && hasIterationsLeft) return { ...cursor, iteration: cursor.iteration + 1 };

  const firstVerse = repeat.mode === 'range' ? repeat.range.fromVerse : 1;
  const lastVerse = repeat.mode === 'range' ? repeat.range.toVerse : getSurah(surah).verseCount;
  if (verse < lastVerse) {
    return createCursor({ surah, verse: verse + 1 }, repeat.mode === 'verse' ? 1 : cursor.iteration);
  }
  if (hasIterationsLeft) return createCursor({ surah, verse: firstVerse }, cursor.iteration + 1);

  const hasNextSurah = continuesToNextSurah && repeat.mode !== 'range' && findSurah(surah + 1) !== undefined;
  return hasNextSurah ? createCursor({ surah: surah + 1, verse: 1 }) : null;
}

export function countSurahFiles(surah: number): number {
  return getSurah(surah).verseCount + (hasBasmalaHeading(surah) ? 1 : 0);
}

/** Lists every file that `surah` needs, in playing order from `startVerse`, followed by the files before it. */
export function listSurahAudioKeys(surah: number, startVerse = 1): string[] {
  const verseKeys = Array.from({ length: getSurah(surah).verseCount }, (_, index) =>
    formatAudioKey({ surah, verse: index + 1 }),
  );
  const audioKeys = hasBasmalaHeading(surah) ? [BASMALA_AUDIO_KEY, ...verseKeys] : verseKeys;
  const startIndex = audioKeys.indexOf(getCursorAudioKey(createCursor({ surah, verse: startVerse })));
  return [...audioKeys.slice(startIndex), ...audioKeys.slice(0, startIndex)];
}
