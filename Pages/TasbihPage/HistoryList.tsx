// The history tab: a seven-day chart above the sessions of each day.
import { FlatList, Platform, StyleSheet } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { useAppSelector } from '../../Redux/hooks';
import { SCREEN_PADDING } from '../../Theme/metrics';
import { EmptyState } from '../Components/EmptyState';
import { LoadingState } from '../Components/LoadingState';
import { DayHeading, HistoryRow } from './HistoryRow';
import { useHistory } from './useHistory';
import { WeekChart } from './WeekChart';

interface Props {
  onStartCounting: () => void;
}

export function HistoryList({ onStartCounting }: Props) {
  const { t } = useLocale();
  const today = useAppSelector((state) => state.device.today);
  const { result, entries, loadNextPage } = useHistory(today);

  if (!result.data) return <LoadingState result={result} />;
  if (entries.length === 0) {
    return (
      <EmptyState
        icon="history"
        title={t('tasbih.history.emptyTitle')}
        message={t('tasbih.history.emptyMessage')}
        action={{ label: t('tasbih.history.start'), onPress: onStartCounting }}
      />
    );
  }
  return (
    <FlatList
      testID="tasbih-history"
      // A browser scrolls by keyboard only what can take focus.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      data={entries}
      keyExtractor={({ id }) => String(id)}
      ListHeaderComponent={<WeekChart totals={result.data.weekTotals} />}
      renderItem={({ item, index }) => (
        <>
          {item.date !== entries[index - 1]?.date && (
            <DayHeading date={item.date} total={item.dayTotal} today={today} />
          )}
          <HistoryRow entry={item} />
        </>
      )}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SCREEN_PADDING },
});
