// The shape of one everyday topic in the assistant's guide.
import type { Language, LocalizedText } from '../../../Rules/preferences';

export interface HadithCitation {
  collection: 'Bukhari' | 'Muslim';
  /** The standard number. In Muslim, one number covers every narration listed under it. */
  number: number;
  /** A verbatim excerpt of 3 to 8 Arabic words, which the reference check looks for under `number`. */
  keyPhrase: string;
}

export interface GuideTopic {
  id: string;
  title: LocalizedText;
  /** 4 to 6 ways in which people ask about the topic, in each language. */
  phrasings: Record<Language, string[]>;
  /** Verse references such as "2:255" or "2:183-185". */
  verses: string[];
  hadith: HadithCitation[];
  /** A model-written paraphrase of what the cited texts say, with no quotation and no further claim. */
  summary: LocalizedText;
  /** Whether the schools of law differ on the question. If so, `summary` gives no verdict. */
  schoolsDiffer: boolean;
}
