// Names a source in the interface's language, such as "Al-Baqarah 2:183–185" or "البخاري ١٩٣٣".
import { findSurah } from '../../Content/Quran/surahs';
import type { Locale } from '../../Language/locale';
import type { Source } from '../../Rules/assistant/sources';

export function formatSourceLabel(source: Source, { t, language, formatDigits }: Locale): string {
  if (source.collection !== 'Quran') {
    return t(`assistant.hadithSource.${source.collection}`, { number: formatDigits(source.number) });
  }
  const { surah, fromVerse, toVerse } = source;
  const name = findSurah(surah)?.[language === 'ar' ? 'nameAr' : 'nameEn'];
  const verses = formatDigits(fromVerse === toVerse ? fromVerse : `${fromVerse}–${toVerse}`);
  return t('assistant.quranSource', { name, surah, verses });
}
