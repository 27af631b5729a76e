// The memorization screen: resolves the verse range from the route, or from the last attempt, and loads its surah.
import { useCallback, useMemo } from 'react';
import { findSurah } from '../../Content/Quran/surahs';
import { loadVerseTexts } from '../../Content/Quran/verseTexts';
import { loadRecentAttempts } from '../../Database/queries/memorization';
import { useLocale } from '../../Language/LocaleProvider';
import { useDatabase } from '../../Redux/hooks';
import type { StackPageProps } from '../../routes';
import { resolveRange } from '../../Rules/memorization/range';
import { InvalidReferenceState } from '../Components/InvalidReferenceState';
import { LoadingState } from '../Components/LoadingState';
import { PageScreen } from '../Components/PageScreen';
import { useAsync } from '../Hooks/useAsync';
import { MemorizeScreen } from './MemorizeScreen';

const DEFAULT_SURAH = 1;

export function MemorizePage({ navigation, route }: StackPageProps<'Memorize'>) {
  const { t } = useLocale();
  const database = useDatabase();
  const { surah: requestedSurah, from, to } = route.params ?? {};

  const loadSurah = useCallback(async () => {
    const [lastAttempt] =
      requestedSurah === undefined ? await database.runQuery((sql) => loadRecentAttempts(sql, 1)) : [];
    const surah = requestedSurah ?? lastAttempt?.surah ?? DEFAULT_SURAH;
    return { surah, lastAttempt, surahVerses: await loadVerseTexts(surah) };
  }, [database, requestedSurah]);
  const result = useAsync(loadSurah);
  const { data } = result;

  const range = useMemo(
    () =>
      data &&
      resolveRange(data.surah, data.surahVerses, from ?? data.lastAttempt?.fromVerse, to ?? data.lastAttempt?.toVerse),
    [data, from, to],
  );

  if (data && range) {
    return (
      <MemorizeScreen
        range={range}
        surahVerses={data.surahVerses}
        onChangeRange={({ surah, fromVerse, toVerse }) => navigation.setParams({ surah, from: fromVerse, to: toVerse })}
      />
    );
  }
  return (
    <PageScreen title={t('memorization.title')}>
      {requestedSurah !== undefined && !findSurah(requestedSurah) ? (
        <InvalidReferenceState
          surah={requestedSurah}
          onOpenSurah={(surah) => navigation.setParams({ surah })}
          onOpenIndex={() => navigation.popTo('Tabs', { screen: 'Quran' })}
        />
      ) : (
        <LoadingState result={result} />
      )}
    </PageScreen>
  );
}
