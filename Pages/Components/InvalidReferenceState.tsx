// Explains why a surah or verse number is out of range, and offers the nearest valid destination.
import { findSurah } from '../../Content/Quran/surahs';
import { useLocale } from '../../Language/LocaleProvider';
import { formatSurahName } from '../../Language/quranLabels';
import { EmptyState } from './EmptyState';

interface Props {
  /** If this surah exists, the verse number was the invalid part. */
  surah: number;
  onOpenSurah: (surah: number) => void;
  onOpenIndex: () => void;
}

export function InvalidReferenceState({ surah, onOpenSurah, onOpenIndex }: Props) {
  const locale = useLocale();
  const { t } = locale;
  const verseCount = findSurah(surah)?.verseCount;

  if (verseCount === undefined) {
    return (
      <EmptyState
        testID="invalid-reference"
        icon="book-search-outline"
        title={t('quran.invalidReference.surahTitle')}
        message={t('quran.invalidReference.surah')}
        action={{ label: t('quran.invalidReference.openIndex'), onPress: onOpenIndex }}
      />
    );
  }

  const surahName = formatSurahName(surah, locale);
  return (
    <EmptyState
      testID="invalid-reference"
      icon="book-search-outline"
      title={t('quran.invalidReference.verseTitle')}
      message={t('quran.invalidReference.verse', {
        surah: surahName,
        verseCount: t('quran.verseCount', { count: verseCount }),
      })}
      action={{ label: t('quran.invalidReference.openSurah', { surah: surahName }), onPress: () => onOpenSurah(surah) }}
    />
  );
}
