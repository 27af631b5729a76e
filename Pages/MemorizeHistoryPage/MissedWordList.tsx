// The words most often wrong or missing in the latest attempts.
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { loadRecentAttempts } from '../../Database/queries/memorization';
import { useLocale } from '../../Language/LocaleProvider';
import { formatVerseLabel } from '../../Language/quranLabels';
import { useDatabase } from '../../Redux/hooks';
import { rankMissedWords } from '../../Rules/memorization/history';
import type { VerseRange } from '../../Rules/quran/verseReference';
import { AppText, VerseText } from '../Components/AppText';
import { EmptyState } from '../Components/EmptyState';
import { ListRow } from '../Components/ListRow';
import { LoadingState } from '../Components/LoadingState';
import { ScrollContent } from '../Components/ScrollContent';
import { useAsync } from '../Hooks/useAsync';

interface Props {
  onOpenRange: (range: VerseRange) => void;
}

const ATTEMPT_LIMIT = 100;
const WORD_LIMIT = 30;

export function MissedWordList({ onOpenRange }: Props) {
  const locale = useLocale();
  const { t } = locale;
  const database = useDatabase();
  const loadMissedWords = useCallback(async () => {
    const attempts = await database.runQuery((sql) => loadRecentAttempts(sql, ATTEMPT_LIMIT));
    return rankMissedWords(attempts).slice(0, WORD_LIMIT);
  }, [database]);
  const result = useAsync(loadMissedWords);

  if (!result.data) return <LoadingState result={result} />;
  if (result.data.length === 0) {
    return (
      <EmptyState
        icon="check"
        title={t('memorization.history.noMissedWordsTitle')}
        message={t('memorization.history.noMissedWords')}
      />
    );
  }
  return (
    <ScrollContent contentContainerStyle={styles.list}>
      <AppText variant="caption" tone="mutedText" align="center">
        {t('memorization.history.missedWordsHint')}
      </AppText>
      {result.data.map(({ surah, verse, index, text, missCount }) => (
        <ListRow
          key={`${surah}:${verse}:${index}`}
          testID="missed-word"
          title={formatVerseLabel({ surah, verse }, locale)}
          subtitle={t('memorization.history.missCount', { count: missCount })}
          end={
            <VerseText tone="accent" isScaled={false}>
              {text}
            </VerseText>
          }
          onPress={() => onOpenRange({ surah, fromVerse: verse, toVerse: verse })}
        />
      ))}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
});
