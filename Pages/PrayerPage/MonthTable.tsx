// One row of six times for each day, under fixed column headings. It opens scrolled to today.
import { FlatList, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { formatCompactTime, formatHijriDate, formatSpokenTime } from '../../Language/prayerLabels';
import type { IsoDate } from '../../Rules/dates';
import { getHijriDate } from '../../Rules/prayer/hijri';
import { isFriday } from '../../Rules/prayer/schedule';
import { TIME_NAMES, type PrayerDay } from '../../Rules/prayer/types';
import { useColors } from '../../Theme/ThemeProvider';
import { AppText, type AppTextProps } from '../Components/AppText';

const ROW_HEIGHT = 56;
// The cell font sizes fit a window of this width, and scale down in a narrower one.
const FULL_SIZE_WINDOW_WIDTH = 400;

interface Props {
  days: PrayerDay[];
  today: IsoDate;
  timeZone: string;
  hijriOffsetDays: number;
}

export function MonthTable({ days, today, timeZone, hijriOffsetDays }: Props) {
  const { t } = useLocale();
  const colors = useColors();
  const todayIndex = days.findIndex((day) => day.date === today);
  return (
    <>
      <View aria-hidden style={[styles.row, styles.headings, { borderColor: colors.outline }]}>
        <CellText isSmall align="start" style={styles.dateCell}>
          {t('prayer.month.day')}
        </CellText>
        {TIME_NAMES.map((name) => (
          <CellText key={name} isSmall style={styles.timeCell}>
            {t(`prayer.names.${name}`)}
          </CellText>
        ))}
      </View>
      <FlatList
        // A browser scrolls by keyboard only what can take focus.
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        data={days}
        keyExtractor={(day) => day.date}
        getItemLayout={(_days, index) => ({ index, length: ROW_HEIGHT, offset: index * ROW_HEIGHT })}
        initialScrollIndex={Math.max(0, todayIndex - 1)}
        initialNumToRender={14}
        renderItem={({ item: day }) => (
          <DayRow day={day} isToday={day.date === today} timeZone={timeZone} hijriOffsetDays={hijriOffsetDays} />
        )}
      />
    </>
  );
}

interface DayRowProps extends Pick<Props, 'timeZone' | 'hijriOffsetDays'> {
  day: PrayerDay;
  isToday: boolean;
}

function DayRow({ day, isToday, timeZone, hijriOffsetDays }: DayRowProps) {
  const locale = useLocale();
  const { t, formatDate, formatDigits } = locale;
  const colors = useColors();
  const hijriDate = getHijriDate(day.date, hijriOffsetDays);
  const textProps = { tone: isToday ? 'accent' : 'text', isBold: isToday || isFriday(day.date) } as const;
  const spokenParts = [
    formatDate(day.date, { weekday: 'long', day: 'numeric', month: 'long' }),
    formatHijriDate(day.date, hijriOffsetDays, locale),
    ...TIME_NAMES.map((name) => formatSpokenTime(day, name, timeZone, locale)),
  ];
  return (
    <View
      accessible
      role="group"
      testID={`day-${day.date}`}
      aria-label={spokenParts.join(', ')}
      style={[styles.row, { borderColor: colors.divider }, isToday && [styles.today, { backgroundColor: colors.card }]]}
    >
      <View style={styles.dateCell}>
        <CellText align="start" {...textProps}>
          {formatDate(day.date, { weekday: 'short' })} {formatDate(day.date, { day: 'numeric' })}
        </CellText>
        <CellText isSmall align="start" tone="mutedText">
          {formatDigits(hijriDate.day)} {t(`prayer.shortHijriMonths.${hijriDate.month}`)}
        </CellText>
      </View>
      {TIME_NAMES.map((name) => (
        <CellText key={name} style={styles.timeCell} {...textProps}>
          {formatCompactTime(day, name, timeZone, locale)}
        </CellText>
      ))}
    </View>
  );
}

// Seven columns of a fixed height leave no room to wrap, so large system text is limited and shrinks to fit.
function CellText({ isSmall, ...textProps }: AppTextProps & { isSmall?: boolean }) {
  const { language } = useLocale();
  const scale = Math.min(1, useWindowDimensions().width / FULL_SIZE_WINDOW_WIDTH);
  const sizes = isSmall ? { en: 12, ar: 14 } : { en: 14, ar: 15 };
  return (
    <AppText
      size={sizes[language] * scale}
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.1}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { height: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', marginHorizontal: 8, borderBottomWidth: 1 },
  headings: { height: 36 },
  today: { borderRadius: 16, borderBottomWidth: 0 },
  dateCell: { width: '21%', paddingStart: 8 },
  timeCell: { flex: 1 },
});
