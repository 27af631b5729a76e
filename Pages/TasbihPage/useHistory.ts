// Loads the week's totals and the history, extending the history a page at a time.
import { useCallback, useState } from 'react';
import { loadHistoryPage, loadWeekTotals, type HistoryEntry } from '../../Database/queries/tasbihHistory';
import { useLocale } from '../../Language/LocaleProvider';
import { useDatabase } from '../../Redux/hooks';
import type { IsoDate } from '../../Rules/dates';
import { showToast } from '../Components/Toast';
import { useAsync } from '../Hooks/useAsync';

export function useHistory(today: IsoDate) {
  const { t } = useLocale();
  const database = useDatabase();
  const [laterEntries, setLaterEntries] = useState<HistoryEntry[]>([]);
  const result = useAsync(
    useCallback(
      () =>
        database.runQuery(async (sql) => ({
          weekTotals: await loadWeekTotals(sql, today),
          firstPage: await loadHistoryPage(sql),
        })),
      [database, today],
    ),
  );
  const entries = [...(result.data?.firstPage ?? []), ...laterEntries];

  async function loadNextPage() {
    try {
      const page = await database.runQuery((sql) => loadHistoryPage(sql, entries.at(-1)));
      // Overlapping calls share a cursor and `laterEntries`, so they set the same value and duplicate nothing.
      if (page.length > 0) setLaterEntries([...laterEntries, ...page]);
    } catch {
      showToast(t('common.loadFailed'), { label: t('common.retry'), onPress: loadNextPage });
    }
  }

  return { result, entries, loadNextPage };
}
