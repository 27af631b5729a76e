// One calendar cell, with a dot for each collection completed that day.
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import type { Collection } from '../../Rules/adhkar/collections';
import type { IsoDate } from '../../Rules/dates';
import { useColors } from '../../Theme/ThemeProvider';
import { AppText } from '../Components/AppText';

interface Props {
  date: IsoDate;
  isToday: boolean;
  collections: Collection[];
}

export function CalendarDay({ date, isToday, collections }: Props) {
  const { t, formatDate } = useLocale();
  const colors = useColors();
  const isCompleted = collections.length > 0;
  const status = isCompleted
    ? collections.map((collection) => t(`adhkar.names.${collection}`)).join(', ')
    : t('adhkar.calendar.nothingCompleted');
  return (
    <View
      accessible
      role="img"
      testID={`calendar-${date}`}
      aria-label={`${formatDate(date, { day: 'numeric', month: 'long' })}: ${status}`}
      style={[styles.day, isCompleted && { backgroundColor: colors.accent }, isToday && { borderColor: colors.text }]}
    >
      <AppText align="center" isBold={isToday} tone={isCompleted ? 'onAccent' : 'text'}>
        {formatDate(date, { day: 'numeric' })}
      </AppText>
      <View style={styles.dots}>
        {collections.map((collection) => (
          <View key={collection} style={[styles.dot, { backgroundColor: colors.onAccent }]} />
        ))}
      </View>
    </View>
  );
}

const DOT_SIZE = 5;

const styles = StyleSheet.create({
  day: {
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 3,
    borderRadius: 14,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  dots: { height: DOT_SIZE, flexDirection: 'row', gap: 2 },
  dot: { width: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
