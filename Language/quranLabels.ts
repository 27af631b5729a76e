// Surah and verse labels in the interface language.
import { getSurah } from '../Content/Quran/surahs';
import type { VerseReference } from '../Rules/quran/verseReference';
import type { Locale } from './locale';

export function formatSurahName(surah: number, { language }: Locale): string {
  const { nameAr, nameEn } = getSurah(surah);
  return language === 'ar' ? nameAr : nameEn;
}

/** Returns, for example, "Medinan · 286 verses". */
export function formatSurahDetails(surah: number, { t }: Locale): string {
  const { type, verseCount } = getSurah(surah);
  return t('quran.surahDetails', {
    type: t(`quran.surahType.${type}`),
    verseCount: t('quran.verseCount', { count: verseCount }),
  });
}

/** Returns, for example, "Al-Mulk, verse 13". */
export function formatVerseLabel({ surah, verse }: VerseReference, locale: Locale): string {
  return locale.t('quran.verseLabel', { surah: formatSurahName(surah, locale), verse });
}
