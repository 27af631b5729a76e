// The shape of one everyday topic in the assistant's guide.
import type { Language, LocalizedText } from '../../../Rules/preferences';

export interface HadithCitation {
  collection: 'Bukhari' | 'Muslim';
  /** The standard number. In Muslim, one number covers every narration listed under it. */
  number: number;
  /**
   * A verbatim Arabic excerpt, shown to users: a complete clause of 3 to 25 words, or the wording of a supplication
   * in up to 45. The reference check looks for it under `number`.
   */
  keyPhrase: string;
}

export interface GuideTopic {
  id: string;
  title: LocalizedText;
  /** 3 to 6 ways in which people ask about the topic, in each language. */
  phrasings: Record<Language, string[]>;
  /** Verse references such as "2:255" or "2:183-185". */
  verses: string[];
  hadith: HadithCitation[];
  /** A model-written paraphrase of what the cited texts say and leave unsaid, with no quotation and no added ruling. */
  summary: LocalizedText;
  /** Whether the schools of law differ on the question. If so, `summary` gives no verdict. */
  schoolsDiffer: boolean;
}
