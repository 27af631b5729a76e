// The records that make up an adhkar card.
import type { Collection } from '../../Rules/adhkar/collections';
import type { LocalizedText } from '../../Rules/preferences';

export interface PrayerText {
  /** Fully vowelled. */
  arabic: string;
  transliteration: string;
  translation: string;
}

/** Consecutive verses of one surah. Their Arabic and translation come from Content/Quran. */
export interface QuranPassage {
  title: LocalizedText;
  surah: number;
  firstVerse: number;
  /** One for each verse of the passage. */
  transliterations: string[];
}

export type Book =
  | 'bukhari'
  | 'muslim'
  | 'abuDawud'
  | 'tirmidhi'
  | 'ibnMajah'
  | 'adabMufrad'
  | 'mishkat'
  | 'ahmad'
  | 'hakim'
  | 'nasaiAmal'
  | 'ibnSunni'
  | 'tabarani';

export interface Grading {
  grade: 'sahih' | 'sahihChain' | 'hasan' | 'hasanChain' | 'daif' | 'mawdu';
  grader: 'albani' | 'darussalam' | 'ibnBaz' | 'arnaut';
}

export interface Citation {
  book: Book;
  /** A hadith number such as "2723b", or a volume and page such as "1/562". */
  number: string;
  grading?: Grading;
}

export interface Evidence {
  /** The reward that the cited hadith states or, where it states none, who taught the words and when they were said. */
  virtue: LocalizedText;
  /** Citations whose number and grade were checked against the hadith's text. */
  citations: Citation[];
  /** A citation known only from the footnotes of Hisn al-Muslim. */
  hisnCitation?: Omit<Citation, 'grading'>;
  /** The opposing grade that Hisn al-Muslim reports for a disputed hadith. */
  hisnGrading?: Grading;
  /** How the card's count, wording or attribution differs from the cited hadith. */
  note?: LocalizedText;
}

export interface DhikrCard<Key extends string = string> {
  /** `collection:key`. Stored progress refers to it, so it never changes. */
  id: string;
  key: Key;
  collection: Collection;
  /** Counted from 1. */
  order: number;
  repeat: number;
}

export interface PassageVerse extends PrayerText {
  number: number;
}

export interface PassageText {
  title: LocalizedText;
  /** Present when the passage starts a surah. */
  basmala: Omit<PrayerText, 'translation'> | null;
  verses: PassageVerse[];
}

export interface DhikrItem extends DhikrCard {
  text: PrayerText | PassageText;
  evidence: Evidence;
}
