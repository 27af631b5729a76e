// The 99 Names of Allah, in the order of Tirmidhi 3507.
import type { LocalizedText } from '../../Rules/preferences';
import type { VerseReference } from '../../Rules/quran/verseReference';
import names from './names.json';

/** A verse that uses the Name for Allah. */
export interface NameOccurrence extends VerseReference {
  /** The index of the Name's first word in the Uthmani text split at spaces. */
  wordIndex: number;
  /** True if the verse has the Name in a construct phrase (idafa), such as "Light of the heavens". */
  isInConstruct?: boolean;
}

export interface Name {
  number: number;
  arabic: string;
  transliteration: string;
  meaning: string;
  meaningAr: string;
  explanation: LocalizedText;
  occurrence: NameOccurrence | null;
}

export const NAMES: readonly Name[] = names;

/** Returns undefined unless `number` is an integer from 1 to 99. */
export function findName(number: number): Name | undefined {
  return NAMES[number - 1];
}
