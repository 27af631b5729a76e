// A month of completed days, read from the database one month at a time.
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { loadCompletions } from '../../Database/queries/adhkar';
import { useLocale } from '../../Language/LocaleProvider';
import { useActionListener, useAppSelector, useDatabase } from '../../Redux/hooks';
import { streakRunsLoaded } from '../../Redux/slices/adhkar';
import { getMonthStart, getMonthWeeks } from '../../Rules/adhkar/calendar';
import { addDays, type IsoDate } from '../../Rules/dates';
import type { Language } from '../../Rules/preferences';
import { AppText } from '../Components/AppText';
import { Card } from '../Components/Card';
import { IconButton } from '../Components/IconButton';
import { LoadingState } from '../Components/LoadingState';
import { useAsync } from '../Hooks/useAsync';
import { CalendarDay } from './CalendarDay';

// Saturday in Arabic, Monday in English.
const FIRST_WEEKDAYS: Record<Language, number> = { ar: 6, en: 1 };

function useMonthCompletions(monthStart: IsoDate) {
  const database = useDatabase();
  const completions = useAsync(
    useCallback(() => {
      const monthEnd = addDays(getMonthStart(monthStart, 1), -1);
      return database.runQuery((sql) => loadCompletions(sql, monthStart, monthEnd));
    }, [database, monthStart]),
  );
  useActionListener(streakRunsLoaded, completions.reload);
  return completions;
}

export function MonthCalendar() {
  const { t, language, formatDate } = useLocale();
  const today = useAppSelector((state) => state.device.today);
  const [monthOffset, setMonthOffset] = useState(0);
  const monthStart = getMonthStart(today, monthOffset);
  const weeks = getMonthWeeks(monthStart, FIRST_WEEKDAYS[language]);
  // The second week of any month has all seven days.
  const weekdayDates = weeks[1]?.filter((date) => date !== null);
  const completions = useMonthCompletions(monthStart);

  function getCompletedCollections(date: IsoDate) {
    return (completions.data ?? [])
      .filter((completion) => completion.date === date)
      .map(({ collection }) => collection);
  }

  if (completions.status === 'failed') return <LoadingState result={completions} />;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          isDirectional
          label={t('adhkar.calendar.previousMonth')}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <AppText role="heading" variant="heading" align="center" style={styles.cell}>
          {formatDate(monthStart, { month: 'long', year: 'numeric' })}
        </AppText>
        <IconButton
          icon="chevron-right"
          isDirectional
          label={t('adhkar.calendar.nextMonth')}
          disabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weekdayDates?.map((date) => (
          <AppText
            key={date}
            size={13}
            tone="mutedText"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            style={styles.cell}
          >
            {formatDate(date, { weekday: 'short' })}
          </AppText>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {week.map((date, cellIndex) => (
            <View key={cellIndex} style={styles.cell}>
              {date && <CalendarDay date={date} isToday={date === today} collections={getCompletedCollections(date)} />}
            </View>
          ))}
        </View>
      ))}
      <AppText variant="caption" tone="mutedText" align="center">
        {t('adhkar.calendar.legend')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 8, paddingTop: 6, gap: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  cell: { flex: 1 },
});
