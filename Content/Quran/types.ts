// The bundled Quran records.
import type { Translation } from '../../Rules/quran/readerSettings';

export interface Surah {
  number: number;
  nameAr: string;
  nameEn: string;
  verseCount: number;
  type: 'meccan' | 'medinan';
}

export interface Verse {
  surah: number;
  number: number;
  /** Uthmani text for the KFGQPC Hafs font. Unicode normalization corrupts it. */
  text: string;
  /** The name of the verse's recitation file: SSSAAA.mp3. */
  audioKey: string;
}

/** A text with one entry for each of the 6,236 verses. */
export type Edition = 'uthmani' | 'plain' | Translation | 'muyassar';

export type SearchEdition = Exclude<Edition, 'muyassar'>;
