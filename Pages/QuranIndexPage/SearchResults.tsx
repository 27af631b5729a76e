// Runs the search for the current query and shows its outcome.
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { MAX_QUERY_LENGTH, searchQuran, type SearchResult } from '../../Content/Quran/search';
import { useLocale } from '../../Language/LocaleProvider';
import { useAppSelector } from '../../Redux/hooks';
import { selectTranslation } from '../../Redux/slices/quran';
import { EmptyState } from '../Components/EmptyState';
import { InvalidReferenceState } from '../Components/InvalidReferenceState';
import { LoadingState } from '../Components/LoadingState';
import { ScrollContent } from '../Components/ScrollContent';
import { useAsync } from '../Hooks/useAsync';
import { MatchList } from './MatchList';
import { VerseResultRow } from './VerseResultRow';

interface Props {
  query: string;
  onClear: () => void;
}

export function SearchResults({ query, onClear }: Props) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const translation = useAppSelector(selectTranslation);
  const search = useAsync(useCallback(() => searchQuran(query, translation), [query, translation]));

  // The previous result stays on screen until the next is ready, so that typing does not flash a spinner.
  const [result, setResult] = useState<SearchResult | null>(null);
  if (search.data && search.data !== result) setResult(search.data);

  if (!result || search.status === 'failed') return <LoadingState result={search} />;

  if (result.kind === 'matches' && (result.surahs.length > 0 || result.verseMatches)) {
    return <MatchList surahs={result.surahs} verseMatches={result.verseMatches} />;
  }

  return (
    <ScrollContent>
      {result.kind === 'reference' && <VerseResultRow {...result.reference} />}
      {result.kind === 'invalidReference' && (
        <InvalidReferenceState
          surah={result.surah}
          onOpenSurah={(surah) => navigation.navigate('Reader', { surah })}
          onOpenIndex={onClear}
        />
      )}
      {result.kind === 'queryTooLong' && (
        <EmptyState icon="magnify" message={t('quran.search.tooLong', { limit: MAX_QUERY_LENGTH })} />
      )}
      {result.kind === 'matches' && (
        <EmptyState icon="magnify" title={t('quran.search.noMatchesTitle')} message={t('quran.search.noMatches')} />
      )}
    </ScrollContent>
  );
}
