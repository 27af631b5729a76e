// The surahs that match a query, then the count of matching verses and the verses themselves.
import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, type FlatList } from 'react-native';
import { isArabicEdition } from '../../Content/Quran/search';
import { getVerseReference } from '../../Content/Quran/surahs';
import type { SearchEdition } from '../../Content/Quran/types';
import type { Locale } from '../../Language/locale';
import { useLocale } from '../../Language/LocaleProvider';
import type { VerseMatches } from '../../Rules/quran/verseSearch';
import { AppText } from '../Components/AppText';
import { IndexList } from './IndexList';
import { SurahRow } from './SurahRow';
import { VerseResultRow } from './VerseResultRow';

interface Props {
  surahs: number[];
  verseMatches: VerseMatches<SearchEdition> | null;
}

type MatchRow =
  | { kind: 'surah'; surah: number }
  | { kind: 'summary'; text: string }
  | { kind: 'verse'; verseIndex: number; verseMatches: VerseMatches<SearchEdition> };

function formatSummary({ edition, mode, verseIndexes }: VerseMatches<SearchEdition>, { t }: Locale): string {
  const verseCount = t('quran.verseCount', { count: verseIndexes.length });
  const summary = mode === 'words' ? t('quran.search.wordMatches', { verseCount }) : verseCount;
  return isArabicEdition(edition)
    ? summary
    : t('quran.search.inTranslation', { summary, translator: t(`quran.options.translations.${edition}`) });
}

function createRows({ surahs, verseMatches }: Props, locale: Locale): MatchRow[] {
  const surahRows = surahs.map((surah): MatchRow => ({ kind: 'surah', surah }));
  if (!verseMatches) return surahRows;
  const verseRows = verseMatches.verseIndexes.map((verseIndex): MatchRow => ({
    kind: 'verse',
    verseIndex,
    verseMatches,
  }));
  return [...surahRows, { kind: 'summary', text: formatSummary(verseMatches, locale) }, ...verseRows];
}

function renderRow({ item: row }: { item: MatchRow }) {
  switch (row.kind) {
    case 'surah':
      return <SurahRow surah={row.surah} />;
    case 'summary':
      return (
        <AppText testID="search-summary" aria-live="polite" variant="caption" tone="mutedText" style={styles.summary}>
          {row.text}
        </AppText>
      );
    case 'verse':
      return <VerseResultRow {...getVerseReference(row.verseIndex)} verseMatches={row.verseMatches} />;
  }
}

export function MatchList({ surahs, verseMatches }: Props) {
  const locale = useLocale();
  const listRef = useRef<FlatList<MatchRow>>(null);
  const rows = useMemo(() => createRows({ surahs, verseMatches }, locale), [surahs, verseMatches, locale]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [rows]);

  return (
    <IndexList
      ref={listRef}
      data={rows}
      initialNumToRender={5}
      maxToRenderPerBatch={5}
      windowSize={3}
      renderItem={renderRow}
    />
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: 12 },
});
