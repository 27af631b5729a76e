// The reader's display settings and their defaults.
import type { Language } from '../preferences';

export const READER_VIEWS = ['verses', 'flowing'] as const;
export const TRANSLATION_CHOICES = ['itani', 'pickthall', 'none'] as const;

export type ReaderView = (typeof READER_VIEWS)[number];
export type TranslationChoice = (typeof TRANSLATION_CHOICES)[number];
export type Translation = Exclude<TranslationChoice, 'none'>;

export interface ReaderSettings {
  view: ReaderView;
  /** Null until the user chooses: the default of the interface language applies. */
  translation: TranslationChoice | null;
  /** Whether the verse view shows the tafsir under each verse. */
  isTafsirVisible: boolean;
}

export const DEFAULT_READER_SETTINGS: ReaderSettings = { view: 'verses', translation: null, isTafsirVisible: false };

export function resolveTranslation(choice: TranslationChoice | null, language: Language): TranslationChoice {
  return choice ?? (language === 'ar' ? 'none' : 'itani');
}
