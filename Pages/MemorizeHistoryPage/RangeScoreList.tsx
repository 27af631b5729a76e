// Each attempted range with its latest score and a chart of the scores before it.
import { FlashList } from '@shopify/flash-list';
import { useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { loadRangeSummaries, type RangeSummary } from '../../Database/queries/memorization';
import { useLocale } from '../../Language/LocaleProvider';
import { formatRangeTitle } from '../../Language/memorizationLabels';
import { useAppSelector, useDatabase } from '../../Redux/hooks';
import { getIsoDate } from '../../Rules/dates';
import { getRangeKey } from '../../Rules/memorization/range';
import type { VerseRange } from '../../Rules/quran/verseReference';
import { SCREEN_PADDING } from '../../Theme/metrics';
import { useColors } from '../../Theme/ThemeProvider';
import { AppText } from '../Components/AppText';
import { EmptyState } from '../Components/EmptyState';
import { ListRow } from '../Components/ListRow';
import { LoadingState } from '../Components/LoadingState';
import { StarBadge } from '../Components/StarBadge';
import { useAsync } from '../Hooks/useAsync';

interface Props {
  onOpenRange: (range: VerseRange) => void;
  onStart: () => void;
}

const PAGE_SIZE = 50;

function ScoreTrend({ recentScores }: Pick<RangeSummary, 'recentScores'>) {
  const { t } = useLocale();
  const colors = useColors();
  const labels = recentScores.map((value) => t('memorization.percent', { value }));
  return (
    <View role="img" aria-label={t('memorization.history.recentScores', { scores: labels.join(', ') })}>
      <AppText isBold tone="accent" align="end">
        {labels[0]}
      </AppText>
      {recentScores.length > 1 && (
        <View style={styles.chart}>
          {recentScores.map((score, index) => (
            <View
              key={index}
              style={[
                styles.bar,
                { height: `${score}%`, backgroundColor: index === 0 ? colors.accent : colors.outline },
              ]}
            />
          ))}
        </View>
      )}
    </View>
  );
}

export function RangeScoreList({ onOpenRange, onStart }: Props) {
  const locale = useLocale();
  const { t } = locale;
  const database = useDatabase();
  const { today, timeZone } = useAppSelector((state) => state.device);
  const rowLimit = useRef(PAGE_SIZE);
  const result = useAsync(
    useCallback(() => database.runQuery((sql) => loadRangeSummaries(sql, rowLimit.current)), [database]),
  );

  function loadNextPage() {
    if (result.data?.length !== rowLimit.current) return;
    rowLimit.current += PAGE_SIZE;
    result.reload();
  }

  function formatSummary({ attemptCount, bestScore, lastAttemptAt }: RangeSummary): string {
    const isoDate = getIsoDate(lastAttemptAt, timeZone);
    const isThisYear = isoDate.slice(0, 4) === today.slice(0, 4);
    const date = locale.formatDate(isoDate, {
      day: 'numeric',
      month: 'short',
      year: isThisYear ? undefined : 'numeric',
    });
    return t('memorization.history.summary', { count: attemptCount, best: bestScore, date });
  }

  if (!result.data) return <LoadingState result={result} />;
  if (result.data.length === 0) {
    return (
      <EmptyState
        icon="microphone-outline"
        title={t('memorization.history.noScoresTitle')}
        message={t('memorization.history.noScores')}
        action={{ label: t('memorization.record'), onPress: onStart }}
      />
    );
  }
  return (
    <FlashList
      data={result.data}
      keyExtractor={getRangeKey}
      onEndReached={loadNextPage}
      contentContainerStyle={styles.list}
      renderItem={({ item: summary }) => (
        <ListRow
          testID={`range-${getRangeKey(summary)}`}
          start={<StarBadge number={summary.surah} />}
          title={formatRangeTitle(summary, locale)}
          subtitle={formatSummary(summary)}
          end={<ScoreTrend recentScores={summary.recentScores} />}
          onPress={() => onOpenRange(summary)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 14 },
  chart: { height: 20, flexDirection: 'row-reverse', alignItems: 'flex-end', gap: 3 },
  bar: { width: 6, minHeight: 2, borderRadius: 2 },
});
