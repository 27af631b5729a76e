// The two kinds of row in the history: a day with its total, and a session.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DayTotal, HistoryEntry } from '../../Database/queries/tasbihHistory';
import { useLocale } from '../../Language/LocaleProvider';
import { addDays, type IsoDate } from '../../Rules/dates';
import { hasReachedGoal } from '../../Rules/tasbih/counter';
import { useColors } from '../../Theme/ThemeProvider';
import { AppText } from '../Components/AppText';
import { StarBadge } from '../Components/StarBadge';
import { PhraseText } from './PhraseText';

export function DayHeading({ date, total, today }: DayTotal & { today: IsoDate }) {
  const { t, formatDate } = useLocale();

  function formatDay(): string {
    if (date === today) return t('tasbih.history.today');
    if (date === addDays(today, -1)) return t('tasbih.history.yesterday');
    return formatDate(date, { day: 'numeric', month: 'long', year: 'numeric' });
  }

  return (
    <View testID={`tasbih-day-${date}`} style={styles.heading}>
      <AppText role="heading" variant="heading" style={styles.texts}>
        {formatDay()}
      </AppText>
      <AppText isBold tone="accent">
        {t('tasbih.history.total', { total })}
      </AppText>
    </View>
  );
}

export const HistoryRow = memo(function HistoryRow({ entry }: { entry: HistoryEntry }) {
  const { t, formatNumber } = useLocale();
  const colors = useColors();
  const isReached = hasReachedGoal(entry);
  const unfinishedStatus = entry.endedAt === null ? 'inProgress' : 'partial';
  return (
    <View accessible testID="tasbih-session" style={[styles.row, { borderColor: colors.divider }]}>
      <StarBadge icon={isReached ? 'check' : 'dots-horizontal'} tone={isReached ? 'accent' : 'text'} />
      <View style={styles.texts}>
        <PhraseText size={19}>{entry.phraseText}</PhraseText>
        <AppText variant="caption" tone="mutedText">
          {t(`tasbih.history.${isReached ? 'reached' : unfinishedStatus}`, { done: entry.count, goal: entry.goal })}
        </AppText>
      </View>
      <AppText isBold size={20}>
        {formatNumber(entry.dailyCount)}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingTop: 20 },
  row: { minHeight: 70, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 6, borderBottomWidth: 1 },
  texts: { flex: 1 },
});
